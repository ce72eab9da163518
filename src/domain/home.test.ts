import { buildEnrollment, buildProfile, buildStage, buildWorkoutLog } from '../../test/builders';
import { CATALOGUE } from '../../test/programFixtures';
import { indexCatalogue } from './catalogue';
import { countMinutesThisWeek, describeStageWeek, getGreeting, selectHomePrograms } from './home';
import type { Stage } from './models';
import { summarizeProgram } from './programSummary';

const NOW = new Date(2027, 9, 1, 12);
const PREGNANT = buildStage({ stage: 'pregnant', dueDate: '2028-02-18' });

function selectPrograms(stage: Stage, activeProgramIds: string[]) {
  const context = {
    catalogue: indexCatalogue(CATALOGUE),
    stage,
    profile: buildProfile(),
    now: NOW,
  };
  const summaries = CATALOGUE.programs.map((program) => {
    const enrollment = activeProgramIds.includes(program.id) ? buildEnrollment() : undefined;
    return [program.id, summarizeProgram(program, context, enrollment, [])] as const;
  });
  return selectHomePrograms(new Map(summaries), context);
}

test.each([
  [3, 'Léa', 'Hello, Léa'],
  [9, 'Léa', 'Good morning, Léa'],
  [12, 'Member', 'Good afternoon'],
  [18, undefined, 'Good evening'],
])('at hour %d greets %s with "%s"', (hour, displayName, expected) => {
  expect(getGreeting(displayName, new Date(2027, 0, 1, hour))).toBe(expected);
});

test('counts only the minutes of the current week', () => {
  const logs = [new Date(2027, 8, 26, 23, 30), new Date(2027, 8, 27)].map((date) =>
    buildWorkoutLog({ startedAt: date.toISOString(), activeSec: 600 }),
  );

  expect(countMinutesThisWeek(logs, NOW, 1)).toBe(10);
});

test('describes the pregnancy week', () => {
  expect(describeStageWeek(PREGNANT, NOW)).toEqual({
    title: 'Week 20 of 40',
    detail: 'Second trimester · Due 18 February 2028',
    progress: 0.5,
  });
});

test('shows no postpartum week after the first year', () => {
  const stage = buildStage({ stage: 'postpartum', birthDate: '2026-01-01' });

  expect(describeStageWeek(stage, NOW)).toBeNull();
});

test('a program started before the pregnancy does not lead Home', () => {
  expect(selectPrograms(PREGNANT, ['steps']).current).toBeUndefined();
});

test('a dated program of another stage is not active', () => {
  expect(selectPrograms(buildStage(), ['pregnancy'])).toMatchObject({
    current: undefined,
    otherActive: [],
  });
});

test('an active program is not recommended again', () => {
  const { recommended } = selectPrograms(buildStage(), ['steps']);

  expect(recommended.map(({ program }) => program.id)).toEqual(['daily']);
});
