import {
  createLogFormSchema,
  EMPTY_LOG_DETAILS,
  getLogFormValues,
  parseLogFormValues,
} from './logForm';

const EMPTY_VALUES = getLogFormValues('metric');

it.each([
  ['6,5', 6.5],
  [' 6.5 kg', 6.5],
  ['0', 0],
  ['', null],
])('parses loads of %j as %j kg', (loads, expectedKg) => {
  expect(parseLogFormValues({ ...EMPTY_VALUES, loads }, 'metric').loadsKg).toBe(expectedKg);
});

it('keeps the stored kilograms when pounds are saved untouched', () => {
  const stored = { ...EMPTY_LOG_DETAILS, loadsKg: 6 };
  expect(parseLogFormValues(getLogFormValues('imperial', stored), 'imperial', stored).loadsKg).toBe(
    6,
  );
});

it('trims the note', () => {
  expect(parseLogFormValues({ ...EMPTY_VALUES, note: ' Slower \n' }, 'metric').note).toBe('Slower');
});

it.each([
  ['note', '💪'.repeat(500), true],
  ['note', '💪'.repeat(501), false],
  ['rework', 'a'.repeat(200), true],
  ['rework', 'a'.repeat(201), false],
  ['loads', '500', true],
  ['loads', '501', false],
  ['loads', '7,2,5', false],
])('validates %s at its limit (case %#)', (field, text, expected) => {
  expect(createLogFormSchema('metric').isValidSync({ ...EMPTY_VALUES, [field]: text })).toBe(
    expected,
  );
});
