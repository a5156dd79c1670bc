import type { PropertySummary } from '@aste/domain/property';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { lot: PropertySummary | null } = { lot: null };

/** The lot of the card that was pressed last. Its sheet shows this while the details load. */
export const openedLotSlice = createSlice({
  name: 'openedLot',
  initialState,
  reducers: { setOpenedLot: (_state, { payload }: PayloadAction<PropertySummary>) => ({ lot: payload }) },
  selectors: { selectOpenedLot: (state) => state.lot },
});
