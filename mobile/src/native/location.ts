import * as Location from 'expo-location';
import type { LocationAdapter } from '../features/map/location-adapter.ts';

const MAX_POSITION_AGE_MS = 60_000;

export const phoneLocation: LocationAdapter = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition({ canPrompt }) {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: canPrompt,
      }));
    return [coords.longitude, coords.latitude];
  },
};
