import type { Account } from '@aste/domain/api/account';
import type { PlanStep } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The action that asked for a sign-in. It runs once afterwards. */
export type Intent =
  | { type: 'favourite'; lot: PropertySummary }
  | { type: 'saveSearch' }
  | { type: 'contact' }
  | { type: 'saveLimit' }
  | { type: 'planStep'; step: PlanStep };

export interface SessionState {
  account: Account | null;
  /** The address of the user whose session the server ended, until the sign-in screen closes. */
  expiredEmail: string | null;
  intent: Intent | null;
}

const initialState: SessionState = { account: null, expiredEmail: null, intent: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAccount(state, { payload }: PayloadAction<Account | null>) {
      state.account = payload;
    },
    setExpiredEmail(state, { payload }: PayloadAction<string>) {
      state.expiredEmail = payload;
    },
    setIntent(state, { payload }: PayloadAction<Intent | null>) {
      state.intent = payload;
    },
    closeSignIn(state) {
      state.expiredEmail = null;
      if (!state.account) state.intent = null;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.id,
    selectExpiredEmail: (state) => state.expiredEmail,
    selectIntent: (state) => state.intent,
  },
});

export const { selectAccount, selectUserId, selectExpiredEmail, selectIntent } = sessionSlice.selectors;
