import { calculateInstalment, type CostEstimate } from '@aste/domain/costs/estimate';
import { formatNumber } from '@aste/domain/numbers';
import { getLatestBalanceDay } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { InvalidFields } from './amount-input.tsx';
import { LedgerRow } from './ledger.tsx';
import { costTexts } from './texts.ts';
import type { CostForm } from './use-cost-form.ts';
import { useMoneyFormats } from './use-money-formats.ts';

export function CashSchedule({ lot, estimate }: { lot: PropertySummary; estimate: CostEstimate }): ReactNode {
  const { t } = useTexts(costTexts);
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const { formatAmount, formatColumnAmount } = useMoneyFormats();
  const deadline = lot.offer_deadline_at && formatDate(lot.offer_deadline_at, lot.offer_deadline_has_time);

  return (
    <View style={styles.tile}>
      <View accessible style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text weight="semibold">{t('cashNeeded')}</Text>
        <Text variant="price" color="brand" isTabular>
          {formatColumnAmount(estimate.cashCents)}
        </Text>
      </View>
      <LedgerRow
        isStrong
        label={deadline ? t('byDeadline', { date: deadline }) : t('byUnknownDeadline')}
        hint={t('depositHint', { amount: formatAmount(estimate.depositCents) })}
        cents={estimate.cashByDeadlineCents}
      />
      <LedgerRow
        isStrong
        label={t('byBalanceDay', { date: formatDate(getLatestBalanceDay(lot.auction_at), false) })}
        hint={t('balanceHint')}
        cents={estimate.cashAfterAwardCents}
      />
    </View>
  );
}

export function Instalment({ form, loanCents }: { form: CostForm; loanCents: number }): ReactNode {
  const { t, language } = useTexts(costTexts);
  const styles = useStyles();
  const { formatColumnAmount } = useMoneyFormats();
  const percent = form.getAmount('interestPercent');
  const years = form.getAmount('loanYears');
  if (loanCents === 0) return null;
  if (percent === null) return <InvalidFields fields={['interestPercent']} />;
  if (years === null) return <InvalidFields fields={['loanYears']} />;

  return (
    <View accessible style={[styles.tile, layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
      <Text variant="label">{t('instalment', { percent: formatNumber(percent, language), count: years })}</Text>
      <Text variant="label" weight="semibold" isTabular>
        {t('perMonth', { amount: formatColumnAmount(calculateInstalment(loanCents, percent, years)) })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.tile },
}));
