import { applyRate } from './cents.ts';
import { calculateDeposit } from './offer.ts';
import { RATES } from './rates.ts';
import { calculateLoanTax, calculatePurchaseTaxes, type PurchaseTaxes, type TaxAssumptions } from './taxes.ts';

export const EXTRA_COSTS = ['notary', 'bank', 'arrears', 'works', 'other'] as const;
export type ExtraCost = (typeof EXTRA_COSTS)[number];

export interface CostAssumptions extends TaxAssumptions {
  /** The most that the bank lends. */
  maxLoanCents: number;
  /** The user's own figures. A missing one is unknown, and the totals exclude it. */
  extraCents: Partial<Record<ExtraCost, number>>;
}

export interface CostEstimate {
  offerCents: number;
  taxes: PurchaseTaxes;
  delegateFeeCents: number;
  loanCents: number;
  loanTaxCents: number;
  /** Everything on top of the offer. */
  chargesCents: number;
  totalCents: number;
  depositCents: number;
  cashCents: number;
  cashByDeadlineCents: number;
  cashAfterAwardCents: number;
}

export function calculateDelegateFee(priceCents: number): number {
  const { brackets, topFeeCents, pensionRate } = RATES.delegateFee;
  const feeCents = brackets.find(({ maxPriceCents }) => priceCents <= maxPriceCents)?.feeCents ?? topFeeCents;
  const taxableCents = feeCents + applyRate(feeCents, pensionRate);
  return taxableCents + applyRate(taxableCents, RATES.vat.standardRate);
}

/** Estimates what winning at `offerCents` costs. */
export function estimateCosts(offerCents: number, assumptions: CostAssumptions): CostEstimate {
  const depositCents = calculateDeposit(offerCents);
  // The bank pays only after the award, so a loan never covers the deposit.
  const loanCents = Math.min(assumptions.maxLoanCents, offerCents - depositCents);
  const loanTaxCents = calculateLoanTax(loanCents, assumptions);
  const taxes = calculatePurchaseTaxes(offerCents, assumptions);
  const delegateFeeCents = calculateDelegateFee(offerCents);
  const extraCents = EXTRA_COSTS.reduce((sum, name) => sum + (assumptions.extraCents[name] ?? 0), 0);

  const chargesCents = taxes.totalCents + delegateFeeCents + loanTaxCents + RATES.offerStampCents + extraCents;
  const totalCents = offerCents + chargesCents;
  const cashCents = totalCents - loanCents;
  const cashByDeadlineCents = depositCents + RATES.offerStampCents;
  return {
    offerCents,
    taxes,
    delegateFeeCents,
    loanCents,
    loanTaxCents,
    chargesCents,
    totalCents,
    depositCents,
    cashCents,
    cashByDeadlineCents,
    cashAfterAwardCents: cashCents - cashByDeadlineCents,
  };
}

/** Returns the constant monthly instalment of a fixed-rate loan, in cents. */
export function calculateInstalment(loanCents: number, annualPercent: number, years: number): number {
  const monthCount = years * 12;
  const monthlyRate = annualPercent / 100 / 12;
  if (monthlyRate === 0) return Math.round(loanCents / monthCount);
  return Math.round((loanCents * monthlyRate) / (1 - (1 + monthlyRate) ** -monthCount));
}
