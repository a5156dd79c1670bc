import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { addPhoneCalendarEvents } from '../../src/native/calendar.ts';
import { stubCalendar } from '../support/native-calendar.ts';

const DEADLINE = { title: 'Offer deadline', isAllDay: false, start: '2027-03-16T12:00:00Z', reminderMinutes: 1440 };
const SALE = { ...DEADLINE, title: 'Auction', start: '2027-03-18T09:30:00Z', end: '2027-03-18T10:30:00Z' };

afterEach(() => jest.useRealTimers());

test('with the permission granted, the form opens with the times, and on iOS the reminder', async () => {
  const { addEventWithForm } = stubCalendar();

  expect(await addPhoneCalendarEvents([SALE])).toBe('presented');

  expect(addEventWithForm.mock.lastCall[0]).toMatchObject({
    title: 'Auction',
    startDate: new Date(SALE.start),
    endDate: new Date(SALE.end),
    ...Platform.select({ ios: { alarms: [{ relativeOffset: -1440 }] } }),
  });
});

test('with the permission denied, no form opens', async () => {
  const { addEventWithForm } = stubCalendar({ isGranted: false });

  expect(await addPhoneCalendarEvents([SALE])).toBe('denied');

  expect(addEventWithForm).not.toHaveBeenCalled();
});

test('write-only access is requested where it exists', async () => {
  stubCalendar();

  await addPhoneCalendarEvents([SALE]);

  expect(requestCalendarPermissions).toHaveBeenCalledWith(Platform.select({ ios: true, android: false }));
});

test('an all-day event keeps its day in the zone of the device', async () => {
  const { addEventWithForm } = stubCalendar();

  await addPhoneCalendarEvents([{ ...DEADLINE, isAllDay: true, start: '2027-03-18' }]);

  const [{ allDay, startDate, endDate }] = addEventWithForm.mock.lastCall;
  expect([allDay, startDate.getDate(), endDate.getDate()]).toEqual([true, 18, 18]);
});

test('the second form opens only after the first has closed', async () => {
  jest.useFakeTimers();
  const log = [];
  stubCalendar().addEventWithForm.mockImplementation(async ({ title, startNewActivityTask = true }) => {
    log.push(`open ${title}`);
    const closed = new Promise((resolve) => setTimeout(resolve, 500)).then(() => log.push(`close ${title}`));
    // In every other case the native module resolves while the form is still on the screen.
    if (Platform.OS === 'android' && !startNewActivityTask) await closed;
  });

  await Promise.all([addPhoneCalendarEvents([DEADLINE, SALE]), jest.runAllTimersAsync()]);

  expect(log).toEqual(['open Offer deadline', 'close Offer deadline', 'open Auction', 'close Auction']);
});

test('a device without a writable calendar rejects', async () => {
  stubCalendar();
  getCalendars.mockResolvedValue([{ allowsModifications: false }]);
  getDefaultCalendarSync.mockImplementation(() => {
    throw new Error('Could not find the default calendar');
  });

  await expect(addPhoneCalendarEvents([SALE])).rejects.toThrow(/(default|writable) calendar/);
});
