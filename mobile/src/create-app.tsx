import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { createClock } from './clock/clock.ts';
import { ClockContext } from './clock/use-clock.ts';
import type { Device } from './device/device.ts';
import { DeviceContext } from './device/use-device.ts';
import { restoreLanguage } from './i18n/language.ts';
import { createCache } from './offline/cache.ts';
import { createTokens } from './session/tokens.ts';
import { createStore } from './store/store.ts';
import { DisplaySettingsProvider } from './ui/display-settings.tsx';

type RouterProps = ComponentProps<typeof ExpoRoot>;

/** Returns the root component. Its `location` prop overrides the initial URL. */
export function createApp(device: Device, routes: RouterProps['context']): ComponentType<{ location?: string }> {
  const clock = createClock();
  const store = createStore({ device, clock, cache: createCache(device), tokens: createTokens(device) });
  restoreLanguage(device);

  return function App({ location }) {
    return (
      <DeviceContext value={device}>
        <ClockContext value={clock}>
          <StoreProvider store={store}>
            <DisplaySettingsProvider browserFontScale={device.browserFontScale}>
              <ExpoRoot context={routes} location={location} />
            </DisplaySettingsProvider>
          </StoreProvider>
        </ClockContext>
      </DeviceContext>
    );
  };
}
