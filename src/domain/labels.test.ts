import { AUDIENCE_LABELS, formatEquipment, listOptions } from './labels';

test('lists several pieces of equipment', () => {
  expect(formatEquipment(['mat', 'band'])).toBe('Mat, Band');
});

test('shows an empty equipment list as no equipment', () => {
  expect(formatEquipment([])).toBe('No equipment');
});

test('lists options in display order', () => {
  expect(listOptions(AUDIENCE_LABELS)).toEqual([
    { value: 'mothers', label: 'Mothers' },
    { value: 'fathers', label: 'Fathers' },
    { value: 'children', label: 'Children' },
  ]);
});
