import { createFakeRecords } from '../../../dev/fakeServer/fakeRecords';
import { openSyncDevice } from '../../../test/syncDevice';
import type { SyncRequest, SyncResponse } from '../../domain/models';
import { ApiError } from '../api/apiError';

const NOON_MS = Date.parse('2027-01-10T12:00:00Z');

async function setUpDevice() {
  const server = createFakeRecords();
  const postSync = jest.fn(async (request: SyncRequest) => server.handleSync(request));
  const device = await openSyncDevice({ postSync, getNowMs: () => NOON_MS });
  const saveNote = (text: string, id = 'session') =>
    device.records.save('sessionNotes', [{ id, text }]);
  const overrideNextReply = (fields: Partial<SyncResponse>) =>
    postSync.mockImplementationOnce(async (request) => ({
      ...server.handleSync(request),
      ...fields,
    }));
  return { ...device, server, postSync, saveNote, overrideNextReply };
}

const buildNote = (text: string, updatedAt: string) => ({
  id: 'session',
  text,
  updatedAt,
  deletedAt: null,
});

const NOTE_REJECTION: Partial<SyncResponse> = {
  changes: {},
  rejectedRecords: [
    { recordType: 'sessionNotes', id: 'session', fieldErrors: { text: ['Too long.'] } },
  ],
};

test('a write stays queued when the request fails', async () => {
  const { sync, postSync, saveNote } = await setUpDevice();
  await saveNote('6 kg');
  postSync.mockRejectedValueOnce(new Error('timeout'));

  await expect(sync.synchronize()).rejects.toThrow('timeout');

  expect((await sync.getQueueSummary()).queuedCount).toBe(1);
});

test('server changes still arrive while the whole batch is refused', async () => {
  const { sync, records, server, postSync, saveNote } = await setUpDevice();
  server.storeChanges({ sessionNotes: [buildNote('8 kg', '2027-01-10T11:00:00Z')] });
  await saveNote('6 kg', 'other-session');
  postSync.mockRejectedValueOnce(new ApiError('Too large.', 413, 'too_large'));

  await expect(sync.synchronize()).rejects.toMatchObject({ status: 413 });

  expect(await records.get('sessionNotes', 'session')).toMatchObject({ text: '8 kg' });
  expect((await sync.getQueueSummary()).queuedCount).toBe(1);
});

test('an acknowledged write leaves the queue', async () => {
  const { sync, saveNote } = await setUpDevice();
  await saveNote('6 kg');

  await sync.synchronize();

  expect((await sync.getQueueSummary()).queuedCount).toBe(0);
});

test('an edit made during a request is kept and sent next', async () => {
  const { sync, server, postSync, saveNote } = await setUpDevice();
  await saveNote('6 kg');
  postSync.mockImplementationOnce(async (request) => {
    await saveNote('8 kg');
    return server.handleSync(request);
  });

  await sync.synchronize();
  await sync.synchronize();

  expect(server.list('sessionNotes')).toMatchObject([{ text: '8 kg' }]);
});

test.each([
  ['later', '2027-01-10T12:00:01.000Z'],
  ['equal', '2027-01-10T12:00:00.000Z'],
])('the stored version is adopted when its time is %s', async (_name, updatedAt) => {
  const { sync, records, server, saveNote } = await setUpDevice();
  server.storeChanges({ sessionNotes: [buildNote('other phone', updatedAt)] });
  await saveNote('this phone');

  await sync.synchronize();

  expect(await records.list('sessionNotes')).toMatchObject([{ text: 'other phone' }]);
});

test('a record stamped in the future can still be edited', async () => {
  const { sync, server, saveNote } = await setUpDevice();
  server.storeChanges({ sessionNotes: [buildNote('fast clock', '2035-01-01T00:00:00.000Z')] });
  await sync.synchronize();

  await saveNote('correct clock');
  await sync.synchronize();

  expect(server.list('sessionNotes')).toEqual([
    buildNote('correct clock', '2035-01-01T00:00:00.001Z'),
  ]);
});

test('a deletion is sent as a tombstone without content', async () => {
  const { sync, records, postSync, saveNote } = await setUpDevice();
  await saveNote('private');
  await records.remove('sessionNotes', ['session']);

  await sync.synchronize();

  const instant = '2027-01-10T12:00:00.001Z';
  expect(postSync.mock.calls[0]?.[0].changes).toEqual({
    sessionNotes: [{ id: 'session', updatedAt: instant, deletedAt: instant }],
  });
});

test('an update does not bring back a deleted record', async () => {
  const { records, saveNote } = await setUpDevice();
  await saveNote('6 kg');
  await records.remove('sessionNotes', ['session']);

  await records.update('sessionNotes', 'session', { text: '8 kg' });

  expect(await records.list('sessionNotes')).toEqual([]);
});

test('a long queue is sent in batches', async () => {
  const { sync, records, postSync } = await setUpDevice();
  const notes = Array.from({ length: 900 }, (_, index) => ({
    id: `session-${index}`,
    text: 'note',
  }));
  await records.save('sessionNotes', notes);

  await sync.synchronize();

  const batchSizes = postSync.mock.calls.map(([request]) => request.changes.sessionNotes?.length);
  expect(batchSizes).toEqual([400, 400, 100]);
});

test('the next page is requested from the returned cursor', async () => {
  const { sync, postSync, overrideNextReply } = await setUpDevice();
  overrideNextReply({ cursor: 500, hasMore: true });

  await sync.synchronize();

  expect(postSync.mock.calls.map(([request]) => request.cursor)).toEqual([0, 500]);
});

test('a rejected record is kept with its field errors', async () => {
  const { sync, saveNote, overrideNextReply } = await setUpDevice();
  await saveNote('rejected');
  await saveNote('accepted', 'other-session');
  overrideNextReply(NOTE_REJECTION);

  await sync.synchronize();

  expect(await sync.getQueueSummary()).toMatchObject({
    queuedCount: 0,
    rejections: [{ record: { text: 'rejected' }, fieldErrors: { text: ['Too long.'] } }],
  });
});

test('correcting a rejected record queues it again', async () => {
  const { sync, saveNote, overrideNextReply } = await setUpDevice();
  await saveNote('rejected');
  overrideNextReply(NOTE_REJECTION);
  await sync.synchronize();

  await saveNote('corrected');

  expect(await sync.getQueueSummary()).toEqual({ queuedCount: 1, rejections: [] });
});

test('a new syncEpoch sends every record to the restored server', async () => {
  const { sync, postSync, saveNote } = await setUpDevice();
  await saveNote('after the backup');
  await sync.synchronize();
  const restoredServer = createFakeRecords();
  postSync.mockImplementation(async (request) => ({
    ...restoredServer.handleSync(request),
    syncEpoch: 'restored',
  }));

  await sync.synchronize();

  expect(restoredServer.list('sessionNotes')).toMatchObject([{ text: 'after the backup' }]);
});

test('text with quotes, emoji and SQL is stored unchanged', async () => {
  const { records, saveNote } = await setUpDevice();

  await saveNote(`💪 "6,5" \\ '); DROP TABLE records; --\n`);

  expect(await records.get('sessionNotes', 'session')).toMatchObject({
    text: `💪 "6,5" \\ '); DROP TABLE records; --\n`,
  });
});
