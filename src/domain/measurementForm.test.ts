import * as fc from 'fast-check';
import { ValidationError } from 'yup';

import { buildMeasurement } from '../../test/builders';
import {
  createMeasurementSchema,
  getMeasurementFormValues,
  parseMeasurementFormValues,
  type MeasurementFormValues,
} from './measurementForm';
import type { MeasurementPreferences } from './measurements';
import type { Measurement, Units } from './models';

const TODAY = '2027-01-10';
const EMPTY_VALUES = getMeasurementFormValues('metric', TODAY);

function listErrors(
  values: Partial<MeasurementFormValues>,
  preferences: Partial<MeasurementPreferences> = {},
  stored?: Measurement,
) {
  const allPreferences = { units: 'metric', hideBodyMetrics: false, ...preferences } as const;
  const schema = createMeasurementSchema(allPreferences, TODAY, stored);
  try {
    schema.validateSync({ ...EMPTY_VALUES, ...values }, { abortEarly: false });
    return [];
  } catch (error) {
    if (error instanceof ValidationError) return error.errors;
    throw error;
  }
}

function saveAgain(stored: Measurement, units: Units): Measurement {
  const values = getMeasurementFormValues(units, TODAY, stored);
  return { ...stored, ...parseMeasurementFormValues(values, units, stored) };
}

test.each(['72,5', '72.5', ' 72.5 cm'])('"%s" means 72.5', (waistCm) => {
  expect(listErrors({ waistCm })).toEqual([]);
  expect(parseMeasurementFormValues({ ...EMPTY_VALUES, waistCm }, 'metric').waistCm).toBe(72.5);
});

test.each(['7,2,5', 'abc'])('"%s" is not a number', (waistCm) => {
  expect(listErrors({ waistCm })).toEqual(['Enter a number in cm, such as 72.5.']);
});

test('an empty field is stored as null', () => {
  expect(parseMeasurementFormValues({ ...EMPTY_VALUES, hipsCm: ' ' }, 'metric').hipsCm).toBeNull();
});

test.each([{ weightKg: '20' }, { weightKg: '300' }, { armCm: '20' }, { armCm: '250' }])(
  'the limit %j is accepted',
  (values) => expect(listErrors(values)).toEqual([]),
);

test.each([
  [{ waistCm: '500' }, 'metric', 'Enter a value between 20 and 250 cm.'],
  [{ weightKg: '19.9' }, 'metric', 'Enter a value between 20 and 300 kg.'],
  [{ weightKg: '700' }, 'imperial', 'Enter a value between 44.1 and 661.3 lb.'],
  [{ armCm: '7' }, 'imperial', 'Enter a value between 7.9 and 98.4 in.'],
] as const)('%j is out of range in %s units', (values, units, expected) => {
  expect(listErrors(values, { units })).toEqual([expected]);
});

test('at least one measurement is required', () => {
  expect(listErrors({ waistCm: ' ' })).toEqual(['Enter at least one measurement.']);
});

test('a hidden weight does not count as that measurement', () => {
  expect(listErrors({ weightKg: '66' }, { hideBodyMetrics: true })).toEqual([
    'Enter at least one measurement.',
  ]);
});

test('a future date is refused', () => {
  expect(listErrors({ date: '2027-01-11', waistCm: '72' })).toEqual([
    'Choose today or an earlier date.',
  ]);
});

test('a date stored in a later time zone does not block an edit', () => {
  const stored = buildMeasurement({ date: '2027-01-11', waistCm: 73 });
  expect(listErrors({ date: '2027-01-11', waistCm: '72' }, {}, stored)).toEqual([]);
});

test('151 lb is stored in kilograms and shows as 151 lb after more saves', () => {
  const entry = parseMeasurementFormValues({ ...EMPTY_VALUES, weightKg: '151' }, 'imperial');
  const stored = saveAgain(saveAgain(buildMeasurement(entry), 'imperial'), 'imperial');
  expect(stored.weightKg).toBeCloseTo(68.492, 3);
  expect(getMeasurementFormValues('imperial', TODAY, stored).weightKg).toBe('151');
});

test('saving an untouched form never changes a value, in either units', () => {
  const value = fc.option(fc.double({ min: 20, max: 250, noNaN: true }));
  const units = fc.constantFrom<Units>('metric', 'imperial');
  fc.assert(
    fc.property(value, value, fc.array(units), (weightKg, waistCm, unitsOfEachSave) => {
      const stored = buildMeasurement({ weightKg, waistCm });
      expect(unitsOfEachSave.reduce(saveAgain, stored)).toEqual(stored);
    }),
    { seed: 7 },
  );
});
