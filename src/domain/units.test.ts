import { assert, integer, property } from 'fast-check';

import {
  BODY_LENGTH_RANGE,
  BODY_WEIGHT_RANGE,
  createQuantitySchema,
  formatQuantity,
  formatQuantityInput,
  LENGTH_UNITS,
  parseQuantity,
  WEIGHT_UNITS,
} from './units';

const pounds = WEIGHT_UNITS.imperial;
const poundSchema = createQuantitySchema(pounds, BODY_WEIGHT_RANGE);
const centimetreSchema = createQuantitySchema(LENGTH_UNITS.metric, BODY_LENGTH_RANGE);

test('stores pounds as kilograms', () => {
  expect(parseQuantity('151 lb', pounds)).toBeCloseTo(68.492, 3);
});

test('shows stored kilograms in pounds', () => {
  expect(formatQuantity(68.49244787, pounds)).toBe('151 lb');
});

test('a typed value is shown unchanged after it is stored', () => {
  const roundTrip = property(integer({ min: 4500, max: 66000 }), (hundredths) => {
    const text = String(hundredths / 100);
    expect(formatQuantityInput(parseQuantity(text, pounds), pounds)).toBe(text);
  });
  assert(roundTrip, { seed: 1 });
});

test('an untouched field keeps the stored value exactly', () => {
  expect(parseQuantity('154.32', pounds, 70)).toBe(70);
});

test('names the limits in the user’s units', () => {
  expect(() => poundSchema.validateSync('700')).toThrow('Enter a value between 44.1 and 661.3 lb.');
});

test.each(['44.1', '661.3', ''])('accepts "%s" pounds', (text) => {
  expect(poundSchema.isValidSync(text)).toBe(true);
});

test('rejects a waist of 500 cm', () => {
  expect(() => centimetreSchema.validateSync('500')).toThrow('between 20 and 250 cm');
});

test('asks for a number when the text is malformed', () => {
  expect(() => centimetreSchema.validateSync('7,2,5')).toThrow('Enter a number in cm');
});
