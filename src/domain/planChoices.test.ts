import {
  buildEnrollment,
  buildPlannedSession,
  buildProfile,
  buildProgram,
  buildSession,
  buildStage,
  buildWorkoutLog,
} from '../../test/builders';
import { indexCatalogue } from './catalogue';
import { listPlanChoices, type PlanChoiceContext } from './planChoices';
import { listPlanEntries } from './plans';

const now = new Date(2027, 0, 13, 10);
const catalogue = indexCatalogue({
  sessions: [
    ...['one', 'two', 'three'].map((id) => buildSession({ id })),
    ...['week-19', 'week-20'].map((id) => buildSession({ id, level: 'pregnancy' })),
  ],
  programs: [
    buildProgram({ id: 'program', title: 'First Steps', sessionIds: ['one', 'two', 'three'] }),
    buildProgram({
      id: 'pregnancy',
      title: 'Nine Months',
      schedule: 'pregnancy',
      weekIndex: { 'week-19': 19, 'week-20': 20 },
    }),
  ],
});

const buildFavourite = (id: string, createdAt = '2027-01-01T09:00:00.000Z') => ({
  id,
  createdAt,
  updatedAt: createdAt,
  deletedAt: null,
});

function listSectionIds(title: string, overrides: Partial<PlanChoiceContext>) {
  const emptyRecords = { enrollments: [], favourites: [], logs: [], entries: [] };
  const context = { catalogue, now, stage: buildStage(), profile: buildProfile(), ...emptyRecords };
  const sections = listPlanChoices({ ...context, ...overrides });
  return sections.find((section) => section.title === title)?.data.map(({ id }) => id);
}

test('a program offers the sessions that are neither completed nor planned', () => {
  const logs = [buildWorkoutLog({ sessionId: 'one' })];
  const entries = listPlanEntries([buildPlannedSession({ sessionId: 'two' })], [], catalogue, now);
  const enrollments = [buildEnrollment()];
  expect(listSectionIds('Next in First Steps', { enrollments, logs, entries })).toEqual(['three']);
});

test('a program that she left offers nothing', () => {
  const enrollments = [buildEnrollment({ status: 'left' })];
  expect(listSectionIds('Next in First Steps', { enrollments })).toBeUndefined();
});

test('a pregnancy program starts at the current week', () => {
  const stage = buildStage({ stage: 'pregnant', dueDate: '2027-06-02' });
  const enrollments = [buildEnrollment({ id: 'pregnancy' })];
  expect(listSectionIds('Next in Nine Months', { enrollments, stage })).toEqual(['week-20']);
});

test('favourites are listed newest first', () => {
  const favourites = [buildFavourite('one'), buildFavourite('two', '2027-01-05T09:00:00.000Z')];
  expect(listSectionIds('Your favourites', { favourites })).toEqual(['two', 'one']);
});

test('after a loss, pregnancy favourites are left out', () => {
  const stage = buildStage({ pregnancyEndedDate: '2027-01-10' });
  const favourites = [buildFavourite('week-20')];
  expect(listSectionIds('Your favourites', { favourites, stage })).toBeUndefined();
});

test('a program started before a pregnancy offers nothing during it', () => {
  const stage = buildStage({ stage: 'pregnant', dueDate: '2027-06-02' });
  const enrollments = [buildEnrollment()];
  expect(listSectionIds('Next in First Steps', { enrollments, stage })).toBeUndefined();
});
