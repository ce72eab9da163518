import {
  getEditTimeMs,
  type LiveRecord,
  type RecordInput,
  type RecordType,
  type RecordVersion,
} from '../../domain/records';
import type { SqlExecutor } from '../device/sqlDriver';
import type { Emitter, Unsubscribe } from '../emitter';
import type { Database } from './database';
import { upsertVersions } from './recordRows';

export interface RecordChange {
  types: RecordType[];
  source: 'local' | 'server';
}

/** The account's synced records. A write changes the row and queues it in one transaction. */
export interface RecordStore {
  list<Type extends RecordType>(type: Type): Promise<LiveRecord<Type>[]>;
  get<Type extends RecordType>(type: Type, id: string): Promise<LiveRecord<Type> | null>;
  save<Type extends RecordType>(type: Type, inputs: RecordInput<Type>[]): Promise<void>;
  /** Changes `fields` of the stored record. Does nothing when the record is missing or deleted. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordInput<Type>>,
  ): Promise<void>;
  remove(type: RecordType, ids: string[]): Promise<void>;
  subscribe(listener: (change: RecordChange) => unknown): Unsubscribe;
}

export function createRecordStore(
  database: Database,
  changes: Emitter<RecordChange>,
  getNowMs: () => number = () => Date.now(),
): RecordStore {
  async function queueEdits(
    transaction: SqlExecutor,
    type: RecordType,
    edits: { id: string }[],
    isDeletion: boolean,
  ) {
    const rows = await transaction.selectAll<{ id: string; updated_at_ms: number }>(
      `SELECT id, updated_at_ms FROM records
       WHERE type = ? AND id IN (SELECT value FROM json_each(?))`,
      [type, JSON.stringify(edits.map((edit) => edit.id))],
    );
    const previousTimesMs = new Map(rows.map((row) => [row.id, row.updated_at_ms]));
    const versions = edits.map((edit) => {
      const editTimeMs = getEditTimeMs(getNowMs(), previousTimesMs.get(edit.id));
      const updatedAt = new Date(editTimeMs).toISOString();
      const version = { ...edit, updatedAt, deletedAt: isDeletion ? updatedAt : null };
      return { type, version: version as RecordVersion };
    });
    await upsertVersions(transaction, versions, 'queued');
  }

  async function writeRecords(type: RecordType, task: (transaction: SqlExecutor) => Promise<void>) {
    await database.runTransaction(task);
    await changes.emit({ types: [type], source: 'local' });
  }

  return {
    async list<Type extends RecordType>(type: Type) {
      // One JSON array crosses the native boundary faster than thousands of rows.
      const [row] = await database.selectAll<{ bodies: string | null }>(
        'SELECT group_concat(body) AS bodies FROM records WHERE type = ? AND NOT is_deleted',
        [type],
      );
      return JSON.parse(`[${row?.bodies ?? ''}]`) as LiveRecord<Type>[];
    },
    get: (type, id) => selectRecord(database, type, id),
    save: (type, inputs) =>
      writeRecords(type, (transaction) => queueEdits(transaction, type, inputs, false)),
    update: (type, id, fields) =>
      writeRecords(type, async (transaction) => {
        const record = await selectRecord(transaction, type, id);
        if (record) await queueEdits(transaction, type, [{ ...record, ...fields, id }], false);
      }),
    remove(type, ids) {
      const edits = ids.map((id) => ({ id }));
      return writeRecords(type, (transaction) => queueEdits(transaction, type, edits, true));
    },
    subscribe: changes.subscribe,
  };
}

async function selectRecord<Type extends RecordType>(
  reader: Pick<SqlExecutor, 'selectAll'>,
  type: Type,
  id: string,
): Promise<LiveRecord<Type> | null> {
  const [row] = await reader.selectAll<{ body: string }>(
    'SELECT body FROM records WHERE type = ? AND id = ? AND NOT is_deleted',
    [type, id],
  );
  return row ? (JSON.parse(row.body) as LiveRecord<Type>) : null;
}
