import { open } from '@op-engineering/op-sqlite';
import { createPhoneDevice } from './src/native/phone-device.ts';
import { keepSplashUntilFontsLoad } from './src/native/splash.ts';
import { start } from './src/start.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Expected the API origin, such as https://aste.example.');

const device = createPhoneDevice(apiUrl.replace(/\/$/, ''), open({ name: 'aste.sqlite' }));
void keepSplashUntilFontsLoad(device.fonts);
start(device);
