import type { SyncRequest, SyncResponse } from '../src/domain/models';
import { openDatabase } from '../src/services/database/database';
import { ACCOUNT_MIGRATIONS } from '../src/services/database/migrations';
import { createRecordStore, type RecordChange } from '../src/services/database/recordStore';
import type { SqlDriver } from '../src/services/device/sqlDriver';
import { createEmitter } from '../src/services/emitter';
import { createSyncEngine } from '../src/services/sync/syncEngine';
import { createSqlJsDriver } from './sqlJsDriver';

interface SyncDeviceOptions {
  postSync(request: SyncRequest): Promise<SyncResponse>;
  getNowMs?(): number;
  /** Pass the driver of an earlier device to restart it. */
  driver?: SqlDriver;
}

/** The app's record store and sync engine on their own database, with no user interface. */
export async function openSyncDevice({
  postSync,
  getNowMs,
  driver = createSqlJsDriver(),
}: SyncDeviceOptions) {
  const database = await openDatabase(driver, 'account.db', ACCOUNT_MIGRATIONS);
  const changes = createEmitter<RecordChange>();
  return {
    driver,
    database,
    records: createRecordStore(database, changes, getNowMs),
    sync: createSyncEngine(database, changes, postSync),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;
