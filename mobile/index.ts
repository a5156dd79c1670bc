import { open } from '@op-engineering/op-sqlite';
import { createPhoneDevice } from './src/native/phone-device.ts';
import { start } from './src/start.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Expected the API origin, such as https://aste.example.');

start(createPhoneDevice(apiUrl.replace(/\/$/, ''), open({ name: 'aste.sqlite' })));
