import { assert, property, shuffledSubarray } from 'fast-check';

import { buildSession } from '../../test/builders';
import type { Equipment, Session } from './models';
import {
  buildSearchIndex,
  EMPTY_FILTERS,
  getDurationBand,
  hasActiveFilters,
  searchSessions,
  sortRelevantFirst,
  type SearchFilters,
} from './search';

function findIds(sessions: Session[], query: string, filters: Partial<SearchFilters> = {}) {
  return searchSessions(buildSearchIndex(sessions), query, { ...EMPTY_FILTERS, ...filters }).map(
    (session) => session.id,
  );
}

describe('text', () => {
  const sessions = [
    buildSession({ id: 'core', title: 'Core pilates', coachName: 'Inès Roy' }),
    buildSession({
      id: 'wake',
      title: 'Wake-up flow',
      activity: 'yoga',
      description: 'Opens the hips.',
    }),
    buildSession({ id: 'party', title: 'Kitchen party', activity: 'kids_dance' }),
  ];

  it.each([
    [' PILATÈS  core', ['core']],
    ['ines', ['core']],
    ['yoga', ['wake']],
    ["kids' dance", ['party']],
    ['hips', ['wake']],
    ['wake up', ['wake']],
    ['wakeup', ['wake']],
    ['yoga, hips', ['wake']],
    ['core yoga', []],
    ['(', []],
    ['  ', ['core', 'wake', 'party']],
  ])('%j finds %j', (query, expectedIds) => {
    expect(findIds(sessions, query)).toEqual(expectedIds);
  });

  it('gives the same result for any order and case of the words', () => {
    const words = shuffledSubarray(['core', 'PILATES', 'Inès', 'roy'], { minLength: 1 });
    assert(
      property(words, (query) => {
        expect(findIds(sessions, query.join('  '))).toEqual(['core']);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [300, 'short'],
  [629, 'short'],
  [630, 'medium'],
  [1229, 'medium'],
  [1230, 'long'],
  [2400, 'long'],
])('puts %i s in the %s duration band', (durationSec, expectedBand) => {
  expect(getDurationBand(durationSec)).toBe(expectedBand);
});

describe('equipment', () => {
  const lists: Equipment[][] = [
    ['none'],
    ['mat'],
    ['dumbbells'],
    ['mat', 'dumbbells'],
    ['mat', 'band'],
  ];
  const sessions = lists.map((equipment) => buildSession({ id: equipment.join('+'), equipment }));

  it.each<[Equipment[], string[]]>([
    [['none'], ['none']],
    [['mat'], ['mat']],
    [
      ['mat', 'dumbbells'],
      ['mat', 'dumbbells', 'mat+dumbbells'],
    ],
    [
      ['none', 'mat'],
      ['none', 'mat'],
    ],
  ])('%j matches %j', (equipment, expectedIds) => {
    expect(findIds(sessions, '', { equipment })).toEqual(expectedIds);
  });
});

describe('filter groups', () => {
  const sessions = [
    buildSession({ id: 'pilates', activity: 'pilates', level: 'beginner' }),
    buildSession({ id: 'yoga', activity: 'yoga', level: 'advanced' }),
    buildSession({ id: 'cardio', activity: 'cardio', level: 'advanced', isLowImpact: false }),
  ];

  it('treats values within a group as alternatives', () => {
    expect(findIds(sessions, '', { activities: ['pilates', 'yoga'] })).toEqual(['pilates', 'yoga']);
  });

  it('combines groups', () => {
    expect(
      findIds(sessions, '', { activities: ['pilates', 'yoga'], levels: ['advanced'] }),
    ).toEqual(['yoga']);
  });

  it('keeps low-impact sessions with Quiet', () => {
    expect(findIds(sessions, '', { isQuiet: true })).toEqual(['pilates', 'yoga']);
  });

  it.each<[Partial<SearchFilters>, boolean]>([
    [{}, false],
    [{ isQuiet: true }, true],
    [{ levels: ['beginner'] }, true],
  ])('reports %j as active: %j', (filters, expected) => {
    expect(hasActiveFilters({ ...EMPTY_FILTERS, ...filters })).toBe(expected);
  });
});

describe('ordering', () => {
  it('lists title matches before description matches', () => {
    const sessions = [
      buildSession({ id: 'description', title: 'Morning flow', description: 'Opens the hips.' }),
      buildSession({ id: 'title', title: 'Happy hips' }),
    ];
    expect(findIds(sessions, 'hips')).toEqual(['title', 'description']);
  });

  it.each([
    ['general', 'mothers', ['mothers', 'fathers', 'pregnancy', 'postpartum']],
    ['general', 'fathers', ['fathers', 'mothers', 'pregnancy', 'postpartum']],
    ['postpartum', 'mothers', ['postpartum', 'mothers', 'fathers', 'pregnancy']],
  ] as const)('orders sessions for the %s stage and %s', (stageName, audience, expectedIds) => {
    const sessions = [
      buildSession({ id: 'pregnancy', level: 'pregnancy' }),
      buildSession({ id: 'postpartum', level: 'postpartum' }),
      buildSession({ id: 'fathers', audience: 'fathers' }),
      buildSession({ id: 'mothers' }),
    ];
    expect(sortRelevantFirst(sessions, stageName, audience).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
