import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions, type ExpoCalendar } from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarEvent, CalendarResult } from '../device/device.ts';

async function findWritableCalendar(): Promise<ExpoCalendar> {
  // Write-only access on iOS cannot list calendars, and Android has no default calendar.
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) throw new Error('The device has no writable calendar');
  return calendar;
}

/** Presents the system's event form once for each event. */
export async function addPhoneCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult> {
  const permission = await requestCalendarPermissions(Platform.OS === 'ios');
  if (!permission.granted) return 'denied';

  const calendar = await findWritableCalendar();
  for (const { title, notes, url, isAllDay, start, end, reminderMinutes } of events) {
    // The form reads an all-day event in the zone of the device. A timestamp without an offset parses in that zone.
    const startDate = new Date(isAllDay ? `${start}T12:00:00` : start);
    await calendar.addEventWithForm({
      title,
      notes,
      url,
      allDay: isAllDay,
      startDate,
      endDate: end ? new Date(end) : startDate,
      alarms: [{ relativeOffset: -reminderMinutes }],
    });
  }
  return 'presented';
}
