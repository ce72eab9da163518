import { createTextSchema, formatCount, normalizeForSearch } from './text';

test('accepts 1,000 emoji as 1,000 characters', () => {
  expect(createTextSchema(1000).isValidSync('💪'.repeat(1000))).toBe(true);
});

test('names the limit for text that is too long', () => {
  expect(() => createTextSchema(1000).validateSync('💪'.repeat(1001))).toThrow(
    'Keep it to 1,000 characters or fewer.',
  );
});

test('rejects a NUL character', () => {
  expect(createTextSchema(10).isValidSync('a\0b')).toBe(false);
});

test('normalizes case, accents and spacing', () => {
  expect(normalizeForSearch(' PILATÈS  core')).toBe('pilates core');
});

test.each([
  [1, '1 session'],
  [0, '0 sessions'],
  [1200, '1,200 sessions'],
])('counts %d as %s', (count, expected) => {
  expect(formatCount(count, 'session')).toBe(expected);
});
