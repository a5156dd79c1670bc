import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { phoneMap } from '../../src/native/map.tsx';
import { findMap, moveMap } from '../support/native-map.ts';

const MONZA = [9.27, 45.58];

async function renderMap(markers = []) {
  const handlers = { onPress: jest.fn(), onCameraChange: jest.fn(), onTileStatusChange: jest.fn() };
  await render(
    <phoneMap.MapView
      label="Map of auctions"
      initialCamera={{ center: [12, 42], zoom: 5 }}
      colorScheme="light"
      markers={markers}
      shape={{ points: [] }}
      {...handlers}
    />,
  );
  await fireEvent(await findMap(), 'mapReady');
  await fireEvent(await findMap(), 'mapLoaded');
  return handlers;
}

test('the end of a movement reports the camera', async () => {
  const { onCameraChange } = await renderMap();

  await moveMap(MONZA, 11);

  expect(onCameraChange).toHaveBeenCalledWith({ center: MONZA, zoom: 11 });
});

test('a press on a decorative marker is a press on the map', async () => {
  const { onPress } = await renderMap([{ key: 'vertex', point: MONZA, content: <Text>Vertex</Text> }]);

  await fireEvent.press(screen.getByText('Vertex'));

  expect(onPress).toHaveBeenCalledWith(MONZA);
});

test('an unreadable camera is a failure only until the next movement', async () => {
  const { onTileStatusChange } = await renderMap();
  NativeModules.RNMapsAirModule.getCamera.mockRejectedValueOnce(new Error('The map is not ready'));

  await moveMap(MONZA, 11);
  expect(onTileStatusChange).toHaveBeenLastCalledWith('failed');

  await moveMap(MONZA, 12);
  expect(onTileStatusChange).toHaveBeenLastCalledWith('loaded');
});
