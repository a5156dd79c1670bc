import type { CalendarEvent, CalendarResult } from '@aste/mobile/src/device/device.ts';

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

  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  link.download = 'asta.ics';
  link.click();
  return 'downloaded';
}
