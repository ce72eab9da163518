import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import { openSyncDevice } from '../../../test/syncDevice';
import { openDatabase } from './database';
import { ACCOUNT_MIGRATIONS } from './migrations';

const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

test('only the migrations that have not run are applied', async () => {
  const driver = createSqlJsDriver();
  await openDatabase(driver, 'test.db', [CREATE_TABLE]);

  const database = await openDatabase(driver, 'test.db', [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.selectAll('SELECT * FROM notes', [])).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a failed migration leaves the previous version intact', async () => {
  const driver = createSqlJsDriver();
  await openDatabase(driver, 'test.db', [CREATE_TABLE]);

  const upgrade = openDatabase(driver, 'test.db', [CREATE_TABLE, 'DELETE FROM notes; NOT SQL']);

  await expect(upgrade).rejects.toThrow('syntax error');
  const database = await openDatabase(driver, 'test.db', [CREATE_TABLE]);
  expect(await database.selectAll('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
});

test('a database written by a newer release is refused', async () => {
  const driver = createSqlJsDriver();
  await openDatabase(driver, 'test.db', [CREATE_TABLE, ADD_COLUMN]);

  await expect(openDatabase(driver, 'test.db', [CREATE_TABLE])).rejects.toThrow(
    'Schema version 2 is newer than the supported version 1',
  );
});

test('a queued record of account schema version 1 opens in the current schema', async () => {
  const driver = createSqlJsDriver();
  const firstVersion = await openDatabase(driver, 'account.db', ACCOUNT_MIGRATIONS.slice(0, 1));
  await firstVersion.runTransaction((transaction) =>
    transaction.execute(`INSERT INTO records VALUES ('sessionNotes', 'a',
      '{"id":"a","text":"6 kg","updatedAt":"2027-01-10T12:00:00.000Z","deletedAt":null}',
      1799582400000, 0, 'queued', NULL)`),
  );

  const { records, sync } = await openSyncDevice({ driver, postSync: jest.fn() });

  expect(await records.list('sessionNotes')).toMatchObject([{ id: 'a', text: '6 kg' }]);
  expect((await sync.getQueueSummary()).queuedCount).toBe(1);
});

test('a read that starts during a transaction sees none of its rolled-back rows', async () => {
  const database = await openDatabase(createSqlJsDriver(), 'test.db', [CREATE_TABLE]);
  let pendingRows: Promise<unknown[]> | undefined;

  const write = database.runTransaction(async (transaction) => {
    await transaction.execute("INSERT INTO notes VALUES ('discarded')");
    pendingRows = database.selectAll('SELECT * FROM notes', []);
    await transaction.execute('NOT SQL');
  });

  await expect(write).rejects.toThrow('syntax error');
  expect(await pendingRows).toEqual([{ text: 'kept' }]);
});
