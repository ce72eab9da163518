import type { Reminders } from '../../src/services/device/reminders';
import type { StandInStorage } from './standInStorage';

export function createRemindersStandIn(_storage: StandInStorage): Reminders {
  return { async cancelAll() {} };
}
