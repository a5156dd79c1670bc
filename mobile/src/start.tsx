import { registerRootComponent } from 'expo';
import { createApp } from './create-app.tsx';
import type { Device } from './device/device.ts';

export function start(device: Device): void {
  registerRootComponent(createApp(device, require.context('./app')));
}
