import { array, assert, boolean, constantFrom, integer, property, record } from 'fast-check';

import {
  buildProfile,
  buildProgram,
  buildSession,
  buildStage,
  buildWorkoutLog,
} from '../../test/builders';
import { indexCatalogue } from './catalogue';
import type { Profile, Program, Session, Stage, WorkoutLog } from './models';
import { recommendPrograms, sortPrograms, suggestSessions } from './recommendations';
import { getSafetyPeriod, needsSafetyNotice } from './safety';

const NOW = new Date(2027, 9, 1, 12);
const PREGNANT = buildStage({ stage: 'pregnant', dueDate: '2028-02-18' });
const RECOVERING = buildStage({ stage: 'postpartum', birthDate: '2027-08-10' });
const AFTER_CHECK = { ...RECOVERING, medicalClearanceDate: '2027-09-25' };
const AFTER_LOSS = buildStage({ pregnancyEndedDate: '2027-09-20' });

interface ContextOptions {
  sessions?: Session[];
  programs?: Program[];
  stage?: Stage;
  profile?: Partial<Profile>;
}

function buildContext({
  sessions = [],
  programs = [],
  stage = buildStage(),
  profile,
}: ContextOptions) {
  const catalogue = indexCatalogue({ sessions, programs });
  return { catalogue, stage, profile: buildProfile(profile), now: NOW };
}

const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

describe('session suggestions', () => {
  const sessions = [
    buildSession({ id: 'pregnancy', level: 'pregnancy' }),
    buildSession({ id: 'pregnancy-locked', level: 'pregnancy' }),
    buildSession({ id: 'recovery', level: 'postpartum', isRecovery: true }),
    buildSession({ id: 'postpartum', level: 'postpartum' }),
    buildSession({ id: 'postpartum-jumps', level: 'postpartum', isLowImpact: false }),
    buildSession({ id: 'gentle', activity: 'yoga' }),
    buildSession({
      id: 'mentions-baby',
      activity: 'yoga',
      description: 'Quiet enough while the baby sleeps.',
    }),
    buildSession({ id: 'weight-loss', activity: 'yoga' }),
    buildSession({ id: 'cardio', activity: 'cardio', isLowImpact: false }),
    buildSession({ id: 'advanced', level: 'advanced' }),
    buildSession({ id: 'fathers', audience: 'fathers' }),
    buildSession({ id: 'children', audience: 'children' }),
  ];
  const programs = [
    buildProgram({ schedule: 'pregnancy', weekIndex: { 'pregnancy-locked': 21 } }),
    buildProgram({ isWeightLoss: true, sessionIds: ['weight-loss'] }),
  ];
  const suggestIds = (overrides: ContextOptions, logs: WorkoutLog[] = []) =>
    getIds(suggestSessions(buildContext({ sessions, programs, ...overrides }), logs, 10));

  test.each([
    ['during pregnancy', PREGNANT, ['pregnancy']],
    ['before the postnatal check', RECOVERING, ['recovery']],
    ['after the postnatal check', AFTER_CHECK, ['postpartum', 'recovery']],
    ['after a loss', AFTER_LOSS, ['gentle']],
    ['for a general beginner', buildStage(), ['cardio', 'gentle', 'mentions-baby', 'weight-loss']],
  ])('suit the stage %s', (_, stage, expected) => {
    expect(suggestIds({ stage }).sort()).toEqual(expected);
  });

  test('show each thumbnail once before repeating one', () => {
    const sessions = ['squat', 'squat', 'squat', 'squat', 'lunge', 'plank'].map((thumbUrl, index) =>
      buildSession({ id: `session-${index}`, thumbUrl }),
    );

    const suggestions = suggestSessions(buildContext({ sessions }), [], 10);

    const firstUrls = suggestions.slice(0, 3).map(({ thumbUrl }) => thumbUrl);
    expect(firstUrls.sort()).toEqual(['lunge', 'plank', 'squat']);
  });

  test('lead with the user’s level', () => {
    expect(suggestIds({ profile: { level: 'advanced' } })[0]).toBe('advanced');
  });

  test('lead with fathers’ sessions for a father', () => {
    expect(suggestIds({ profile: { preferredAudience: 'fathers' } })[0]).toBe('fathers');
  });

  test('leave out a session done yesterday', () => {
    const logs = [buildWorkoutLog({ sessionId: 'recovery', startedAt: '2027-09-30T09:00:00Z' })];

    expect(suggestIds({ stage: AFTER_CHECK }, logs)).toEqual(['postpartum']);
  });

  test('repeat a recent session when nothing else fits', () => {
    const logs = [buildWorkoutLog({ sessionId: 'recovery', startedAt: '2027-09-30T09:00:00Z' })];

    expect(suggestIds({ stage: RECOVERING }, logs)).toEqual(['recovery']);
  });

  test('fit the time limit, fullest use first', () => {
    const timedSessions = [300, 629, 630].map((durationSec) =>
      buildSession({ id: String(durationSec), durationSec }),
    );

    expect(suggestIds({ sessions: timedSessions })).toEqual(['629', '300']);
  });

  test('put sessions made for a much earlier week last', () => {
    const overrides = {
      stage: PREGNANT,
      sessions: [
        buildSession({ id: 'week8', level: 'pregnancy', durationSec: 600 }),
        buildSession({ id: 'week19', level: 'pregnancy', durationSec: 300 }),
      ],
      programs: [buildProgram({ schedule: 'pregnancy', weekIndex: { week8: 8, week19: 19 } })],
    };

    expect(suggestIds(overrides)).toEqual(['week19', 'week8']);
  });

  test('never need a safety notice', () => {
    const sessionFields = record({
      level: constantFrom('pregnancy', 'postpartum', 'beginner', 'advanced'),
      durationSec: integer({ min: 300, max: 2400 }),
      isLowImpact: boolean(),
      isRecovery: boolean(),
    });
    const stages = constantFrom(PREGNANT, RECOVERING, AFTER_CHECK);
    const safetyProperty = property(array(sessionFields), stages, (fields, stage) => {
      const context = buildContext({ sessions: fields.map(buildSession), stage });
      const period = getSafetyPeriod(stage, NOW);

      const suggestions = suggestSessions(context, [], 40);

      expect(suggestions.filter((session) => needsSafetyNotice(session, period))).toEqual([]);
    });
    assert(safetyProperty, { seed: 1 });
  });
});

