import type { AppServices } from '../appServices';
import { openDatabase, type Database } from '../database/database';
import { createDocumentStore } from '../database/documentStore';
import { ACCOUNT_MIGRATIONS } from '../database/migrations';
import { erasePhotoFiles } from '../photos/photoQueue';
import { removeCalendarEvents } from '../planning/calendarEvents';

const getDatabaseName = (userId: string) => `account-${userId}.db`;

export function openAccountDatabase(services: AppServices, userId: string): Promise<Database> {
  return openDatabase(services.sqlDriver, getDatabaseName(userId), ACCOUNT_MIGRATIONS);
}

/** Removes the calendar events, photo files and database of a closed account. Safe to repeat. */
export async function eraseAccountStorage(services: AppServices, userId: string): Promise<void> {
  const database = await openAccountDatabase(services, userId);
  try {
    await removeCalendarEvents(services, createDocumentStore(database));
    await erasePhotoFiles(services, userId);
  } finally {
    await database.close();
  }
  await services.sqlDriver.delete(getDatabaseName(userId));
}
