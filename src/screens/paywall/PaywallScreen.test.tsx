import { act, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakeBilling';
import { buildEntitlement } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const LAPSED = {
  status: 'expired',
  isTrialAvailable: false,
  accessEndsAt: '2027-01-05T12:00:00Z',
} as const;

async function renderLapsedPaywall() {
  const billing = createFakeBilling();
  const phone = await renderApp({
    path: 'subscribe',
    entitlement: LAPSED,
    createBilling: billing.createBilling,
  });
  return { ...phone, billing };
}

test('the offer shows its price and period', async () => {
  await renderApp({ path: 'subscribe', entitlement: { status: 'none' } });

  expect(await screen.findByText('€14.99 / month')).toBeOnTheScreen();
});

test('starting the trial opens Home', async () => {
  await renderApp({ path: 'subscribe', entitlement: { status: 'none' } });

  await pressButton('Start my free trial');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('without a store, the Paywall gives the support contact in place of Subscribe', async () => {
  await renderApp({ path: 'subscribe', entitlement: LAPSED });

  await screen.findByText(/isn’t available yet. Write to support@fernwell.example/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test.each([
  ['isRefused', /couldn’t complete the purchase/],
  ['isCancelled', /Purchase cancelled/],
  ['isPending', /waiting for approval/],
] as const)('a purchase with %s stays on the Paywall and says why', async (switchName, message) => {
  const { billing } = await renderLapsedPaywall();
  billing.switches[switchName].set(true);

  await pressButton('Subscribe');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a slow purchase shows a busy button', async () => {
  const { server } = await renderLapsedPaywall();
  server.addRoute('POST /dev/billing/events', () => new Promise(() => undefined));

  await pressButton('Subscribe');

  expect(await screen.findByRole('button', { name: 'Subscribe', busy: true })).toBeDisabled();
});

test('restoring with no subscription says so', async () => {
  await renderLapsedPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('We found no subscription to restore.')).toBeOnTheScreen();
});

test('an approval that arrives live opens Home', async () => {
  const { server } = await renderLapsedPaywall();
  await screen.findByRole('button', { name: 'Subscribe' });
  server.state.entitlement = buildEntitlement({ status: 'active' });

  act(() => server.publishEvent({ type: 'entitlementChanged' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
