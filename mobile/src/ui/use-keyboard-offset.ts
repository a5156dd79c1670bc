import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Measures how far below the top of the window a screen starts, as an iOS sheet or under the offline banner. */
export function useKeyboardOffset(): { keyboardOffset: number; onLayout: (event: LayoutChangeEvent) => void } {
  const windowHeight = useSafeAreaFrame().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  return {
    keyboardOffset: windowHeight - screenHeight,
    onLayout: (event) => setScreenHeight(event.nativeEvent.layout.height),
  };
}
