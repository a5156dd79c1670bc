import { screen, waitFor } from '@testing-library/react-native';
import { requestCalendarPermissions } from 'expo-calendar';
import { Linking, Platform, Share } from 'react-native';
import { stubCalendar } from './support/native-calendar.ts';
import { pressButton } from './support/press-control.ts';
import { renderApp } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

async function openSheet(fields = {}) {
  const server = await startServer({ now: () => new Date('2027-02-15T08:00:00Z') });
  const lot = await server.addLot({ auction_at: '2027-03-18T09:30:00Z', ...fields });
  await renderApp(server, { location: `/property/${lot.id}` });
  await screen.findByText(/^Auction in 3[01]d/);
  return `${server.url}/property/${lot.id}`;
}

test('a cold link shows the lot in Rome time and leads back to the list', async () => {
  await openSheet();
  expect(screen.getByText('Thursday 18 March, 10:30')).toBeOnTheScreen();

  await pressButton('Back');

  expect(await screen.findByText('1 auction')).toBeOnTheScreen();
});

test('a deadline without a time reads "Offers closed" once the sale of that day has started', async () => {
  const server = await startServer({ now: () => new Date('2027-03-18T10:00:00Z') });
  const lot = await server.addLot({
    auction_at: '2027-03-18T09:30:00Z',
    offer_deadline_at: '2027-03-17T23:00:00Z',
    offer_deadline_has_time: false,
  });

  await renderApp(server, { location: `/property/${lot.id}` });

  expect(await screen.findByText('Offers closed')).toBeOnTheScreen();
});

test('the calendar permission is requested only on "Add to calendar"', async () => {
  stubCalendar();
  await openSheet();
  expect(requestCalendarPermissions).not.toHaveBeenCalled();

  await pressButton('Add to calendar');

  expect(requestCalendarPermissions).toHaveBeenCalledTimes(1);
});

test('with the permission granted, the event form opens for the deadline and for the sale', async () => {
  const { addEventWithForm } = stubCalendar();
  await openSheet({ offer_deadline_at: '2027-03-16T12:00:00Z' });

  await pressButton('Add to calendar');

  await waitFor(() => expect(addEventWithForm).toHaveBeenCalledTimes(2));
  expect(addEventWithForm.mock.calls.flat()).toMatchObject([
    { title: 'Offer deadline: Apartment · Monza (MB)', startDate: new Date('2027-03-16T12:00:00Z') },
    { title: 'Auction: Apartment · Monza (MB)', startDate: new Date('2027-03-18T09:30:00Z') },
  ]);
});

test('a sale with no time keeps its Rome day in the zone of the device', async () => {
  const { addEventWithForm } = stubCalendar();
  await openSheet({ auction_at: '2027-03-17T23:00:00Z', auction_has_time: false });

  await pressButton('Add to calendar');

  await waitFor(() => expect(addEventWithForm).toHaveBeenCalled());
  const [{ allDay, startDate }] = addEventWithForm.mock.lastCall;
  expect([allDay, startDate.getDate()]).toEqual([true, 18]);
});

test('with the permission denied, a message leads to the settings', async () => {
  const { addEventWithForm } = stubCalendar({ isGranted: false });
  await openSheet();

  await pressButton('Add to calendar');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(addEventWithForm).not.toHaveBeenCalled();
});

test('a failing calendar is reported', async () => {
  stubCalendar().addEventWithForm.mockRejectedValue(new Error('No calendar app'));
  await openSheet();

  await pressButton('Add to calendar');

  expect(await screen.findByText("Couldn't open the calendar, try again")).toBeOnTheScreen();
});

test('Share passes the public link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const lotUrl = await openSheet();

  await pressButton('Share');

  const [{ url, message }] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? url : message).toContain(lotUrl);
});

test('a share sheet that cannot open is reported', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
  await openSheet();

  await pressButton('Share');

  expect(await screen.findByText("Couldn't share, try again")).toBeOnTheScreen();
});
