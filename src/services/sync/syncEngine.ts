import { Mutex } from 'async-mutex';

import type { SyncChanges, SyncRequest, SyncResponse } from '../../domain/models';
import type { RecordType, RecordVersion } from '../../domain/records';
import type { UnsentCounts } from '../../domain/unsentChanges';
import { isPayloadRefusal } from '../api/apiError';
import type { Database } from '../database/database';
import { upsertVersions, type TypedVersion } from '../database/recordRows';
import type { RecordChange } from '../database/recordStore';
import type { Emitter } from '../emitter';
import {
  applySyncResponse,
  countUnsentRecords,
  getQueueSummary,
  getSyncState,
  listQueuedVersions,
  resetSyncState,
  type QueueSummary,
} from './syncQueue';

// Below the server's limit of 500, so that logs with the longest notes fit its 2 MB body limit.
const BATCH_SIZE = 400;

export interface SyncEngine {
  /** Sends every queued record and receives every server change. Calls run one at a time. */
  synchronize(): Promise<void>;
  /** Stores server versions that arrived outside POST /sync, such as the profile at sign-in. */
  adoptChanges(changes: SyncChanges): Promise<void>;
  /** False until the first reply to POST /sync has been stored. */
  hasSynced(): Promise<boolean>;
  getCursor(): Promise<number>;
  getQueueSummary(): Promise<QueueSummary>;
  countUnsentRecords(): Promise<UnsentCounts>;
}

export function createSyncEngine(
  database: Database,
  changes: Emitter<RecordChange>,
  postSync: (request: SyncRequest) => Promise<SyncResponse>,
): SyncEngine {
  const mutex = new Mutex();

  /** Returns true when another exchange is needed. */
  async function exchangeBatch(maxSentCount: number): Promise<boolean> {
    const { cursor, syncEpoch } = await getSyncState(database);
    const sent = await listQueuedVersions(database, maxSentCount);
    const response = await postSync({
      cursor,
      syncEpoch: syncEpoch ?? undefined,
      changes: groupVersions(sent),
    });

    if (syncEpoch !== null && response.syncEpoch !== syncEpoch) {
      await resetSyncState(database, response.syncEpoch);
      return true;
    }
    const received = flattenChanges(response.changes);
    await applySyncResponse(database, sent, received, response);
    await changes.emit({ types: listTypes(received), source: 'server' });
    return response.hasMore || sent.length === BATCH_SIZE;
  }

  async function exchangeAll(maxSentCount: number) {
    let hasMore = true;
    while (hasMore) hasMore = await exchangeBatch(maxSentCount);
  }

  return {
    synchronize: () =>
      mutex.runExclusive(async () => {
        try {
          await exchangeAll(BATCH_SIZE);
        } catch (error) {
          // A refused batch stays queued, but must not keep other phones' changes from arriving.
          if (isPayloadRefusal(error)) await exchangeAll(0);
          throw error;
        }
      }),
    adoptChanges: (serverChanges) =>
      database.runTransaction((transaction) =>
        upsertVersions(transaction, flattenChanges(serverChanges), 'synced'),
      ),
    hasSynced: async () => (await getSyncState(database)).syncEpoch !== null,
    getCursor: async () => (await getSyncState(database)).cursor,
    getQueueSummary: () => getQueueSummary(database),
    countUnsentRecords: () => countUnsentRecords(database),
  };
}

function groupVersions(versions: TypedVersion[]): SyncChanges {
  const groups: Partial<Record<RecordType, RecordVersion[]>> = {};
  for (const { type, version } of versions) (groups[type] ??= []).push(version);
  return groups as SyncChanges;
}

function flattenChanges(changes: SyncChanges): TypedVersion[] {
  const entries = Object.entries(changes) as [RecordType, RecordVersion[]][];
  return entries.flatMap(([type, versions]) => versions.map((version) => ({ type, version })));
}

function listTypes(versions: TypedVersion[]): RecordType[] {
  return [...new Set(versions.map(({ type }) => type))];
}
