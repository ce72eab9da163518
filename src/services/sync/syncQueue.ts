import type { SyncResponse } from '../../domain/models';
import type { RecordRejection, RecordType, RecordVersion } from '../../domain/records';
import type { UnsentCounts } from '../../domain/unsentChanges';
import type { Database } from '../database/database';
import { upsertVersions, type TypedVersion } from '../database/recordRows';
import type { SqlExecutor } from '../device/sqlDriver';

export interface SyncState {
  cursor: number;
  syncEpoch: string | null;
}

export interface QueueSummary {
  queuedCount: number;
  rejections: RecordRejection[];
}

export async function getSyncState(database: Database): Promise<SyncState> {
  const [state] = await database.selectAll<SyncState>(
    'SELECT cursor, sync_epoch AS syncEpoch FROM sync_state',
    [],
  );
  if (!state) throw new Error('Table sync_state has no row');
  return state;
}

export async function listQueuedVersions(
  database: Database,
  limit: number,
): Promise<TypedVersion[]> {
  const rows = await database.selectAll<{ type: RecordType; body: string }>(
    "SELECT type, body FROM records WHERE sync_status = 'queued' LIMIT ?",
    [limit],
  );
  return rows.map(({ type, body }) => ({ type, version: JSON.parse(body) as RecordVersion }));
}

export async function getQueueSummary(database: Database): Promise<QueueSummary> {
  const [count] = await database.selectAll<{ queuedCount: number }>(
    "SELECT count(*) AS queuedCount FROM records WHERE sync_status = 'queued'",
    [],
  );
  const rejectedRows = await database.selectAll<{ type: RecordType; body: string; errors: string }>(
    `SELECT type, body, field_errors AS errors FROM records
     WHERE sync_status = 'rejected' AND NOT is_deleted`,
    [],
  );
  return {
    queuedCount: count?.queuedCount ?? 0,
    rejections: rejectedRows.map(({ type, body, errors }) => ({
      type,
      record: JSON.parse(body),
      fieldErrors: JSON.parse(errors),
    })),
  };
}

/** Counts the queued records, and the rejected ones that are not deleted. */
export async function countUnsentRecords(database: Database): Promise<UnsentCounts> {
  const rows = await database.selectAll<{ type: RecordType; recordCount: number }>(
    `SELECT type, count(*) AS recordCount FROM records
     WHERE sync_status = 'queued' OR (sync_status = 'rejected' AND NOT is_deleted)
     GROUP BY type`,
    [],
  );
  return Object.fromEntries(rows.map(({ type, recordCount }) => [type, recordCount]));
}

/** Restarts from cursor 0 and queues every synced record, for a server restored from a backup. */
export function resetSyncState(database: Database, syncEpoch: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      "UPDATE records SET sync_status = 'queued' WHERE sync_status = 'synced'",
    );
    await saveSyncState(transaction, { cursor: 0, syncEpoch });
  });
}

/** Acknowledges `sent`, adopts `received` and advances the cursor in one transaction. */
export function applySyncResponse(
  database: Database,
  sent: TypedVersion[],
  received: TypedVersion[],
  response: SyncResponse,
): Promise<void> {
  const outcomes = sent.map(({ type, version }) => {
    const rejection = response.rejectedRecords.find(
      ({ recordType, id }) => recordType === type && id === version.id,
    );
    return {
      type,
      id: version.id,
      updatedAtMs: Date.parse(version.updatedAt),
      syncStatus: rejection ? 'rejected' : 'synced',
      fieldErrors: rejection?.fieldErrors,
    };
  });

  return database.runTransaction(async (transaction) => {
    // A row edited since it was sent has a later updated_at_ms, so it stays queued.
    await transaction.run(
      `UPDATE records
       SET sync_status = outcome.value ->> 'syncStatus',
           field_errors = outcome.value ->> 'fieldErrors'
       FROM json_each(?) AS outcome
       WHERE records.type = outcome.value ->> 'type' AND records.id = outcome.value ->> 'id'
         AND records.updated_at_ms = outcome.value ->> 'updatedAtMs'`,
      [JSON.stringify(outcomes)],
    );
    await upsertVersions(transaction, received, 'synced');
    await saveSyncState(transaction, response);
  });
}

function saveSyncState(transaction: SqlExecutor, { cursor, syncEpoch }: SyncState): Promise<void> {
  return transaction.run('UPDATE sync_state SET cursor = ?, sync_epoch = ?', [cursor, syncEpoch]);
}
