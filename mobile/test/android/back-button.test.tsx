import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { stubLocation } from '../support/native-location.ts';
import { showMap } from '../support/native-map.ts';
import { pressButton, pressControl } from '../support/press-control.ts';
import { renderApp } from '../support/render-app.tsx';

const MESSAGE = 'Is the apartment occupied?';

let server, lot;

beforeAll(async () => {
  stubLocation();
  server = await globalThis.testHost.startServer();
  lot = await server.addLot({ lng: 9.274, lat: 45.584, starting_price_eur: 135_000 });
});

/** Android sends the key to the topmost Modal, and to BackHandler only when none is open. */
async function pressBack() {
  const modal = screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
  if (modal) await fireEvent(modal, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openMap() {
  await renderApp(server, { location: '/map' });
  await showMap();
}

async function openDiscardQuestion() {
  await renderApp(server, { location: '/contact' });
  await fireEvent.changeText(await screen.findByLabelText('Message'), MESSAGE);
  await pressBack();
  await screen.findByText('Discard changes?');
}

test('on the list, Back leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderApp(server);
  await screen.findByText('1 auction');

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('from a cold link, Back leads to the list', async () => {
  await renderApp(server, { location: `/property/${lot.id}` });
  await screen.findByText('Add to calendar');

  await pressBack();

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
});

test('Back cancels a drawing and stays on the map', async () => {
  await openMap();
  await pressButton('Draw area');

  await pressBack();

  expect(screen.queryByText('Tap the map around the area')).toBeNull();
  expect(screen.getByText('Draw area')).toBeOnTheScreen();
});

test('Back closes a preview and stays on the map', async () => {
  await openMap();
  await pressButton('Auction from €135,000');
  const preview = await screen.findByRole('link', { name: /Apartment · Monza/ });

  await pressBack();

  expect(preview).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Map of auctions')).toBeOnTheScreen();
});

test('Back from the map keeps a search that changed there', async () => {
  await renderApp(server, { location: '/?polygon=12-41_13-41_13-42_12-42_12-41' });
  await pressControl('tab', 'Map');
  await showMap();
  await pressButton('Remove area');

  await pressBack();

  expect(await screen.findByRole('heading', { name: '1 auction' })).toBeOnTheScreen();
});

test('Back closes a dialog and keeps its screen', async () => {
  await renderApp(server);
  await pressButton(/^Sort/);
  const [option] = await screen.findAllByRole('radio');

  await pressBack();

  expect(option).not.toBeOnTheScreen();
  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
});

test('Back closes an untouched form without a question', async () => {
  await renderApp(server, { location: '/contact' });
  await screen.findByLabelText('Message');

  await pressBack();

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
});

test('Back on the discard question keeps the typed text', async () => {
  await openDiscardQuestion();

  await pressBack();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('Discard closes the form that Back asked about', async () => {
  await openDiscardQuestion();

  await pressButton('Discard');

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
});
