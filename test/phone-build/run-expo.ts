import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile');

export const resolveMobileModule = createRequire(`${MOBILE_DIRECTORY}/`).resolve;

const EXPO_CLI_PATH = resolveMobileModule('expo/bin/cli');

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://aste.example',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};

/** Runs the Expo CLI with the settings of a release build. */
export function runExpo(args, { cwd = MOBILE_DIRECTORY, environment } = {}) {
  const env = { ...process.env, ...RELEASE_ENVIRONMENT, ...environment };
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], { cwd, env });
}
