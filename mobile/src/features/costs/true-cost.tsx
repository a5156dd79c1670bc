import { convertToCents } from '@aste/domain/costs/cents';
import { estimateCosts, EXTRA_COSTS, type CostEstimate } from '@aste/domain/costs/estimate';
import { RATES } from '@aste/domain/costs/rates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { AmountInput, InvalidFields } from './amount-input.tsx';
import { fieldTexts } from './field-texts.ts';
import { Ledger } from './ledger.tsx';
import { OfferControl } from './offer-control.tsx';
import { OfferVerdict } from './offer-verdict.tsx';
import { PaymentBar } from './payment-bar.tsx';
import { CashSchedule, Instalment } from './payment-tiles.tsx';
import { RegimeSelect } from './regime-select.tsx';
import { costTexts } from './texts.ts';
import type { CostForm } from './use-cost-form.ts';
import { useExcludedCostsText } from './use-excluded-costs-text.ts';
import { useMoneyFormats } from './use-money-formats.ts';

export function TrueCost({ form }: { form: CostForm }): ReactNode {
  const offerEur = form.getAmount('offer');
  return (
    <>
      <OfferControl form={form} />
      {offerEur === null ? (
        <InvalidFields fields={['offer']} />
      ) : (
        <OfferCosts form={form} offerCents={convertToCents(offerEur)} />
      )}
    </>
  );
}

function OfferCosts({ form, offerCents }: { form: CostForm; offerCents: number }) {
  const estimate = estimateCosts(offerCents, form.assumptions);
  const invalidFields = form.assumptionFields.filter(form.isInvalid);
  return (
    <>
      <OfferVerdict lot={form.lot} offerCents={offerCents} />
      <View style={layoutStyles.grid}>
        <RegimeSelect form={form} />
        <AmountInput form={form} field="loan" placeholder="0" />
      </View>
      {invalidFields.length > 0 ? (
        <InvalidFields fields={invalidFields} />
      ) : (
        <>
          <PaymentBar estimate={estimate} />
          <CostLedger form={form} estimate={estimate} />
          <CashSchedule lot={form.lot} estimate={estimate} />
          <Instalment form={form} loanCents={estimate.loanCents} />
        </>
      )}
    </>
  );
}

function CostLedger({ form, estimate }: { form: CostForm; estimate: CostEstimate }) {
  const { t } = useTexts(costTexts);
  const fieldTranslator = useTexts(fieldTexts);
  const { formatAmount } = useMoneyFormats();
  const excludedCostsText = useExcludedCostsText(form.assumptions);
  const { basis, rate, totalCents: taxCents } = estimate.taxes;
  const taxHint = t(`taxesOn_${basis}`, {
    percent: rate / 100,
    minimum: formatAmount(RATES.registration.minimumCents),
  });
  return (
    <Ledger
      entries={[
        { label: t('offeredPrice'), cents: estimate.offerCents },
        { label: t('taxes'), hint: taxHint, cents: taxCents },
        { label: t('delegateFee'), hint: t('delegateFeeHint'), cents: estimate.delegateFeeCents },
        { label: t('loanTax'), cents: estimate.loanTaxCents },
        { label: t('stamp'), cents: RATES.offerStampCents },
        ...EXTRA_COSTS.map((name) => ({
          label: fieldTranslator.t(name),
          cents: form.assumptions.extraCents[name] ?? 0,
        })),
      ]}
      total={{ label: t('total'), hint: excludedCostsText, cents: estimate.totalCents }}
    />
  );
}
