import { STATUS_LABELS } from '@aste/domain/labels';
import { isOpenForOffers } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { SavedCopyNotice } from '../../offline/saved-copy-notice.tsx';
import { Notice } from '../../ui/notice.tsx';
import { usePropertyQuery } from '../property/property-api.ts';
import { costTexts } from './texts.ts';

/** Says when the dates and amounts of `lot` may not hold: they come from a saved copy, or the round is closed. */
export function LotNotices({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(costTexts);
  const { currentData, refetch } = usePropertyQuery(lot.id);
  const isOpen = useClock((nowMs) => isOpenForOffers(lot, nowMs));
  const isScheduled = lot.status === 'scheduled';
  return (
    <>
      {currentData?.synced_at && <SavedCopyNotice syncedAt={currentData.synced_at} onRetry={() => void refetch()} />}
      {!isScheduled && <Notice isWarning title={STATUS_LABELS[lot.status][language]} message={t('unscheduledHint')} />}
      {isScheduled && !isOpen && <Notice isWarning title={t('closed')} message={t('closedHint')} />}
    </>
  );
}
