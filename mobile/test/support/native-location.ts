import * as Location from 'expo-location';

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
