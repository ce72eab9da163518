import type { Calendar } from './calendar';

export const expoCalendar: Calendar = {};
