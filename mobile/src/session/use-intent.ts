import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIntent, sessionSlice, type Intent } from './session-slice.ts';
import { useAccount } from './use-account.ts';

/** Returns the function that opens the sign-in screen over the current one, on behalf of an intent. */
export function useRequestSignIn(): (intent: Intent) => void {
  const dispatch = useDispatch();
  const router = useRouter();
  return (intent) => {
    dispatch(sessionSlice.actions.setIntent(intent));
    router.navigate('/sign-in');
  };
}

/** Runs `handler` once for a pending intent of `type`, as soon as the user is signed in and `isReady` holds. */
export function useIntentHandler<Type extends Intent['type']>(
  type: Type,
  handler: (intent: Extract<Intent, { type: Type }>) => void,
  isReady = true,
): void {
  const dispatch = useDispatch();
  const intent = useSelector(selectIntent);
  const canRun = useAccount() !== null && isReady;
  const runHandler = useEffectEvent(handler);

  useEffect(() => {
    if (!canRun || intent?.type !== type) return;
    dispatch(sessionSlice.actions.setIntent(null));
    runHandler(intent as Extract<Intent, { type: Type }>);
  }, [canRun, dispatch, intent, type]);
}
