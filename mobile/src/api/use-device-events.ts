import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDevice } from '../device/use-device.ts';
import { offlineSlice } from '../offline/offline-slice.ts';

/** Reports foreground and connection changes to the store, for `refetchOnFocus` and `refetchOnReconnect`. */
export function useDeviceEvents(): void {
  const dispatch = useDispatch();
  const { watchConnectivity } = useDevice();
  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const subscription = AppState.addEventListener('change', (state) => {
          dispatch(state === 'active' ? onFocus() : onFocusLost());
        });
        let wasOnline = true;
        const stopWatching = watchConnectivity((isOnline) => {
          if (isOnline === wasOnline) return;
          wasOnline = isOnline;
          dispatch(offlineSlice.actions.setIsOnline(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        });
        return () => {
          subscription.remove();
          stopWatching();
        };
      }),
    [dispatch, watchConnectivity],
  );
}
