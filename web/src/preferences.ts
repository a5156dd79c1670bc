import type { Device } from '@aste/mobile/src/device/device.ts';

/** localStorage throws when the user blocks site data. A choice then lasts until the page closes. */
export const browserPreferences: Device['preferences'] = {
  getItem(key) {
    try {
      return localStorage.getItem(key);
    } catch {
      return null;
    }
  },
  setItem(key, value) {
    try {
      localStorage.setItem(key, value);
    } catch (error) {
      console.warn(`The preference "${key}" was not saved`, error);
    }
  },
};
