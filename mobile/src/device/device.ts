import type { Language } from '@aste/domain/language';
import type { FontSource } from 'expo-font';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { LocationAdapter } from '../features/map/location-adapter.ts';
import type { MapAdapter } from '../features/map/map-adapter.ts';
import type { FontFamily } from '../ui/theme.ts';

export interface CalendarEvent {
  /** Stable, so that importing the event again updates it. */
  id: string;
  title: string;
  notes: string;
  url: string;
  isAllDay: boolean;
  /** An ISO 8601 timestamp, or YYYY-MM-DD when `isAllDay`. */
  start: string;
  /** An ISO 8601 timestamp. Absent for an all-day event and for one with no duration. */
  end?: string;
  /** How long before `start` the calendar alerts the user. Android's form has its own default instead. */
  reminderMinutes: number;
}
export type CalendarResult = 'presented' | 'downloaded' | 'denied';

export interface SharedLink {
  title: string;
  text: string;
  url: string;
}
export type ShareResult = 'presented' | 'copied';

export interface DateInputProps {
  label: string;
  prefix: string;
  /** YYYY-MM-DD. */
  value: string | null;
  hasError: boolean;
  onChange: (day: string | null) => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SwipeRowProps {
  /** Revealed by a swipe to the left. */
  action: ReactNode;
  /** Called once `action` is fully revealed. */
  onSwipe: () => void;
  children: ReactNode;
}

export interface ZoomViewProps {
  maxScale: number;
  /** While false, a drag is left to the scroll view around. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** One element with a fixed size. */
  children: ReactElement;
}

type Unsubscribe = () => void;

/** Everything that differs between a phone and a browser. Each entry point passes its own to `start`. */
export interface Device {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  fonts: Record<FontFamily, FontSource>;
  /** Browser only: the font size in its settings, as a multiple of the default. */
  browserFontScale?: number;
  preferences: { getItem: (key: string) => string | null; setItem: (key: string, value: string) => void };
  /** Holds the offline cache. */
  storage: {
    get: (key: string) => Promise<string | undefined>;
    set: (key: string, value: string) => Promise<void>;
    remove: (key: string) => Promise<void>;
    clear: () => Promise<void>;
  };
  /** Phone only: a browser has the token in a cookie. */
  refreshTokenStore?: {
    get: () => Promise<string | null>;
    set: (token: string) => Promise<void>;
    clear: () => Promise<void>;
  };
  /** Browser only: coordinates the tabs, which share the cookie, `preferences` and `storage`. */
  tabs?: {
    runExclusive: <Result>(lockName: string, task: () => Promise<Result>) => Promise<Result>;
    /** Calls the subscribers in every other tab. */
    notify: () => void;
    subscribe: (listener: () => void) => Unsubscribe;
  };
  /** Reports the current state, then each change. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  map: MapAdapter;
  location: LocationAdapter;
  DateInput: ComponentType<DateInputProps>;
  SwipeRow: ComponentType<SwipeRowProps>;
  /** Zooms on a pinch or a double tap. */
  ZoomView: ComponentType<ZoomViewProps>;
  /** Downloads the file in a browser, and opens the share sheet on a phone. */
  saveFile: (file: TextFile) => Promise<void>;
  /** Phone only: deletes the temporary files of `saveFile`. */
  deleteTemporaryFiles?: () => void;
  addCalendarEvents: (events: CalendarEvent[]) => Promise<CalendarResult>;
  shareLink: (link: SharedLink) => Promise<ShareResult>;
  /** Browser only. */
  reloadPage?: () => void;
  /** Browser only: selects the voice of screen readers. */
  setDocumentLanguage?: (language: Language) => void;
  /** Browser only. */
  setDocumentTitle?: (title: string) => void;
}
