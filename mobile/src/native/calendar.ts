import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions, type ExpoCalendar } from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarEvent, CalendarResult } from '../device/device.ts';

const IOS_FORM_DISMISSAL_MS = 1000;

async function findWritableCalendar(): Promise<ExpoCalendar> {
  // Write-only access on iOS cannot list calendars, and Android has no default calendar.
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) throw new Error('The device has no writable calendar');
  return calendar;
}

function toFormOptions({ title, notes, url, isAllDay, start, end, reminderMinutes }: CalendarEvent) {
  // The form reads an all-day event in the zone of the device. A timestamp without an offset parses in that zone.
  const startDate = new Date(isAllDay ? `${start}T12:00:00` : start);
  return {
    title,
    notes,
    url,
    allDay: isAllDay,
    startDate,
    endDate: end ? new Date(end) : startDate,
    // Only iOS reads this. Android's form offers the calendar app's default reminder.
    alarms: [{ relativeOffset: -reminderMinutes }],
    // In a new task Android resolves at once, and the next form would replace this one.
    startNewActivityTask: false,
  };
}

/**
 * iOS resolves before it dismisses a form, and releases the module's only form delegate afterwards. A form presented in
 * between would lose its delegate, and could be neither saved nor cancelled.
 */
function waitForFormDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, IOS_FORM_DISMISSAL_MS));
}

/** Presents the system's event form once for each event. */
export async function addPhoneCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult> {
  const permission = await requestCalendarPermissions(Platform.OS === 'ios');
  if (!permission.granted) return 'denied';

  const calendar = await findWritableCalendar();
  for (const [index, event] of events.entries()) {
    if (index > 0 && Platform.OS === 'ios') await waitForFormDismissal();
    await calendar.addEventWithForm(toFormOptions(event));
  }
  return 'presented';
}
