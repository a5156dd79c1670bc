import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform, RefreshControl } from 'react-native';
import { renderApp, startServer } from './support/render-app.tsx';

async function press(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function pickDate(label, timestamp) {
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 60 });
  await press('button', label);
  if (Platform.OS === 'ios') {
    const [picker] = screen.container.queryAll((element) => element.type === 'RNDateTimePicker');
    await fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 60 } });
    await press('button', 'Done');
  }
}

test('pull to refresh shows a lot that was added since', async () => {
  const server = await startServer();
  await server.addLot();
  await renderApp(server);
  await screen.findByText('1 auction');
  await server.addLot({ city: 'Lodi' });

  await act(() => RefreshControl.latestRef.props.onRefresh());

  expect(await screen.findByText('Apartment · Lodi (LO)')).toBeOnTheScreen();
});

test('a province and a category narrow the list', async () => {
  const server = await startServer();
  await server.addLots([{ city: 'Rho' }, { city: 'Milano', category: 'land' }, { city: 'Monza' }]);
  await renderApp(server);

  await press('link', 'Filters');
  await fireEvent.changeText(await screen.findByLabelText('City, province or region'), 'MI');
  await press('button', /^Milano \(MI\) · Province/);
  await press('checkbox', 'Residential');
  await press('button', 'Apply · 1 auction');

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
