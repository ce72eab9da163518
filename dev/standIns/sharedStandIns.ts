import { createCalendarStandIn } from './calendar';
import { createCastStandIn } from './cast';
import { createRemindersStandIn } from './reminders';
import { createScreenOrientationStandIn } from './screenOrientation';
import type { StandInStorage } from './standInStorage';
import { createTokenStorageStandIn } from './tokenStorage';

/** The stand-ins that run both in the browser preview and in Jest. */
export function createSharedStandIns(storage: StandInStorage) {
  return {
    tokenStorage: createTokenStorageStandIn(storage),
    calendar: createCalendarStandIn(storage),
    reminders: createRemindersStandIn(storage),
    cast: createCastStandIn(),
    screenOrientation: createScreenOrientationStandIn(),
  };
}

export type SharedStandIns = ReturnType<typeof createSharedStandIns>;
