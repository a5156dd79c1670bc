// Sends the events that the layout engine and the Google Maps SDK send on a phone.
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import MapView from 'react-native-maps';

// These two methods dispatch commands to a native view.
export const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
afterEach(() => animateCamera.mockClear());

export function findMap() {
  return screen.findByLabelText('Map of auctions');
}

export async function showMap({ hasTiles = true } = {}) {
  const layout = { x: 0, y: 0, width: 390, height: 760 };
  await fireEvent(await screen.findByTestId('map-pane'), 'layout', { nativeEvent: { layout } });
  await fireEvent(await findMap(), 'mapReady');
  if (hasTiles) await fireEvent(await findMap(), 'mapLoaded');
}

export async function pressMap(points, action = 'press') {
  for (const [longitude, latitude] of points) {
    await fireEvent(await findMap(), 'press', { nativeEvent: { action, coordinate: { longitude, latitude } } });
  }
}

export async function moveMap([longitude, latitude], zoom) {
  NativeModules.RNMapsAirModule.getCamera.mockResolvedValue({ center: { longitude, latitude }, zoom });
  await fireEvent(await findMap(), 'regionChangeComplete', { nativeEvent: { region: { longitude, latitude } } });
}
