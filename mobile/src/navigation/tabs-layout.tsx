import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useBreakpoints } from '../ui/layout.ts';
import { BottomBar } from './bottom-bar.tsx';
import { renderScene } from './scene.tsx';
import { extendTabRouter } from './tab-router.ts';
import { TABS } from './tabs.ts';
import { TopBar } from './top-bar.tsx';

export function TabsLayout(): ReactNode {
  const { isDesktop } = useBreakpoints();

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'top' : 'bottom' }}
      // Android's back button leads to the first tab, and a browser's to the previous page.
      backBehavior={Platform.OS === 'web' ? 'history' : 'firstRoute'}
      UNSTABLE_router={extendTabRouter}
      screenLayout={renderScene}
      tabBar={({ state, emitter }) =>
        isDesktop ? (
          <TopBar />
        ) : (
          <BottomBar
            activeTabName={state.routes[state.index]?.name}
            onTabPress={(name) => {
              // The link navigates. This event lets the active tab scroll to its top.
              const target = state.routes.find((route) => route.name === name)?.key;
              if (target) emitter.emit({ type: 'tabPress', target, canPreventDefault: true });
            }}
          />
        )
      }
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
