import { buildComment } from '../../test/builders';
import {
  authorNameFormSchema,
  commentFormSchema,
  formatCommentTime,
  formatCountdown,
  listCommentActions,
} from './comments';

test.each([
  ['1,000 emoji', '💪'.repeat(1000), true],
  ['1,001 emoji', '💪'.repeat(1001), false],
  ['1,000 letters between spaces', ` ${'a'.repeat(1000)} `, true],
  ['a NUL character', 'a\0b', false],
])('the validity of a comment of %s', (_name, text, expected) => {
  expect(commentFormSchema.isValidSync({ text })).toBe(expected);
});

test('the default display name is not a valid author name', () => {
  expect(authorNameFormSchema.isValidSync({ displayName: ' Member ' })).toBe(false);
});

test.each([
  [899, null],
  [900, '100 left'],
  [1000, '0 left'],
  [1001, '1 over'],
])('the countdown at %i code points is %s', (length, expected) => {
  expect(formatCountdown('💪'.repeat(length))).toBe(expected);
});

test.each([
  ['2027-01-10T12:05:00', 'Just now'],
  ['2027-01-10T11:59:30', 'Just now'],
  ['2027-01-10T11:01:00', '59 min ago'],
  ['2027-01-10T11:00:00', '1 hour ago'],
  ['2027-01-09T23:00:00', 'Yesterday'],
  ['2027-01-04T09:00:00', '6 days ago'],
  ['2027-01-03T09:00:00', '3 Jan'],
  ['2026-12-24T09:00:00', '24 Dec 2026'],
])('at noon on 10 January 2027, local time %s is "%s"', (localTime, expected) => {
  const createdAt = new Date(localTime).toISOString();
  expect(formatCommentTime(createdAt, new Date('2027-01-10T12:00:00'))).toBe(expected);
});

test.each([
  ['member', {}, ['report', 'block']],
  ['coach', {}, ['hide', 'report', 'block']],
  ['member', { authorId: 'viewer' }, ['delete']],
  ['member', { authorId: 'viewer', status: 'hidden' }, ['delete']],
  ['member', { authorId: 'viewer', status: 'deleted' }, []],
  ['member', { authorId: null }, ['report']],
  ['member', { isReportedByMe: true }, ['block']],
  ['coach', { status: 'hidden' }, []],
] as const)('the actions of a %s on a comment with %j are %j', (role, fields, expected) => {
  expect(listCommentActions(buildComment(fields), { id: 'viewer', role })).toEqual(expected);
});
