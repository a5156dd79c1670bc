import type { ExtraCost } from '@aste/domain/costs/estimate';
import type { TaxRegime } from '@aste/domain/costs/tax-regime';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionSlice } from '../../session/session-slice.ts';

/** These describe the buyer, so they carry over from one lot to the next. */
const BUDGET_FIELDS = ['cash', 'loan', 'reserve', 'interestPercent', 'loanYears'] as const;

export type AmountField = (typeof BUDGET_FIELDS)[number] | ExtraCost | 'offer' | 'cadastralIncome';

/** Amounts are the text that the user typed. */
export type CostValues = Record<AmountField, string> & { regime: TaxRegime; isLuxury: boolean; hasVat: boolean };

interface CostFormState {
  budget: Partial<CostValues>;
  valuesByLot: Record<string, Partial<CostValues>>;
}

const initialState: CostFormState = { budget: {}, valuesByLot: {} };

/** Holds the calculator's inputs in memory only: a buyer's savings reach neither the server nor the disk. */
export const costFormSlice = createSlice({
  name: 'costForm',
  initialState,
  reducers: {
    changeValues(state, { payload }: PayloadAction<{ lotId: string; values: Partial<CostValues> }>) {
      const lotValues = (state.valuesByLot[payload.lotId] ??= {});
      for (const [name, value] of Object.entries(payload.values)) {
        Object.assign(BUDGET_FIELDS.some((field) => field === name) ? state.budget : lotValues, { [name]: value });
      }
    },
  },
  selectors: { selectCostForm: (state) => state },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.setAccount, (state, { payload }) => (payload ? state : initialState)),
});
