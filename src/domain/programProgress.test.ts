import { assert, integer, property } from 'fast-check';

import {
  buildEnrollment,
  buildProgram,
  buildSession,
  buildStage,
  buildWorkoutLog,
} from '../../test/builders';
import { indexCatalogue } from './catalogue';
import type { Program, Stage } from './models';
import {
  getNextStep,
  getProgramProgress,
  groupSessionsByWeek,
  listProgramSessions,
} from './programProgress';

const buildSessions = (ids: string[]) => ids.map((id) => buildSession({ id }));
const buildLogs = (ids: string[]) => ids.map((sessionId) => buildWorkoutLog({ sessionId }));

describe('progress', () => {
  const sessions = buildSessions(['a', 'b', 'c']);
  const enrollment = buildEnrollment({ startedAt: '2027-01-01T09:00:00Z' });

  test('counts a completed log wherever it was played from', () => {
    const logs = [buildWorkoutLog({ sessionId: 'a', programId: 'other' })];

    expect(getProgramProgress(sessions, enrollment, logs).percent).toBe(33);
  });

  test.each([
    ['before the enrollment began', { startedAt: '2027-01-01T08:59:59.999Z' }],
    ['that stopped before 90%', { isCompleted: false }],
    ['of another session', { sessionId: 'z' }],
  ])('ignores a log %s', (_, overrides) => {
    const logs = [buildWorkoutLog({ sessionId: 'a', ...overrides })];

    expect(getProgramProgress(sessions, enrollment, logs).completedCount).toBe(0);
  });

  test('counts a repeated session once', () => {
    expect(getProgramProgress(sessions, enrollment, buildLogs(['a', 'a'])).completedCount).toBe(1);
  });

  test('keeps the progress made before leaving, and adds none after', () => {
    const left = { ...enrollment, status: 'left', updatedAt: '2027-01-05T00:00:00Z' } as const;
    const logs = [
      buildWorkoutLog({ sessionId: 'a', startedAt: '2027-01-04T00:00:00Z' }),
      buildWorkoutLog({ sessionId: 'b', startedAt: '2027-01-06T00:00:00Z' }),
    ];

    expect([...getProgramProgress(sessions, left, logs).completedSessionIds]).toEqual(['a']);
  });

  test('a withdrawn session is not needed for completion', () => {
    const program = buildProgram({ sessionIds: ['a', 'withdrawn'] });
    const catalogue = indexCatalogue({
      sessions: [...sessions, buildSession({ id: 'withdrawn', published: false })],
      programs: [program],
    });
    const published = listProgramSessions(program, catalogue);

    expect(getProgramProgress(published, enrollment, buildLogs(['a'])).isComplete).toBe(true);
  });

  test('a program without sessions is not complete', () => {
    expect(getProgramProgress([], enrollment, []).isComplete).toBe(false);
  });

  test('shows 100% only when every session is done', () => {
    const percentProperty = property(
      integer({ min: 2, max: 300 }),
      integer({ min: 0, max: 1 }),
      (sessionCount, remainingCount) => {
        const ids = Array.from({ length: sessionCount }, (_, index) => String(index));
        const logs = buildLogs(ids.slice(remainingCount));

        const { percent } = getProgramProgress(buildSessions(ids), enrollment, logs);

        expect(percent === 100).toBe(remainingCount === 0);
      },
    );
    assert(percentProperty, { seed: 1 });
  });
});

describe('next step', () => {
  const now = new Date(2027, 9, 1, 12);
  const pregnant = buildStage({ stage: 'pregnant', dueDate: '2028-02-18' });
  const postpartum = buildStage({ stage: 'postpartum', birthDate: '2027-09-22' });
  const pregnancyProgram = buildProgram({
    schedule: 'pregnancy',
    weekIndex: { a: 19, b: 20, c: 20, d: 21 },
  });
  const postpartumProgram = buildProgram({
    schedule: 'postpartum',
    weekIndex: { a: 1, b: 2, c: 3 },
  });
  const selfPacedProgram = buildProgram({ weekIndex: { a: 1, b: 2, c: 3 } });

  function findNextStep(program: Program, completedIds: string[], stage: Stage) {
    const weeks = groupSessionsByWeek(program, buildSessions(program.sessionIds));
    return getNextStep(program, weeks, new Set(completedIds), stage, now);
  }

  test('pregnancy takes the first uncompleted session of the current week', () => {
    expect(findNextStep(pregnancyProgram, ['b'], pregnant)?.session.id).toBe('c');
  });

  test('a finished pregnancy week offers a repeat until the next week opens', () => {
    expect(findNextStep(pregnancyProgram, ['b', 'c'], pregnant)).toMatchObject({
      type: 'repeat',
      session: { id: 'b' },
      nextWeekOpensOn: '2027-10-08',
    });
  });

  test('postpartum takes the earliest uncompleted session', () => {
    expect(findNextStep(postpartumProgram, ['b'], postpartum)?.session.id).toBe('a');
  });

  test('postpartum never takes a locked session', () => {
    expect(findNextStep(postpartumProgram, ['a', 'b'], postpartum)).toMatchObject({
      type: 'repeat',
      nextWeekOpensOn: '2027-10-06',
    });
  });

  test('a self-paced program has every week open', () => {
    expect(findNextStep(selfPacedProgram, ['a', 'b'], postpartum)?.session.id).toBe('c');
  });

  test('a finished self-paced program has no next step', () => {
    expect(findNextStep(selfPacedProgram, ['a', 'b', 'c'], buildStage())).toBeNull();
  });
});
