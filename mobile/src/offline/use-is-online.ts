import { useSelector } from 'react-redux';
import { selectIsOnline } from './offline-slice.ts';

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}
