import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { AccessibilityInfo } from 'react-native';
import { stubLocation } from './support/native-location.ts';
import { animateCamera, showMap } from './support/native-map.ts';
import { renderApp } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

async function openMap() {
  const server = await startServer();
  await server.addLots([{ lng: 9.274, lat: 45.584 }, { city: 'Palermo' }]);
  await renderApp(server, { location: '/map' });
  await showMap();
}

test('with permission granted, the map opens around the user and has a location button', async () => {
  stubLocation({ answer: 'granted', position: [9.27, 45.58] });

  await openMap();

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
  expect(animateCamera.mock.lastCall[0].center).toEqual({ longitude: 9.27, latitude: 45.58 });
  expect(screen.getByRole('button', { name: 'My location' })).toBeOnTheScreen();
});

test('with permission denied, the map shows Italy and has no location button', async () => {
  const { requestPermission } = stubLocation({ answer: 'denied' });

  await openMap();

  expect(await screen.findByText('2 auctions')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: /location/ })).toBeNull();
});

test('a user who denied permission earlier is not asked again', async () => {
  const { requestPermission } = stubLocation({ permission: 'denied' });

  await openMap();
  await screen.findByText('2 auctions');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('a user abroad sees Italy', async () => {
  stubLocation({ permission: 'granted', position: [-0.12, 51.5] });

  await openMap();

  expect(await screen.findByText('2 auctions')).toBeOnTheScreen();
  expect(animateCamera).not.toHaveBeenCalled();
});

test('only the location button may ask to turn location services on', async () => {
  stubLocation({ permission: 'granted', position: [9.27, 45.58] });
  await openMap();
  await screen.findByText('1 auction');
  expect(getCurrentPositionAsync.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: false }]);

  await fireEvent.press(screen.getByRole('button', { name: 'My location' }));

  expect(getCurrentPositionAsync.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: true }]);
});

test('with reduced motion, the map reaches the position without an animation', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  stubLocation({ permission: 'granted', position: [9.27, 45.58] });

  await openMap();

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
  expect(animateCamera).not.toHaveBeenCalled();
});

test('the location button reports a failure to find the position', async () => {
  stubLocation({ permission: 'granted' });
  await openMap();

  await fireEvent.press(await screen.findByRole('button', { name: 'My location' }));

  expect(await screen.findByText("We can't find your location")).toBeOnTheScreen();
});
