import { NativeModules, UIManager } from 'react-native';

NativeModules.RNMapsAirModule = { getCamera: jest.fn() };
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('expo-location');

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});
