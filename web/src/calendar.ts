import type { CalendarEvent, CalendarResult } from '@aste/mobile/src/device/device.ts';
import { downloadFile } from './download-file.ts';

export async function downloadCalendarFile(events: CalendarEvent[]): Promise<CalendarResult> {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: 'Aste', product: 'Aste', language: 'IT' },
    events: events.map(({ title, notes, isAllDay, start, end, reminderMinutes, ...event }) => ({
      ...event,
      summary: title,
      description: notes,
      allDay: isAllDay,
      start: new Date(start),
      end: end ? new Date(end) : null,
      alarms: [{ trigger: reminderMinutes * 60 }],
    })),
  });

  await downloadFile({ name: 'asta.ics', mimeType: 'text/calendar', content: calendar.toString() });
  return 'downloaded';
}
