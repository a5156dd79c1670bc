import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useClientConfigSubscription } from '../api/client-config.ts';
import { useDeviceEvents } from '../api/use-device-events.ts';
import { useDevice } from '../device/use-device.ts';
import { OfflineFrame } from '../offline/offline-frame.tsx';
import { useBreakpoints } from '../ui/layout.ts';
import { useColors, useThemeName } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { renderScene } from './scene.tsx';
import { SessionEffects } from './session-effects.tsx';

const MODAL_ROUTES = ['filters', 'save-search', 'contact', 'sign-in'];
const OVERLAY_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;
const SHEET_OPTIONS = { presentation: 'modal' } as const;

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { isWide } = useBreakpoints();
  const [areFontsLoaded, fontError] = useFonts(useDevice().fonts);
  useClientConfigSubscription();
  useDeviceEvents();

  if (!areFontsLoaded && !fontError) return null;

  const isBrowser = Platform.OS === 'web';
  // A browser hides a covered screen with display: none, which makes a list lose its scroll position.
  const screenOptions = { headerShown: false, ...(isBrowser && OVERLAY_OPTIONS) };
  // On wide screens a modal route draws its own centred dialog.
  const modalOptions = isBrowser || isWide ? OVERLAY_OPTIONS : SHEET_OPTIONS;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}>
      <ToastProvider>
        <OfflineFrame>
          <Stack screenOptions={screenOptions} screenLayout={renderScene}>
            <Stack.Screen name="(tabs)" />
            {MODAL_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} options={modalOptions} />
            ))}
          </Stack>
        </OfflineFrame>
        <SessionEffects />
      </ToastProvider>
    </ThemeProvider>
  );
}
