import { STATUS_LABELS } from '@aste/domain/labels';
import { isOpenForOffers } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Notice } from '../../ui/notice.tsx';
import { costTexts } from './texts.ts';

export function ClosedNotice({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(costTexts);
  const isOpen = useClock((nowMs) => isOpenForOffers(lot, nowMs));
  if (lot.status !== 'scheduled') {
    return <Notice isWarning title={STATUS_LABELS[lot.status][language]} message={t('unscheduledHint')} />;
  }
  return !isOpen && <Notice isWarning title={t('closed')} message={t('closedHint')} />;
}
