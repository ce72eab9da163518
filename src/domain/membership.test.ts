import { buildEntitlement } from '../../test/builders';
import { describeMembership } from './membership';
import type { Entitlement } from './models';

const END = new Date(2027, 0, 20, 12).toISOString();

test.each<[Partial<Entitlement>, string, string, string]>([
  [{ status: 'none' }, 'No membership yet', 'Your free trial is waiting', 'subscribe'],
  [{ status: 'trial' }, 'Free trial', 'Ends 20 January 2027', 'subscribe'],
  [{ status: 'active' }, 'Monthly membership', 'Active until 20 January 2027', 'manage'],
  [
    { status: 'active', isCancelled: true },
    'Membership cancelled',
    'Yours until 20 January 2027',
    'manage',
  ],
  [
    { status: 'grace' },
    'Payment didn’t go through',
    'Update it by 20 January 2027 to keep your access',
    'manage',
  ],
  [
    { status: 'expired' },
    'Free trial ended',
    'On 20 January 2027. Your history is still here.',
    'subscribe',
  ],
  [
    { status: 'expired', periodEndsAt: END },
    'Membership ended',
    'On 20 January 2027. Your history is still here.',
    'subscribe',
  ],
])('%j is described as "%s"', (fields, title, detail, kind) => {
  const summary = describeMembership(buildEntitlement({ accessEndsAt: END, ...fields }));

  expect(summary).toMatchObject({ title, detail, action: { kind } });
});
