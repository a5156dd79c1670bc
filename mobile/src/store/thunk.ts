import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Clock } from '../clock/clock.ts';
import type { Device } from '../device/device.ts';
import type { Cache } from '../offline/cache.ts';
import type { OfflineState } from '../offline/offline-slice.ts';
import type { SessionState } from '../session/session-slice.ts';
import type { Tokens } from '../session/tokens.ts';

/** The `extra` argument of thunks and endpoints. */
export interface Services {
  device: Device;
  clock: Clock;
  cache: Cache;
  tokens: Tokens;
}

interface State {
  session: SessionState;
  offline: OfflineState;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<Result, State, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<State, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
