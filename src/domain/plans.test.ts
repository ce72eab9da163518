/** @jest-environment ./test/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import {
  buildPlannedSession,
  buildProgram,
  buildSession,
  buildWorkoutLog,
} from '../../test/builders';
import { buildPlan, toIso } from '../../test/planFixtures';
import { describeInTimeZones, setTimeZone } from '../../test/timeZones';
import { indexCatalogue } from './catalogue';
import type { PlannedSession } from './models';
import {
  getNextPlanEntry,
  groupEntriesByDate,
  listPendingProgramPlans,
  listPlanEntries,
  listPregnancyPlans,
} from './plans';

const HOUR_MS = 3_600_000;

const catalogue = indexCatalogue({
  sessions: [
    buildSession({ id: 'session' }),
    buildSession({ id: 'withdrawn', published: false }),
    buildSession({ id: 'prenatal', level: 'pregnancy' }),
    buildSession({ id: 'postnatal', level: 'postpartum' }),
  ],
  programs: [buildProgram({ id: 'nine-months', schedule: 'pregnancy' })],
});

const listEntries = (plans: PlannedSession[], localNow: string) =>
  listPlanEntries(plans, [], catalogue, new Date(localNow));

function getStatus(plan: PlannedSession, localNow: string, localLogTime?: string) {
  const logs = localLogTime ? [buildWorkoutLog({ startedAt: toIso(localLogTime) })] : [];
  return listPlanEntries([plan], logs, catalogue, new Date(localNow))[0]?.status;
}

describeInTimeZones(() => {
  test.each([
    ['2027-01-14T07:00', 'planned'],
    ['2027-01-15T07:59', 'planned'],
    ['2027-01-15T08:00', 'missed'],
  ])('a plan for 14 January 08:00 without a log is, at %s, %s', (now, expectedStatus) => {
    expect(getStatus(buildPlan('2027-01-14T08:00'), now)).toBe(expectedStatus);
  });

  test.each([
    ['2027-01-13T23:59', 'missed'],
    ['2027-01-14T00:00', 'done'],
    ['2027-01-15T08:00', 'done'],
    ['2027-01-15T08:01', 'missed'],
  ])('a log at %s makes a plan for 14 January 08:00 %s', (logTime, expectedStatus) => {
    expect(getStatus(buildPlan('2027-01-14T08:00'), '2027-02-01T00:00', logTime)).toBe(
      expectedStatus,
    );
  });

  test('a plan is missed after 24 elapsed hours on every day of the year', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 365 * 24 }), (hourOffset) => {
        const atMs = Date.UTC(2027, 0, 1) + hourOffset * HOUR_MS;
        const plans = [buildPlannedSession({ at: new Date(atMs).toISOString() })];
        const statuses = [24 * HOUR_MS - 1, 24 * HOUR_MS].map(
          (elapsedMs) =>
            listPlanEntries(plans, [], catalogue, new Date(atMs + elapsedMs))[0]?.status,
        );
        expect(statuses).toEqual(['planned', 'missed']);
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  test('plans are grouped by their local day', () => {
    const plans = [
      buildPlan('2027-01-11T00:15', { id: 'monday' }),
      buildPlan('2027-01-10T23:30', { id: 'sunday' }),
    ];
    const groups = groupEntriesByDate(listEntries(plans, '2027-01-09T12:00'), ['2027-01-10']);
    expect([...groups]).toMatchObject([['2027-01-10', [{ plan: { id: 'sunday' } }]]]);
  });

  test("the next plan is today's, even after its time, and never yesterday's", () => {
    const plans = [
      buildPlan('2027-01-15T08:00'),
      buildPlan('2027-01-14T08:00', { id: 'today' }),
      buildPlan('2027-01-13T20:00'),
    ];
    const now = '2027-01-14T10:00';
    expect(getNextPlanEntry(listEntries(plans, now), new Date(now))?.plan.id).toBe('today');
  });
});

test('a log in the last hour of a 25-hour day counts for a plan at its start', () => {
  setTimeZone('Europe/Paris');
  expect(getStatus(buildPlan('2027-10-31T00:15'), '2027-11-05T00:00', '2027-10-31T23:45')).toBe(
    'done',
  );
});

test('a plan marked as done is never missed', () => {
  const plan = buildPlan('2027-01-14T08:00', { status: 'done' });
  expect(getStatus(plan, '2027-03-01T00:00')).toBe('done');
});

test('a log of another session does not complete a plan', () => {
  const plan = buildPlan('2027-01-14T08:00', { sessionId: 'prenatal' });
  expect(getStatus(plan, '2027-01-14T09:00', '2027-01-14T08:00')).toBe('planned');
});

test('done plans and withdrawn sessions are never next', () => {
  const plans = [
    buildPlan('2027-01-15T08:00', { status: 'done' }),
    buildPlan('2027-01-16T08:00', { sessionId: 'withdrawn' }),
  ];
  const now = '2027-01-14T10:00';
  expect(getNextPlanEntry(listEntries(plans, now), new Date(now))).toBeNull();
});

test("a program's pending plans leave out its history and other plans", () => {
  const plans = [
    buildPlan('2027-01-15T08:00', { id: 'pending', programId: 'program' }),
    buildPlan('2027-01-10T08:00', { programId: 'program' }),
    buildPlan('2027-01-14T08:00', { programId: 'program', status: 'done' }),
    buildPlan('2027-01-16T08:00'),
  ];
  expect(listPendingProgramPlans(listEntries(plans, '2027-01-14T10:00'), 'program')).toMatchObject([
    { id: 'pending' },
  ]);
});

test('a loss removes pregnancy plans and those made for after the birth, and keeps the rest', () => {
  const plans = [
    buildPlan('2027-01-10T08:00', { id: 'past-prenatal', sessionId: 'prenatal' }),
    buildPlan('2027-01-15T08:00', { id: 'from-program', programId: 'nine-months' }),
    buildPlan('2027-08-01T08:00', { id: 'after-birth', sessionId: 'postnatal' }),
    buildPlan('2025-08-01T08:00', { id: 'earlier-child', sessionId: 'postnatal' }),
    buildPlan('2027-01-16T08:00', { id: 'general' }),
  ];
  const removedPlans = listPregnancyPlans(plans, catalogue, new Date('2027-01-14T10:00'));
  expect(removedPlans.map(({ id }) => id)).toEqual([
    'past-prenatal',
    'from-program',
    'after-birth',
  ]);
});
