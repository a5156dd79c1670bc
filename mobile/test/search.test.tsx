import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { pickDate } from './support/native-date-picker.ts';
import { openAppLink } from './support/native-link.ts';
import { pressControl } from './support/press-control.ts';
import { renderApp } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

test('pull to refresh shows a lot that was added since', async () => {
  const server = await startServer();
  await server.addLot();
  await renderApp(server);
  await screen.findByText('1 auction');
  await server.addLot({ city: 'Lodi' });

  await act(() => RefreshControl.latestRef.props.onRefresh());

  expect(await screen.findByText('Apartment · Lodi (LO)')).toBeOnTheScreen();
});

test('the list reloads when the app returns to the foreground after an import', async () => {
  const server = await startServer();
  await server.addLot();
  AppState.addEventListener.mockClear();
  await renderApp(server);
  await screen.findByText('1 auction');
  await server.addLot({ city: 'Lodi' });
  await server.db.updateTable('source').set({ last_imported_at: '2027-02-15T06:00:00Z' }).execute();

  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Apartment · Lodi (LO)')).toBeOnTheScreen();
});

test('a province and a category narrow the list', async () => {
  const server = await startServer();
  await server.addLots([{ city: 'Rho' }, { city: 'Milano', category: 'land' }, { city: 'Monza' }]);
  await renderApp(server);

  await pressControl('link', 'Filters');
  await fireEvent.changeText(await screen.findByLabelText('City, province or region'), 'MI');
  await pressControl('button', /^Milano \(MI\) · Province/);
  await pressControl('checkbox', 'Residential');
  await pressControl('button', 'Apply · 1 auction');

  await screen.findByText('1 auction');
  expect(screen.getByRole('link', { name: /Starting price/ })).toHaveAccessibleName(/Rho \(MI\)/);
});

test('an inverted price range disables Apply', async () => {
  await renderApp(await startServer(), { location: '/filters' });

  await fireEvent.changeText(await screen.findByLabelText('Minimum price'), '200.000');
  await fireEvent.changeText(screen.getByLabelText('Maximum price'), '100000');

  await screen.findByText('Minimum price exceeds the maximum');
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('the date picker selects a Rome calendar day, whatever the zone of the device', async () => {
  await renderApp(await startServer(), { location: '/filters' });

  await pickDate('From date', Date.parse('2027-03-18T00:30:00+01:00'));

  expect(await screen.findByText('18/03/2027')).toBeOnTheScreen();
});

describe('a shared search', () => {
  const SEARCH_PATH = '/?city=Monza_108033&category=land';
  const LOTS = [{ city: 'Monza' }, { city: 'Monza', category: 'land' }, { city: 'Roma', category: 'land' }];

  test('opens from a cold link', async () => {
    const server = await startServer();
    await server.addLots(LOTS);

    await renderApp(server, { location: SEARCH_PATH });

    expect(await screen.findByText('1 auction')).toBeOnTheScreen();
  });

  test('opens in the running app', async () => {
    const server = await startServer();
    await server.addLots(LOTS);
    await renderApp(server);
    await screen.findByText('3 auctions');

    await openAppLink(SEARCH_PATH);

    expect(await screen.findByText('1 auction')).toBeOnTheScreen();
  });
});
