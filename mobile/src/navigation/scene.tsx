import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { layoutStyles } from '../ui/layout.ts';

/**
 * In a browser an inactive screen stays in the page behind the active one. It leaves the focus order meanwhile, and
 * gets the keyboard focus back where it was.
 */
function Scene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const lastFocusTarget = useRef<unknown>(null);
  const inactiveProps = isFocused ? {} : { inert: true, 'aria-hidden': true };

  useEffect(() => {
    const target = lastFocusTarget.current;
    if (isFocused && Platform.OS === 'web' && target instanceof HTMLElement) target.focus({ preventScroll: true });
  }, [isFocused]);

  return (
    <View
      {...inactiveProps}
      collapsable={false}
      onFocus={(event) => (lastFocusTarget.current = event.target)}
      style={layoutStyles.fill}
    >
      {children}
    </View>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
