import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../device/use-device.ts';
import { BackgroundSync } from '../offline/background-sync.tsx';
import { selectExpiredEmail, selectUserId } from '../session/session-slice.ts';
import { restoreAccount } from '../session/session-thunks.ts';
import { useAppDispatch } from '../store/thunk.ts';

/** Follows the session: a sign-in or sign-out in another tab, its expiry, and the sync of its data. */
export function SessionEffects(): ReactNode {
  const { tabs } = useDevice();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const userId = useSelector(selectUserId);
  const isExpired = useSelector(selectExpiredEmail) !== null;

  useEffect(() => tabs?.subscribe(() => dispatch(restoreAccount())), [dispatch, tabs]);
  useEffect(() => {
    if (isExpired) router.navigate('/sign-in');
  }, [isExpired, router]);

  return userId ? <BackgroundSync userId={userId} /> : null;
}
