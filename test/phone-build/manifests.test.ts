import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, PROJECT_DIRECTORY, runExpo } from './run-expo.ts';

let directory;

// Prebuild rewrites package.json, so it runs in a copy.
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'aste-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'locales']) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: directory });
});
afterAll(() => rm(directory, { recursive: true }));

const readGeneratedFile = (filePath) => readFile(path.join(directory, filePath), 'utf8');
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]).sort();

describe('Android', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  test('asks only for location, calendar and network access', async () => {
    expect(
      listMatches(await readManifest(), /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
    ).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'READ_CALENDAR', 'WRITE_CALENDAR']);
  });

  test('has the Maps key', async () => {
    expect(await readManifest()).toContain(
      'android:name="com.google.android.geo.API_KEY" android:value="android-maps-key"',
    );
  });

  test('opens links to lots', async () => {
    expect(await readManifest()).toContain(
      'android:scheme="https" android:host="aste.example" android:pathPattern="/property/.*"',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Aste/Info.plist');
  const APP_PERMISSIONS = [
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];

  test('asks only for calendar and location access', async () => {
    // A build phase of expo-dev-launcher removes its local-network permission from a release.
    expect(listMatches(await readInfoPlist(), /<key>(\w+UsageDescription\w*)</g)).toEqual(
      [...APP_PERMISSIONS, 'NSLocalNetworkUsageDescription'].sort(),
    );
  });

  test.each(['it', 'en'])('explains each permission in %s', async (language) => {
    const strings = await readGeneratedFile(`ios/Aste/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /(\w+UsageDescription)"? = "Aste /g)).toEqual(APP_PERMISSIONS);
  });

  test('has the Maps key', async () => {
    expect(await readInfoPlist()).toMatch(/<key>GMSApiKey<\/key>\s*<string>ios-maps-key</);
  });

  test('refuses connections without TLS', async () => {
    expect(await readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('opens links to the site', async () => {
    expect(await readGeneratedFile('ios/Aste/Aste.entitlements')).toContain('applinks:aste.example');
  });
});
