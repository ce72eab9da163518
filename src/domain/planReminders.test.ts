/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildEntitlement, buildPlannedSession, buildSession } from '../../test/builders';
import { setTimeZone } from '../../test/timeZones';
import type { Entitlement, PlannedSession } from './models';
import { listReminders } from './planReminders';
import type { PlanEntry } from './plans';

const NOW = new Date('2027-01-13T09:00:00.000Z');

function buildEntry(plan: Partial<PlannedSession> = {}, entry: Partial<PlanEntry> = {}): PlanEntry {
  return {
    plan: buildPlannedSession({ reminderMin: 15, ...plan }),
    session: buildSession({ id: 'session' }),
    status: 'planned',
    ...entry,
  };
}

const getReminders = (entries: PlanEntry[], entitlement: Partial<Entitlement> = {}) =>
  listReminders(entries, {
    entitlement: buildEntitlement({ status: 'active', ...entitlement }),
    uses24HourClock: true,
    now: NOW,
  });

test('a reminder names the session and its local time', () => {
  setTimeZone('Europe/Paris');
  expect(getReminders([buildEntry({ id: 'plan', programId: 'program', reminderMin: 60 })])).toEqual(
    [
      {
        id: 'plan',
        at: '2027-01-14T07:00:00.000Z',
        title: 'Core pilates',
        body: 'Your 10 min session is planned for 09:00.',
        target: { sessionId: 'session', programId: 'program' },
      },
    ],
  );
});

test.each([
  ['without a reminder', buildEntry({ reminderMin: 0 })],
  ['that is done', buildEntry({}, { status: 'done' })],
  ['whose reminder time has passed', buildEntry({ at: '2027-01-13T09:10:00.000Z' })],
  ['of a withdrawn session', buildEntry({}, { session: buildSession({ published: false }) })],
])('a plan %s schedules nothing', (_description, entry) => {
  expect(getReminders([entry])).toEqual([]);
});

test.each<[Partial<Entitlement>, number]>([
  [{ status: 'expired' }, 0],
  [{ status: 'trial', accessEndsAt: '2027-01-13T20:00:00.000Z' }, 0],
  [{ status: 'trial', accessEndsAt: '2027-01-20T20:00:00.000Z' }, 1],
  [{ status: 'active', accessEndsAt: '2027-01-13T20:00:00.000Z', isCancelled: true }, 0],
  [{ status: 'active', accessEndsAt: '2027-01-13T20:00:00.000Z' }, 1],
])('with entitlement %j, a plan for 14 January has %i reminders', (entitlement, expectedCount) => {
  expect(getReminders([buildEntry()], entitlement)).toHaveLength(expectedCount);
});

test('only the 60 nearest reminders are kept', () => {
  const entries = Array.from({ length: 100 }, (_, index) =>
    buildEntry({ id: `day-${100 - index}`, at: new Date(2027, 1, 100 - index).toISOString() }),
  );
  const ids = getReminders(entries).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, 'day-1', 'day-60']);
});
