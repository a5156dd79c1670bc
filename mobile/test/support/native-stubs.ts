import { NativeModules, UIManager } from 'react-native';

NativeModules.RNMapsAirModule = { getCamera: jest.fn() };
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('expo-location');

// The Node build of op-sqlite has no Storage class.
jest.mock('@op-engineering/op-sqlite', () => ({
  Storage: class {
    items = new Map();
    getItemSync = (key) => this.items.get(key);
    setItemSync = (key, value) => this.items.set(key, value);
  },
}));
