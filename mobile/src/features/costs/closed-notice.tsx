import { isOpenForOffers } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Notice } from '../../ui/notice.tsx';
import { costTexts } from './texts.ts';

export function ClosedNotice({ lot }: { lot: PropertySummary }): ReactNode {
  const { t } = useTexts(costTexts);
  const isOpen = useClock((nowMs) => isOpenForOffers(lot, nowMs));
  return !isOpen && <Notice isWarning title={t('closed')} message={t('closedHint')} />;
}
