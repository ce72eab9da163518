import { randomUUID } from 'expo-crypto';

import type { Calendar, CalendarEvent } from '../../src/services/device/calendar';
import { createObservable } from './observable';
import { createPermissionStandIn } from './permission';
import type { StandInStorage } from './standInStorage';

type StoredEvent = CalendarEvent & { id: string };

export function createCalendarStandIn(storage: StandInStorage) {
  const permission = createPermissionStandIn(storage, 'calendar');
  const events = createObservable<StoredEvent[]>([], storage, 'fernwell.calendar.events');
  const listOtherEvents = (eventId?: string) => events.get().filter(({ id }) => id !== eventId);

  async function requirePermission() {
    if (!(await permission.hasPermission())) throw new Error('Calendar permission is not granted');
  }

  const calendar: Calendar = {
    hasPermission: permission.hasPermission,
    requestPermission: permission.requestPermission,
    async saveEvent(event, eventId) {
      await requirePermission();
      const id = events.get().find((stored) => stored.id === eventId)?.id ?? randomUUID();
      events.set([...listOtherEvents(id), { ...event, id }]);
      return id;
    },
    async deleteEvent(eventId) {
      await requirePermission();
      events.set(listOtherEvents(eventId));
    },
  };
  return { ...permission, ...calendar, events };
}
