import { formatDecimal, parseDecimal } from './decimals';

test.each(['72,5', '72.5', ' 72.5 cm', '72,50CM'])('parses "%s" as 72.5', (text) => {
  expect(parseDecimal(text, ['cm'])).toBe(72.5);
});

test.each(['7,2,5', 'abc', '72 in', '1e3', '7 2', ','])('rejects "%s"', (text) => {
  expect(parseDecimal(text, ['cm'])).toBeNaN();
});

test('blank text means not given', () => {
  expect(parseDecimal('  ')).toBeNull();
});

test.each([
  [72, '72'],
  [72.46, '72.5'],
  [-0.01, '0'],
])('formats %d as %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});
