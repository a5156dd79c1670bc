import { convertToCents } from '@aste/domain/costs/cents';
import { findHighestOffer, type HighestOffer } from '@aste/domain/costs/highest-offer';
import type { AmountField } from './cost-form-slice.ts';
import type { CostForm } from './use-cost-form.ts';

export interface BudgetResult extends HighestOffer {
  cashCents: number;
  reserveCents: number;
}

export function listInvalidBudgetFields(form: CostForm): AmountField[] {
  const fields: AmountField[] = ['cash', 'reserve', ...form.assumptionFields];
  return fields.filter(form.isInvalid);
}

/** Returns null while the cash is missing or an amount is invalid. */
export function evaluateBudget(form: CostForm): BudgetResult | null {
  const cashEur = form.getAmount('cash');
  if (cashEur === null || listInvalidBudgetFields(form).length > 0) return null;
  const cashCents = convertToCents(cashEur);
  const reserveCents = convertToCents(form.getAmount('reserve') ?? 0);
  return { cashCents, reserveCents, ...findHighestOffer(form.lot, cashCents - reserveCents, form.assumptions) };
}
