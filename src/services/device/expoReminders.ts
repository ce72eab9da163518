import type { Reminders } from './reminders';

export const expoReminders: Reminders = { async cancelAll() {} };
