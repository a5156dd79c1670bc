import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Device } from '../device/device.ts';

const KEY = 'refresh_token';
// A refresh can finish after the screen locks, and a backup must not carry the token to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneRefreshTokenStore: Device['refreshTokenStore'] = {
  // A token that the keystore cannot decrypt would fail every call, sign-out included. Null leads to a new sign-in.
  get: () => getItemAsync(KEY, OPTIONS).catch(() => null),
  set: (token) => setItemAsync(KEY, token, OPTIONS),
  // The server has already ended the session, so a token that cannot be deleted must not stop the sign-out.
  clear: () => deleteItemAsync(KEY, OPTIONS).catch(() => undefined),
};
