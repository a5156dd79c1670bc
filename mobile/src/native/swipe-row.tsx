import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeRowProps } from '../device/device.ts';

/** Replaces the default `flex: 1`, which would give the row no height in a list. */
const ROOT_STYLE = { flexGrow: 1 };

export function PhoneSwipeRow({ action, onSwipe, children }: SwipeRowProps): ReactNode {
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <ReanimatedSwipeable renderRightActions={() => action} onSwipeableOpen={onSwipe}>
        {children}
      </ReanimatedSwipeable>
    </GestureHandlerRootView>
  );
}
