/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildMeasurement } from '../../test/builders';
import { describeInTimeZones } from '../../test/timeZones';
import { formatLongDate } from './dateFormats';
import {
  describeMeasurement,
  formatChange,
  getWeightToOffer,
  listTrendPoints,
  listVisibleMeasurements,
} from './measurements';
import type { Measurement } from './models';
import { LENGTH_UNITS } from './units';

const METRIC = { units: 'metric', hideBodyMetrics: false } as const;
const HIDDEN_WEIGHT = { ...METRIC, hideBodyMetrics: true };

function listWaistPoints(entries: Partial<Measurement>[]) {
  const measurements = listVisibleMeasurements(entries.map(buildMeasurement), METRIC);
  return listTrendPoints(measurements, 'waistCm', LENGTH_UNITS.metric);
}

describeInTimeZones(() => {
  test('a measurement dated 2027-06-12 shows 12 June', () => {
    const points = listWaistPoints([{ date: '2027-06-12', waistCm: 72 }]);
    expect(points.map(({ date }) => formatLongDate(date))).toEqual(['12 June 2027']);
  });

  test('points are spaced by calendar days, across daylight-saving changes', () => {
    const points = listWaistPoints([
      { date: '2027-04-10', waistCm: 72 },
      { date: '2027-03-01', waistCm: 76 },
      { date: '2027-03-02', waistCm: 75 },
    ]);
    expect(points.map(({ dayOffset }) => dayOffset)).toEqual([0, 1, 40]);
  });
});

test('a trend skips entries without its field', () => {
  expect(listWaistPoints([{ hipsCm: 98 }])).toEqual([]);
});

test('the last edited of two entries on one day gives that day’s point', () => {
  const points = listWaistPoints([
    { waistCm: 74, updatedAt: '2027-01-01T08:00:00.000Z' },
    { waistCm: 73, updatedAt: '2027-01-01T09:00:00.000Z' },
  ]);
  expect(points.map(({ value }) => value)).toEqual([73]);
});

test('an entry is described in the user’s units', () => {
  const measurement = buildMeasurement({ weightKg: 68.49244787, waistCm: 76.2 });
  expect(describeMeasurement(measurement, { ...METRIC, units: 'imperial' })).toBe(
    'Weight 151 lb · Waist 30 in',
  );
});

test('a hidden weight is left out of the description', () => {
  const measurement = buildMeasurement({ weightKg: 66, waistCm: 72 });
  expect(describeMeasurement(measurement, HIDDEN_WEIGHT)).toBe('Waist 72 cm');
});

test('an entry with only a hidden weight is not listed', () => {
  expect(listVisibleMeasurements([buildMeasurement({ weightKg: 66 })], HIDDEN_WEIGHT)).toEqual([]);
});

test.each([
  [76, 72, '−4 cm'],
  [72.1, 72.3, '+0.2 cm'],
  [72.01, 72.04, 'No change'],
])('the change from %d to %d reads "%s"', (from, to, expected) => {
  expect(formatChange(from, to, LENGTH_UNITS.metric)).toBe(expected);
});

describe('the weight offered for calories', () => {
  const saved = { id: 'saved', date: '2027-01-10', weightKg: 66 };

  test('is the weight of the latest entry', () => {
    const others = [
      buildMeasurement({ date: '2027-01-09', weightKg: 68 }),
      buildMeasurement({ date: '2027-01-11', waistCm: 72 }),
    ];
    expect(getWeightToOffer(saved, others, 68)).toBe(66);
  });

  test('is none when a later weight exists', () => {
    const later = buildMeasurement({ date: '2027-01-11', weightKg: 65 });
    expect(getWeightToOffer(saved, [later], null)).toBeNull();
  });

  test('is none when the profile already has it', () => {
    expect(getWeightToOffer(saved, [], 66)).toBeNull();
  });

  test('is none when an edit left the weight unchanged', () => {
    expect(getWeightToOffer(saved, [buildMeasurement(saved)], 70)).toBeNull();
  });

  test('is none when the entry has no weight', () => {
    expect(getWeightToOffer({ ...saved, weightKg: null }, [], 70)).toBeNull();
  });
});
