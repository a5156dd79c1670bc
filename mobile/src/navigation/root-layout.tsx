import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useClientConfigSubscription } from '../api/client-config.ts';
import { useFocusEvents } from '../api/use-focus-events.ts';
import { useDevice } from '../device/use-device.ts';
import { useBreakpoints } from '../ui/layout.ts';
import { useColors, useThemeName } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast.tsx';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { isWide } = useBreakpoints();
  const [areFontsLoaded, fontError] = useFonts(useDevice().fonts);
  useClientConfigSubscription();
  useFocusEvents();

  if (!areFontsLoaded && !fontError) return null;

  // On wide screens a modal route draws its own centred dialog.
  const modalOptions = isWide
    ? ({ presentation: 'transparentModal', animation: 'none' } as const)
    : ({ presentation: 'modal' } as const);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}>
      <StatusBar style="auto" />
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="filters" options={modalOptions} />
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
