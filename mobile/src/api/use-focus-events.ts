import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { setupListeners } from '@reduxjs/toolkit/query';

/** Reports foreground and background changes to RTK Query, for `refetchOnFocus`. */
export function useFocusEvents(): void {
  const dispatch = useDispatch();
  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost }) => {
        const subscription = AppState.addEventListener('change', (state) => {
          dispatch(state === 'active' ? onFocus() : onFocusLost());
        });
        return () => subscription.remove();
      }),
    [dispatch],
  );
}
