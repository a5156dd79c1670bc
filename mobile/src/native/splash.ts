import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { Device } from '../device/device.ts';

/** Call before the first render. The router would hide the splash while the root layout still renders nothing. */
export async function keepSplashUntilFontsLoad(fonts: Device['fonts']): Promise<void> {
  // After a failure the root layout renders with the system font.
  await Promise.allSettled([preventAutoHideAsync(), loadAsync(fonts)]);
  hide();
}
