import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubLocation } from './support/native-location.ts';
import { findMap, moveMap, pressMap, showMap } from './support/native-map.ts';
import { pressButton } from './support/press-control.ts';
import { renderApp } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

const MONZA_LOT = { lng: 9.274, lat: 45.584, starting_price_eur: 135_000, court: 'Tribunale di Monza' };
const ROME_LOT = { city: 'Roma', lng: 12.49, lat: 41.89, starting_price_eur: 320_000 };
const MONZA_MARKER = 'Auction from €135,000';
const ROME_MARKER = 'Auction from €320,000';
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = [
  [9.2, 45.5],
  [9.35, 45.5],
  [9.35, 45.65],
  [9.2, 45.65],
];

async function openApp(location) {
  stubLocation();
  const server = await startServer();
  await server.addLots([MONZA_LOT, ROME_LOT]);
  await renderApp(server, { location });
}

afterEach(() => jest.useRealTimers());

test('a visitor goes from the list to a drawn area, a marker and its sheet', async () => {
  await openApp('/');
  await screen.findByText('2 auctions');
  await fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  await showMap();

  await pressButton('Draw area');
  await pressMap([SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST]);
  await screen.findByText('1 auction inside');
  await pressButton('Done');
  await screen.findByText('1 auction');
  expect(screen.queryByLabelText(ROME_MARKER)).toBeNull();

  await pressButton(MONZA_MARKER);
  await fireEvent.press(await screen.findByRole('link', { name: /Apartment · Monza/ }));

  expect(await screen.findByText('Tribunale di Monza')).toBeOnTheScreen();
});

test('a shape with crossing edges is rejected and stays editable', async () => {
  await openApp('/map');
  await showMap();

  await pressButton('Draw area');
  await pressMap([SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]);
  await pressButton('Done');

  expect(screen.getByText('Shape edges cross; redraw')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo point' })).toBeOnTheScreen();
});

test('the 51st point is refused', async () => {
  await openApp('/map');
  await showMap();
  const circle = Array.from({ length: 51 }, (_, index) => [12 + Math.cos(index / 9), 42 + Math.sin(index / 9)]);

  await pressButton('Draw area');
  await pressMap(circle);

  expect(screen.getByText('An area can have at most 50 points')).toBeOnTheScreen();
});

test('moving the map loads the lots of the visible area', async () => {
  await openApp('/map');
  await showMap();
  await screen.findByLabelText(MONZA_MARKER);

  await moveMap([12.49, 41.89], 11);

  await waitFor(() => expect(screen.queryByLabelText(MONZA_MARKER)).toBeNull());
  expect(screen.getByLabelText(ROME_MARKER)).toBeOnTheScreen();
});

test('a marker press that also reaches the map does not close the preview', async () => {
  await openApp('/map');
  await showMap();

  await pressButton(MONZA_MARKER);
  await pressMap([[MONZA_LOT.lng, MONZA_LOT.lat]], 'marker-press');

  expect(await screen.findByRole('link', { name: /Apartment · Monza/ })).toBeOnTheScreen();
});

test('a notice shows from the tile timeout until the tiles load', async () => {
  await openApp('/map');
  await screen.findByTestId('map-pane');
  jest.useFakeTimers();
  await showMap({ hasTiles: false });

  await act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText("The map can't be loaded")).toBeOnTheScreen();

  await fireEvent(await findMap(), 'mapLoaded');
  expect(screen.queryByText("The map can't be loaded")).toBeNull();
});
