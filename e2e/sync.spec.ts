import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import type { RecordVersion } from '../src/domain/records';
import { buildWorkoutLog } from '../test/builders';
import { createMember, getCatalogue } from './support/members';
import {
  createSimulatedPhone,
  type NetworkFault,
  type SimulatedPhone,
} from './support/simulatedPhone';

const SEEDS = [1, 2, 3, 4];
const HISTORIES_PER_SEED = 50;
const HOUR_MS = 3_600_000;
// The same ids serve every history, which also shows that users cannot reach each other's records.
const LOG_IDS = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];

const editArbitrary = fc.record({
  type: fc.constantFrom('workoutLogs' as const, 'sessionNotes' as const),
  recordIndex: fc.nat(1),
  isDeletion: fc.boolean(),
});
const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('edit' as const), edit: editArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('sync' as const),
      fault: fc.constantFrom<NetworkFault>('none', 'none', 'lostRequest', 'lostReply'),
      concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
    }),
  },
  fc.record({ kind: fc.constant('restart' as const) }),
  fc.record({
    kind: fc.constant('skewClock' as const),
    skewMs: fc.constantFrom(0, -1, -HOUR_MS, HOUR_MS, 9_000 * HOUR_MS),
  }),
);
const historyArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    elapsedMs: fc.constantFrom(0, 1, 60_000),
    action: actionArbitrary,
  }),
  { minLength: 8, maxLength: 24 },
);

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const getTimeMs = (version: RecordVersion) => Date.parse(version.updatedAt);

function getContent(version: RecordVersion): string {
  if ('text' in version) return version.text;
  return 'note' in version ? version.note : 'deleted';
}

async function checkHistory(history: History, sessionIds: string[]) {
  const member = await createMember({ hasTrial: false });
  let trueTimeMs = Date.now();
  const createPhone = () => createSimulatedPhone(member, () => trueTimeMs);
  const phones = [await createPhone(), await createPhone()] as const;
  const writtenVersions = new Map<string, RecordVersion[]>();
  let editCount = 0;

  async function applyEdit(phone: SimulatedPhone, { type, recordIndex, isDeletion }: Edit) {
    const sessionId = sessionIds[recordIndex]!;
    const id = type === 'workoutLogs' ? LOG_IDS[recordIndex]! : sessionId;
    const key = `${type}/${id}`;
    const text = `edit ${++editCount}`;
    const records = phone.getRecords();

    if (isDeletion) await records.remove(type, [id]);
    else if (type === 'sessionNotes') await records.save(type, [{ id, text }]);
    else await records.save(type, [buildWorkoutLog({ id, sessionId, note: text })]);

    const version = (await phone.readVersions())[key]!;
    expect(getContent(version)).toBe(isDeletion ? 'deleted' : text);
    writtenVersions.set(key, [...(writtenVersions.get(key) ?? []), version]);
  }

  for (const { phoneIndex, elapsedMs, action } of history) {
    const phone = phones[phoneIndex]!;
    trueTimeMs += elapsedMs;
    if (action.kind === 'edit') await applyEdit(phone, action.edit);
    else if (action.kind === 'restart') await phone.restart();
    else if (action.kind === 'skewClock') phone.setClockSkew(action.skewMs);
    else {
      const edit = action.concurrentEdit;
      await phone.synchronize(action.fault, edit ? () => applyEdit(phone, edit) : undefined);
    }
  }

  const newPhone = await createPhone();
  for (const phone of [...phones, phones[0], newPhone]) await phone.synchronize();

  const serverVersions = await newPhone.readVersions();
  for (const phone of phones) {
    expect(await phone.readVersions()).toEqual(serverVersions);
    expect(await phone.getQueueSummary()).toEqual({ queuedCount: 0, rejections: [] });
  }
  const accountKeys = [`profiles/${member.user.id}`, `stages/${member.user.id}`];
  expect(Object.keys(serverVersions).sort()).toEqual(
    [...accountKeys, ...writtenVersions.keys()].sort(),
  );
  for (const [key, versions] of writtenVersions) {
    const latestTimeMs = Math.max(...versions.map(getTimeMs));
    const latestVersions = versions.filter((version) => getTimeMs(version) === latestTimeMs);
    expect(latestVersions.map(getContent)).toContain(getContent(serverVersions[key]!));
  }
}

for (const seed of SEEDS) {
  test(`two phones converge on the latest edits through random histories, seed ${seed}`, async () => {
    test.slow();
    const sessionIds = (await getCatalogue()).sessions.map(({ id }) => id);

    await fc.assert(
      fc.asyncProperty(historyArbitrary, (history) => checkHistory(history, sessionIds)),
      { seed, numRuns: HISTORIES_PER_SEED },
    );
  });
}
