import type { Device } from '@aste/mobile/src/device/device.ts';
import { browserPreferences } from './preferences.ts';

const REVISION_KEY = 'revision';

export const browserTabs: Device['tabs'] = {
  // Web Locks need a secure context, which a development server on the local network is not.
  runExclusive: async (name, task) => (isSecureContext ? navigator.locks.request(name, task) : task()),
  // Unlike a BroadcastChannel message, a storage event never overtakes an earlier write to localStorage.
  notify: () => browserPreferences.setItem(REVISION_KEY, String(Math.random())),
  subscribe(listener) {
    const handleStorage = ({ key }: StorageEvent) => key === REVISION_KEY && listener();
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};
