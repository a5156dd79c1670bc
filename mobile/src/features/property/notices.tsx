import { STATUS_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { Notice } from '../../ui/notice.tsx';
import { noticeTexts } from './notice-texts.ts';
import { propertyTexts } from './texts.ts';

export function RiskNotices({ lot }: { lot: PropertySummary }): ReactNode {
  const { t } = useTexts(noticeTexts);
  const rightRisk = lot.right_sold === 'whole' ? null : lot.right_sold;
  const occupancyRisk = lot.occupancy === 'vacant' ? null : (lot.occupancy ?? 'unknownOccupancy');
  return ([rightRisk, occupancyRisk] as const).map(
    (risk) => risk && <Notice key={risk} isWarning title={t(risk)} message={t(`${risk}Hint`)} />,
  );
}

export function StatusNotice({ lot: { status, sale_price_eur } }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(propertyTexts);
  const notices = useTexts(noticeTexts);
  if (status === 'scheduled') return null;
  const title =
    status === 'sold' && sale_price_eur !== null
      ? t('soldFor', { amount: formatEuro(sale_price_eur, language) })
      : STATUS_LABELS[status][language];
  return <Notice title={title} message={notices.t(`${status}Hint`)} />;
}

/** Explains what the sheet cannot show: the details of a redacted lot, or an exact position. */
export function MissingDataNotice({ lot, isRedacted }: { lot: PropertySummary; isRedacted: boolean }): ReactNode {
  const { t } = useTexts(noticeTexts);
  if (isRedacted) return <Notice title={t('redacted')} message={t('redactedHint')} />;
  if (lot.position === 'exact') return null;
  return <Notice title={t('townPosition')} message={t('townPositionHint', { city: lot.city })} />;
}
