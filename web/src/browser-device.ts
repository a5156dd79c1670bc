import type { Device } from '@aste/mobile/src/device/device.ts';
import regularFont from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import mediumFont from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiboldFont from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldFont from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { downloadCalendarFile } from './calendar.ts';
import { BrowserDateInput } from './date-input.tsx';
import { browserLocation } from './location.ts';
import { browserMap } from './map.tsx';
import { browserPreferences } from './preferences.ts';
import { shareBrowserLink } from './share.ts';

export const browserDevice: Device = {
  apiUrl: window.location.origin,
  fetch: window.fetch.bind(window),
  fonts: { InterRegular: regularFont, InterMedium: mediumFont, InterSemiBold: semiboldFont, InterBold: boldFont },
  preferences: browserPreferences,
  map: browserMap,
  location: browserLocation,
  DateInput: BrowserDateInput,
  addCalendarEvents: downloadCalendarFile,
  shareLink: shareBrowserLink,
  setDocumentLanguage(language) {
    document.documentElement.lang = language;
  },
};
