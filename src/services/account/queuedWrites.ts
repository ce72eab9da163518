import type { UnsentCounts } from '../../domain/unsentChanges';
import type { AppServices } from '../appServices';
import { countQueuedPhotos, uploadQueuedPhotos } from '../photos/photoQueue';
import type { Account } from './account';

/** Tries once to send the queued records and photos, and returns what remains unsent. */
export async function flushQueuedWrites(
  services: AppServices,
  account: Account,
): Promise<UnsentCounts> {
  await Promise.allSettled([account.sync.synchronize(), uploadQueuedPhotos(services, account)]);
  return { ...(await account.sync.countUnsentRecords()), photos: await countQueuedPhotos(account) };
}
