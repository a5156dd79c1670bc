import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';

/** Gives the phone a read-only calendar and a writable one, and returns the writable one. */
export function stubCalendar({ isGranted = true } = {}) {
  const calendar = { allowsModifications: true, addEventWithForm: jest.fn().mockResolvedValue({ action: 'saved' }) };
  requestCalendarPermissions.mockReset().mockResolvedValue({ granted: isGranted });
  getDefaultCalendarSync.mockReturnValue(calendar);
  getCalendars.mockResolvedValue([{ allowsModifications: false }, calendar]);
  return calendar;
}
