import { buildProfile } from '../../test/builders';
import {
  changeFormUnits,
  createProfileFormSchema,
  parseProfileForm,
  toProfileFormValues,
} from './profileForm';

const PROFILE = buildProfile({ weightKg: 70 });
const VALUES = toProfileFormValues(PROFILE);

test('changing the units leaves the stored weight exact', () => {
  const values = changeFormUnits(VALUES, 'imperial', PROFILE);

  expect(parseProfileForm(values, PROFILE).weightKg).toBe(70);
});

test('changing the units keeps malformed text', () => {
  expect(changeFormUnits({ ...VALUES, weight: 'abc' }, 'imperial', PROFILE).weight).toBe('abc');
});

test('an empty weight is not given', () => {
  expect(parseProfileForm({ ...VALUES, weight: '' }, PROFILE).weightKg).toBeNull();
});

test('a hidden, malformed weight neither blocks saving nor replaces the stored one', () => {
  const values = { ...VALUES, weight: 'abc', hideBodyMetrics: true };

  expect(createProfileFormSchema(PROFILE).isValidSync(values)).toBe(true);
  expect(parseProfileForm(values, PROFILE).weightKg).toBe(70);
});
