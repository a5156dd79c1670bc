import { convertToCents } from '@aste/domain/costs/cents';
import { EXTRA_COSTS } from '@aste/domain/costs/estimate';
import { findHighestOffer, type HighestOffer } from '@aste/domain/costs/highest-offer';
import type { AmountField } from './cost-form-slice.ts';
import type { CostForm } from './use-cost-form.ts';

export const BUDGET_INPUT_FIELDS: AmountField[] = ['cash', 'loan', 'reserve', ...EXTRA_COSTS];

export interface BudgetResult extends HighestOffer {
  cashCents: number;
  reserveCents: number;
}

/** Returns null while the cash is missing or an amount is invalid. */
export function evaluateBudget(form: CostForm): BudgetResult | null {
  const cashEur = form.getAmount('cash');
  if (cashEur === null || BUDGET_INPUT_FIELDS.some(form.isInvalid)) return null;
  const cashCents = convertToCents(cashEur);
  const reserveCents = convertToCents(form.getAmount('reserve') ?? 0);
  return { cashCents, reserveCents, ...findHighestOffer(form.lot, cashCents - reserveCents, form.assumptions) };
}
