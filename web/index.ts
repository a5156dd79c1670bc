import '@expo/metro-runtime';
import { start } from '@aste/mobile/src/start.tsx';
import { browserDevice } from './src/browser-device.ts';
import './src/global.css';
import { registerServiceWorker } from './src/register-service-worker.ts';

start(browserDevice);
registerServiceWorker();
