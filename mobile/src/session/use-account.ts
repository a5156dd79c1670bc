import type { Account } from '@aste/domain/api/account';
import { useSelector } from 'react-redux';
import { selectAccount } from './session-slice.ts';

/** Returns null for a visitor. */
export function useAccount(): Account | null {
  return useSelector(selectAccount);
}
