import { addCalendarDays, toCalendarDate } from '../src/domain/calendarDates';
import { buildEnrollment, buildProgram, buildSession, buildWorkoutLog } from './builders';

export const getDateFromToday = (dayOffset: number) =>
  addCalendarDays(toCalendarDate(new Date()), dayOffset);

/** An instant in the past, whatever the test machine's clock says. */
export const getInstantHoursAgo = (hourCount: number) =>
  new Date(Date.now() - hourCount * 3_600_000).toISOString();

export const WEEK_20 = { stage: 'pregnant', dueDate: getDateFromToday(140) } as const;

export const SESSIONS = {
  week19: buildSession({ id: 'week19', title: 'Steady legs', level: 'pregnancy' }),
  week20: buildSession({ id: 'week20', title: 'Hips and back', level: 'pregnancy' }),
  week21: buildSession({ id: 'week21', title: 'Calm before sleep', level: 'pregnancy' }),
  recovery: buildSession({
    id: 'recovery',
    title: 'First breaths',
    level: 'postpartum',
    isRecovery: true,
  }),
  postpartum: buildSession({ id: 'postpartum', title: 'Little bridges', level: 'postpartum' }),
  first: buildSession({ id: 'first', title: 'First five minutes', durationSec: 300 }),
  second: buildSession({ id: 'second', title: 'Back for more' }),
  fathers: buildSession({ id: 'fathers', title: 'Lift and carry', audience: 'fathers' }),
};

export const PROGRAMS = [
  buildProgram({
    id: 'pregnancy',
    title: 'Nine Months',
    kind: 'weeks',
    weeks: 40,
    level: 'pregnancy',
    schedule: 'pregnancy',
    weekIndex: { week19: 19, week20: 20, week21: 21 },
  }),
  buildProgram({
    id: 'postpartum',
    title: 'First Year',
    kind: 'weeks',
    weeks: 52,
    level: 'postpartum',
    schedule: 'postpartum',
    weekIndex: { recovery: 1, postpartum: 2 },
  }),
  buildProgram({ id: 'steps', title: 'First Steps', sessionIds: ['first', 'second'] }),
  buildProgram({ id: 'daily', title: 'Daily Pilates', sessionIds: ['second'] }),
  buildProgram({ id: 'dad', title: 'Strong Dad', audience: 'fathers', sessionIds: ['fathers'] }),
];

export const CATALOGUE = { sessions: Object.values(SESSIONS), programs: PROGRAMS };

/** An active enrollment in `programId`, with a completed log for each of `completedSessionIds`. */
export function buildProgramRecords(programId: string, completedSessionIds: string[] = []) {
  const startedAt = getInstantHoursAgo(48);
  return {
    enrollments: [buildEnrollment({ id: programId, startedAt, updatedAt: startedAt })],
    workoutLogs: completedSessionIds.map((sessionId) =>
      buildWorkoutLog({ sessionId, startedAt: getInstantHoursAgo(24) }),
    ),
  };
}
