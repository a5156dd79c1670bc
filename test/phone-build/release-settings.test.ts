import { expect, test } from 'vitest';
import { runExpo } from './run-expo.ts';

test('a release build names each missing setting', async () => {
  const environment = { EXPO_PUBLIC_API_URL: '', GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

  await expect(runExpo(['config'], { environment })).rejects.toThrow(
    'A release build requires EXPO_PUBLIC_API_URL, GOOGLE_MAPS_IOS_API_KEY, GOOGLE_MAPS_ANDROID_API_KEY',
  );
});

test('a release build refuses an API address without TLS', async () => {
  const environment = { EXPO_PUBLIC_API_URL: 'http://aste.example' };

  await expect(runExpo(['config'], { environment })).rejects.toThrow(
    'requires an https:// origin in EXPO_PUBLIC_API_URL',
  );
});
