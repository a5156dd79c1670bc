import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { DB } from '@op-engineering/op-sqlite';
import type { Device } from '../device/device.ts';
import { addPhoneCalendarEvents } from './calendar.ts';
import { createConnectivityWatcher } from './connectivity.ts';
import { PhoneDateInput } from './date-input.tsx';
import { phoneLocation } from './location.ts';
import { phoneMap } from './map.tsx';
import { phoneRefreshTokenStore } from './refresh-token-store.ts';
import { deleteSharedFiles, sharePhoneFile } from './save-file.ts';
import { sharePhoneLink } from './share.ts';
import { createSqliteStorage } from './sqlite-storage.ts';
import { PhoneSwipeRow } from './swipe-row.tsx';
import { PhoneZoomView } from './zoom-view.tsx';

export function createPhoneDevice(apiUrl: string, db: DB): Device {
  return {
    apiUrl,
    fetch,
    fonts: {
      InterRegular: Inter_400Regular,
      InterMedium: Inter_500Medium,
      InterSemiBold: Inter_600SemiBold,
      InterBold: Inter_700Bold,
    },
    ...createSqliteStorage(db),
    refreshTokenStore: phoneRefreshTokenStore,
    watchConnectivity: createConnectivityWatcher(apiUrl),
    map: phoneMap,
    location: phoneLocation,
    DateInput: PhoneDateInput,
    SwipeRow: PhoneSwipeRow,
    ZoomView: PhoneZoomView,
    saveFile: sharePhoneFile,
    deleteTemporaryFiles: deleteSharedFiles,
    addCalendarEvents: addPhoneCalendarEvents,
    shareLink: sharePhoneLink,
  };
}
