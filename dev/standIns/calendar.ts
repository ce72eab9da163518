import type { Calendar } from '../../src/services/device/calendar';
import type { StandInStorage } from './standInStorage';

export function createCalendarStandIn(_storage: StandInStorage): Calendar {
  return {};
}
