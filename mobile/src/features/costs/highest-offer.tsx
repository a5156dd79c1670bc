import { convertToCents } from '@aste/domain/costs/cents';
import { getOfferStepCents } from '@aste/domain/costs/highest-offer';
import { getMinimumOffer } from '@aste/domain/costs/offer';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { AmountInput, InvalidFields } from './amount-input.tsx';
import { listInvalidBudgetFields, type BudgetResult } from './budget.ts';
import { Ledger } from './ledger.tsx';
import { OfferTrack, OfferTrackLabels } from './offer-track.tsx';
import { Instalment } from './payment-tiles.tsx';
import { RegimeSelect } from './regime-select.tsx';
import { costTexts } from './texts.ts';
import type { CostForm } from './use-cost-form.ts';
import { useExcludedCostsText } from './use-excluded-costs-text.ts';
import { useMoneyFormats } from './use-money-formats.ts';

/** A longer amount needs smaller type to fit on a narrow phone. */
const MAX_DISPLAY_AMOUNT_LENGTH = 13;

interface HighestOfferProps {
  form: CostForm;
  result: BudgetResult | null;
}

export function HighestOffer({ form, result }: HighestOfferProps): ReactNode {
  return (
    <>
      <View style={layoutStyles.grid}>
        <AmountInput form={form} field="cash" />
        <AmountInput form={form} field="loan" placeholder="0" />
        <AmountInput form={form} field="reserve" placeholder="0" />
        <RegimeSelect form={form} />
      </View>
      <View aria-live="polite">
        <BudgetAnswer form={form} result={result} />
      </View>
      {result && result.spareCashCents >= 0 && <BudgetLedger form={form} result={result} />}
    </>
  );
}

function BudgetAnswer({ form, result }: HighestOfferProps) {
  const { t } = useTexts(costTexts);
  const { formatAmount } = useMoneyFormats();
  const invalidFields = listInvalidBudgetFields(form);
  if (invalidFields.length > 0) return <InvalidFields fields={invalidFields} />;
  if (!result) return <Notice title={t('enterBudget')} message={t('enterBudgetHint')} />;

  const { estimate, spareCashCents } = result;
  if (spareCashCents >= 0) return <LimitCard lot={form.lot} offerCents={estimate.offerCents} />;

  const shortfall = t('outOfReachHint', {
    offer: formatAmount(estimate.offerCents),
    cash: formatAmount(estimate.cashCents),
    shortfall: formatAmount(-spareCashCents),
  });
  const message = getMinimumOffer(form.lot) ? shortfall : `${shortfall} ${t('unknownMinimumHint')}`;
  return <Notice isWarning title={t('outOfReach')} message={message} />;
}

function LimitCard({ lot, offerCents }: { lot: PropertySummary; offerCents: number }) {
  const { t } = useTexts(costTexts);
  const styles = useStyles();
  const { formatAmount } = useMoneyFormats();
  const amount = formatAmount(offerCents);

  function describeMargin(): string {
    const marginCents = offerCents - convertToCents(lot.starting_price_eur);
    if (marginCents <= 0) return t(marginCents === 0 ? 'atBase' : 'belowBase');
    if (lot.minimum_raise_eur === null) return t('aboveBase', { amount: formatAmount(marginCents) });
    const stepCents = getOfferStepCents(lot);
    return t('raises', { count: Math.floor(marginCents / stepCents), amount: formatAmount(stepCents) });
  }

  return (
    <View style={styles.card}>
      <Text variant="label">{t('canOffer')}</Text>
      <Text variant={amount.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'price' : 'display'} color="brand" isTabular>
        {amount}
      </Text>
      <Text variant="label" weight="regular" color="muted">
        {describeMargin()}
      </Text>
      <OfferTrack lot={lot} offerCents={offerCents} hasMarker />
      <OfferTrackLabels lot={lot} />
    </View>
  );
}

function BudgetLedger({ form, result }: { form: CostForm; result: BudgetResult }) {
  const { t } = useTexts(costTexts);
  const { estimate } = result;
  const excludedCostsText = useExcludedCostsText(form.assumptions);
  const { maxLoanCents } = form.assumptions;
  return (
    <>
      <Ledger
        entries={[
          { label: t('funds'), cents: result.cashCents + maxLoanCents },
          { label: t('unusedLoan'), hint: t('unusedLoanHint'), cents: estimate.loanCents - maxLoanCents },
          { label: t('reserve'), cents: -result.reserveCents },
          { label: t('charges'), hint: excludedCostsText, cents: -estimate.chargesCents },
          { label: t('rounding'), cents: -result.spareCashCents },
        ]}
        total={{ label: t('highestOffer'), cents: estimate.offerCents }}
      />
      <Instalment form={form} loanCents={estimate.loanCents} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 2, padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.brandTint },
}));
