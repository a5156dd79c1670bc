import { convertToCents, MAX_AMOUNT_EUR } from '@aste/domain/costs/cents';
import { EXTRA_COSTS, type CostAssumptions } from '@aste/domain/costs/estimate';
import { isHomeRegime, listTaxRegimes } from '@aste/domain/costs/tax-regime';
import { formatEuro, formatNumber, parseAmount } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { useDispatch, useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { costFormSlice, type AmountField, type CostValues } from './cost-form-slice.ts';
import { costTexts } from './texts.ts';

const EXAMPLE_INTEREST_PERCENT = 3.2;
const EXAMPLE_LOAN_YEARS = 25;
const RANGES: Partial<Record<AmountField, [number, number]>> = {
  offer: [0.01, MAX_AMOUNT_EUR],
  interestPercent: [0, 20],
  loanYears: [1, 40],
};

export interface CostForm {
  lot: PropertySummary;
  values: Partial<CostValues>;
  assumptions: CostAssumptions;
  /** The amounts that `assumptions` depends on. */
  assumptionFields: AmountField[];
  /** Returns null for an empty or invalid field. */
  getAmount: (field: AmountField) => number | null;
  isInvalid: (field: AmountField) => boolean;
  changeValues: (values: Partial<CostValues>) => void;
}

export function useCostForm(lot: PropertySummary): CostForm {
  const { language } = useTexts(costTexts);
  const dispatch = useDispatch();
  const { budget, valuesByLot } = useSelector(costFormSlice.selectors.selectCostForm);
  const values = {
    offer: formatEuro(lot.starting_price_eur, language),
    interestPercent: formatNumber(EXAMPLE_INTEREST_PERCENT, language),
    loanYears: String(EXAMPLE_LOAN_YEARS),
    ...budget,
    ...valuesByLot[lot.id],
  };

  function getAmount(field: AmountField): number | null {
    const text = (values[field] ?? '').replace('€', '').trim();
    // A trailing separator is a number still being typed.
    const amount = parseAmount(text.replace(/[.,]$/, ''));
    const [min, max] = RANGES[field] ?? [0, MAX_AMOUNT_EUR];
    return amount !== null && amount >= min && amount <= max ? amount : null;
  }

  function getCents(field: AmountField): number | undefined {
    const amount = getAmount(field);
    return amount === null ? undefined : convertToCents(amount);
  }

  const regimes = listTaxRegimes(lot);
  const regime = regimes.find((option) => option === values.regime) ?? regimes[0];
  const hasVat = values.hasVat ?? false;
  const assumptionFields: AmountField[] = ['loan', ...EXTRA_COSTS];
  if (isHomeRegime(regime) && !hasVat) assumptionFields.push('cadastralIncome');

  return {
    lot,
    values,
    assumptions: {
      regime,
      isLuxury: values.isLuxury ?? false,
      hasVat,
      cadastralIncomeCents: getCents('cadastralIncome') ?? null,
      maxLoanCents: getCents('loan') ?? 0,
      extraCents: Object.fromEntries(EXTRA_COSTS.map((name) => [name, getCents(name)])),
    },
    assumptionFields,
    getAmount,
    isInvalid: (field) => Boolean(values[field]?.trim()) && getAmount(field) === null,
    changeValues: (changes) => dispatch(costFormSlice.actions.changeValues({ lotId: lot.id, values: changes })),
  };
}
