import type { Device } from '@aste/mobile/src/device/device.ts';
import regularFont from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import mediumFont from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiboldFont from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldFont from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { downloadCalendarFile } from './calendar.ts';
import { watchBrowserConnectivity } from './connectivity.ts';
import { BrowserDateInput } from './date-input.tsx';
import { downloadFile } from './download-file.ts';
import { browserLocation } from './location.ts';
import { browserMap } from './map.tsx';
import { browserPreferences } from './preferences.ts';
import { shareBrowserLink } from './share.ts';
import { browserStorage } from './storage.ts';
import { BrowserSwipeRow } from './swipe-row.tsx';
import { browserTabs } from './tabs.ts';
import { BrowserZoomView } from './zoom-view.tsx';

const DEFAULT_FONT_SIZE = 16;

export const browserDevice: Device = {
  apiUrl: window.location.origin,
  fetch: window.fetch.bind(window),
  fonts: { InterRegular: regularFont, InterMedium: mediumFont, InterSemiBold: semiboldFont, InterBold: boldFont },
  browserFontScale: Math.max(parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE, 1),
  preferences: browserPreferences,
  storage: browserStorage,
  tabs: browserTabs,
  watchConnectivity: watchBrowserConnectivity,
  map: browserMap,
  location: browserLocation,
  DateInput: BrowserDateInput,
  SwipeRow: BrowserSwipeRow,
  ZoomView: BrowserZoomView,
  saveFile: downloadFile,
  addCalendarEvents: downloadCalendarFile,
  shareLink: shareBrowserLink,
  reloadPage: () => window.location.reload(),
  setDocumentLanguage(language) {
    document.documentElement.lang = language;
  },
  setDocumentTitle(title) {
    document.title = title;
  },
};
