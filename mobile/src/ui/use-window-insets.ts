import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

/** Returns the insets of the whole window, for a modal that also covers the offline banner. */
export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext);
}
