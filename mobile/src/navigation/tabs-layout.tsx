import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useBreakpoints } from '../ui/layout.ts';
import { BottomBar } from './bottom-bar.tsx';
import { renderScene } from './scene.tsx';
import { TABS } from './tabs.ts';
import { TopBar } from './top-bar.tsx';

export function TabsLayout(): ReactNode {
  const { isDesktop } = useBreakpoints();
  const TabBar = isDesktop ? TopBar : BottomBar;

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'top' : 'bottom' }}
      screenLayout={renderScene}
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
