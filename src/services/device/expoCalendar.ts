// The legacy API, because the current one returns one kind of iOS identifier and looks up another.
import {
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  requestCalendarPermissionsAsync,
  updateEventAsync,
  type Event,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from './calendar';

/** The iOS code and the Android code. */
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

async function findEvent(eventId: string): Promise<Event | null> {
  try {
    return await getEventAsync(eventId);
  } catch (error) {
    if (EVENT_NOT_FOUND_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await getDefaultCalendarAsync()).id;

  // Android has no default calendar.
  const writableCalendars = (await getCalendarsAsync(EntityTypes.EVENT)).filter(
    (calendar) => calendar.allowsModifications,
  );
  const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
  const calendar =
    visibleCalendars.find(({ isPrimary }) => isPrimary) ??
    visibleCalendars[0] ??
    writableCalendars[0];
  if (!calendar) throw new Error('getCalendarsAsync returned no writable calendar');
  return calendar.id;
}

export const expoCalendar: Calendar = {
  hasPermission: async () => (await getCalendarPermissionsAsync()).granted,

  requestPermission: async () => (await requestCalendarPermissionsAsync()).granted,

  async saveEvent({ title, startsAt, endsAt, url }, eventId) {
    const details = { title, startDate: new Date(startsAt), endDate: new Date(endsAt) };
    const storedEvent = eventId ? await findEvent(eventId) : null;
    if (!storedEvent) {
      // Android events have no URL field.
      const link = Platform.OS === 'ios' ? { url } : {};
      return createEventAsync(await getWritableCalendarId(), { ...details, ...link });
    }
    // An update clears these fields unless they are repeated, and the user may have set them.
    const { alarms, location, notes } = storedEvent;
    return updateEventAsync(storedEvent.id, {
      ...details,
      alarms,
      location: location ?? '',
      notes: notes ?? '',
    });
  },

  async deleteEvent(eventId) {
    // Android rejects the deletion of a missing event.
    if (await findEvent(eventId)) await deleteEventAsync(eventId);
  },
};
