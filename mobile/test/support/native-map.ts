// Sends the events that the layout engine and the Google Maps SDK send on a phone.
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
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

/** `answer` is the user's reply to the permission prompt. Without `position`, the phone fails to find one. */
export function stubLocation({ permission = 'undetermined', answer = 'denied', position = undefined } = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: permission });
  Location.requestForegroundPermissionsAsync.mockClear().mockResolvedValue({ status: answer });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockImplementation(async () => {
    if (!position) throw new Error('Location services are disabled');
    return { coords: { longitude: position[0], latitude: position[1] } };
  });
  return { requestPermission: Location.requestForegroundPermissionsAsync };
}
