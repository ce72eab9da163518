import type { SyncChanges, SyncRequest, SyncResponse } from '../../src/domain/models';
import type { LiveRecord, RecordType, RecordVersion } from '../../src/domain/records';

/** One user's synced records in memory, with the server's last-write-wins rule and no validation. */
export function createFakeRecords() {
  const rows = new Map<string, { type: RecordType; version: RecordVersion; revision: number }>();
  let cursor = 0;

  function storeChanges(changes: SyncChanges): number {
    for (const [type, versions] of Object.entries(changes) as [RecordType, RecordVersion[]][]) {
      for (const version of versions) {
        const key = `${type}/${version.id}`;
        const stored = rows.get(key)?.version;
        const isNewer = !stored || Date.parse(version.updatedAt) > Date.parse(stored.updatedAt);
        // A losing write also gets a new revision, so that the reply includes the stored version.
        rows.set(key, { type, version: isNewer ? version : stored, revision: ++cursor });
      }
    }
    return cursor;
  }

  return {
    storeChanges,
    list<Type extends RecordType>(type: Type): LiveRecord<Type>[] {
      return [...rows.values()]
        .filter((row) => row.type === type && row.version.deletedAt === null)
        .map((row) => row.version as LiveRecord<Type>);
    },
    handleSync(request: SyncRequest): SyncResponse {
      storeChanges(request.changes);
      const changes: Partial<Record<RecordType, RecordVersion[]>> = {};
      for (const { type, version, revision } of rows.values()) {
        if (revision > request.cursor) (changes[type] ??= []).push(version);
      }
      return {
        cursor,
        syncEpoch: 'fake-epoch',
        hasMore: false,
        changes: changes as SyncChanges,
        rejectedRecords: [],
      };
    },
  };
}
