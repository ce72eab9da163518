import type { RecordType, RecordVersion } from '../../domain/records';
import type { SqlExecutor } from '../device/sqlDriver';

export interface TypedVersion {
  type: RecordType;
  version: RecordVersion;
}

/** Stores each of `versions` in one statement, except where the stored row is newer. */
export async function upsertVersions(
  transaction: SqlExecutor,
  versions: TypedVersion[],
  syncStatus: 'synced' | 'queued',
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map(({ type, version }) => [
    type,
    version.id,
    JSON.stringify(version),
    Date.parse(version.updatedAt),
    version.deletedAt === null ? 0 : 1,
  ]);
  // `WHERE true` separates the SELECT from the ON CONFLICT clause, as SQLite's grammar requires.
  await transaction.run(
    `INSERT INTO records (type, id, body, updated_at_ms, is_deleted, sync_status)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ?
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       body = excluded.body, updated_at_ms = excluded.updated_at_ms,
       is_deleted = excluded.is_deleted, sync_status = excluded.sync_status, field_errors = NULL
     WHERE excluded.updated_at_ms >= records.updated_at_ms`,
    [syncStatus, JSON.stringify(rows)],
  );
}
