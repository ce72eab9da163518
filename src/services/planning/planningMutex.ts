import { Mutex } from 'async-mutex';

/** Serialises every change to the phone's reminders, its calendar events and their stored links. */
export const planningMutex = new Mutex();
