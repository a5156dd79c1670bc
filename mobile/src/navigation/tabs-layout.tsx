import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles, useBreakpoints } from '../ui/layout.ts';
import { BottomBar } from './bottom-bar.tsx';
import { TABS } from './tabs.ts';
import { TopBar } from './top-bar.tsx';

/** In a browser an inactive tab stays in the page behind the active one, so it must leave the focus order. */
function TabScene({ children }: { children: ReactNode }) {
  const inactiveProps = useIsFocused() ? {} : { inert: true, 'aria-hidden': true };
  return (
    <View {...inactiveProps} style={layoutStyles.fill}>
      {children}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { isDesktop } = useBreakpoints();
  const TabBar = isDesktop ? TopBar : BottomBar;

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'top' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, emitter }) => (
        <TabBar
          activeTabName={state.routes[state.index]?.name}
          onTabPress={(name) => {
            // The link navigates. This event lets the active tab scroll to its top.
            const target = state.routes.find((route) => route.name === name)?.key;
            if (target) emitter.emit({ type: 'tabPress', target, canPreventDefault: true });
          }}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
