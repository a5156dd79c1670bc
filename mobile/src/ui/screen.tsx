import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoints } from './layout.ts';
import { useColors } from './theme.ts';

/** The background of a screen, clear of the status bar and notches. On desktops the top bar takes the top inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const { isDesktop } = useBreakpoints();
  const padding = { paddingTop: isDesktop ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={{ flex: 1, backgroundColor: colors.canvas, ...padding }}>
      {children}
    </View>
  );
}

/** A screen whose content has no scroll view of its own. */
export function ScrollingScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>{children}</ScrollView>
    </Screen>
  );
}
