import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useClientConfigSubscription } from '../api/client-config.ts';
import { useDeviceEvents } from '../api/use-device-events.ts';
import { useDevice } from '../device/use-device.ts';
import { OfflineFrame } from '../offline/offline-frame.tsx';
import { useDisplaySettings } from '../ui/display-settings.tsx';
import { useColors } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { DocumentTitle } from './document-title.tsx';
import { renderScene } from './scene.tsx';
import { SearchUrlSync } from './search-url-sync.tsx';
import { SessionEffects } from './session-effects.tsx';

/** Whether a swipe down may close each route on iOS: only where it asks before discarding input. */
const MODAL_ROUTES = { filters: true, contact: true, 'save-search': false, 'sign-in': false };
const OVERLAY_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;
const SHEET_OPTIONS = { presentation: 'modal' } as const;

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useDisplaySettings().themeName === 'dark' ? DarkTheme : DefaultTheme;
  const { fonts, setDocumentTitle } = useDevice();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  useClientConfigSubscription();
  useDeviceEvents();

  if (!areFontsLoaded && !fontError) return null;

  const isBrowser = Platform.OS === 'web';
  // A browser hides a covered screen with display: none, which makes a list lose its scroll position.
  const screenOptions = { headerShown: false, ...(isBrowser && OVERLAY_OPTIONS) };
  // In a browser a modal route draws its own frame.
  const modalOptions = isBrowser ? OVERLAY_OPTIONS : SHEET_OPTIONS;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}>
      <ToastProvider>
        <OfflineFrame>
          <Stack screenOptions={screenOptions} screenLayout={renderScene}>
            <Stack.Screen name="(tabs)" />
            {Object.entries(MODAL_ROUTES).map(([name, gestureEnabled]) => (
              <Stack.Screen key={name} name={name} options={{ ...modalOptions, gestureEnabled }} />
            ))}
          </Stack>
        </OfflineFrame>
        <SessionEffects />
        <SearchUrlSync />
        {setDocumentTitle && <DocumentTitle onChange={setDocumentTitle} />}
      </ToastProvider>
    </ThemeProvider>
  );
}
