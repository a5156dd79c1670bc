import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Storage } from '@op-engineering/op-sqlite';
import type { Device } from '../device/device.ts';
import { addPhoneCalendarEvents } from './calendar.ts';
import { PhoneDateInput } from './date-input.tsx';
import { phoneLocation } from './location.ts';
import { phoneMap } from './map.tsx';
import { sharePhoneLink } from './share.ts';

export function createPhoneDevice(apiUrl: string): Device {
  const storage = new Storage({});
  return {
    apiUrl,
    fetch,
    fonts: {
      InterRegular: Inter_400Regular,
      InterMedium: Inter_500Medium,
      InterSemiBold: Inter_600SemiBold,
      InterBold: Inter_700Bold,
    },
    preferences: {
      getItem: (key) => storage.getItemSync(key) ?? null,
      setItem: (key, value) => storage.setItemSync(key, value),
    },
    map: phoneMap,
    location: phoneLocation,
    DateInput: PhoneDateInput,
    addCalendarEvents: addPhoneCalendarEvents,
    shareLink: sharePhoneLink,
  };
}