describe('program recommendations', () => {
  const sessions = [
    buildSession({ id: 'gentle', activity: 'yoga' }),
    buildSession({ id: 'jumps', isLowImpact: false }),
  ];
  const programFields: Partial<Program>[] = [
    { id: 'pregnancy', schedule: 'pregnancy', level: 'pregnancy' },
    { id: 'postpartum', schedule: 'postpartum', level: 'postpartum' },
    { id: 'weight-loss', isWeightLoss: true },
    { id: 'running', sessionIds: ['jumps'] },
    { id: 'gentle' },
    { id: 'advanced', level: 'advanced' },
    { id: 'fathers', audience: 'fathers', level: 'intermediate' },
  ];
  const programs = programFields.map((overrides) =>
    buildProgram({ sessionIds: ['gentle'], ...overrides }),
  );

  test.each([
    ['during pregnancy', PREGNANT, ['pregnancy']],
    ['after a birth', RECOVERING, ['postpartum']],
    ['after a loss', AFTER_LOSS, ['gentle']],
    ['for a general beginner', buildStage(), ['weight-loss', 'running', 'gentle']],
  ])('suit the stage %s', (_, stage, expected) => {
    expect(getIds(recommendPrograms(buildContext({ sessions, programs, stage })))).toEqual(
      expected,
    );
  });

  test('leave out weight loss with "Hide weight and calories"', () => {
    const context = buildContext({ sessions, programs, profile: { hideBodyMetrics: true } });

    expect(getIds(recommendPrograms(context))).toEqual(['running', 'gentle']);
  });

  test('lead with fathers’ programs for a father', () => {
    const context = buildContext({ sessions, programs, profile: { preferredAudience: 'fathers' } });

    expect(recommendPrograms(context)[0]?.id).toBe('fathers');
  });

  test('after a loss the full list ends with pregnancy, postpartum and weight loss', () => {
    const context = buildContext({ sessions, programs, stage: AFTER_LOSS });

    expect(getIds(sortPrograms(context)).slice(-3)).toEqual([
      'pregnancy',
      'postpartum',
      'weight-loss',
    ]);
  });

  test('the full list ends with the dated programs of other stages', () => {
    expect(getIds(sortPrograms(buildContext({ sessions, programs }))).slice(-2)).toEqual([
      'pregnancy',
      'postpartum',
    ]);
  });
});
