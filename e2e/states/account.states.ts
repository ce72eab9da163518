import { expect, test } from '@playwright/test';

import {
  fillField,
  getVisibleText,
  pressButton,
  setOffline,
  signIn,
  withDevPanel,
} from '../support/app';
import { inspectScreen, inspectSkeleton, inspectText } from '../support/inspectScreen';
import { callApi, createMember, getDemoMember, PASSWORD } from '../support/members';
import { createLongText, stubApiRequests, stubSqliteReads } from '../support/screenStates';

const MEMBERSHIPS = [
  { name: 'trial', eventTypes: [], text: 'Free trial' },
  { name: 'active', eventTypes: ['purchased'], text: 'Monthly membership' },
  { name: 'cancelled', eventTypes: ['purchased', 'cancelled'], text: 'Membership cancelled' },
  { name: 'grace', eventTypes: ['purchased', 'billing_issue'], text: 'go through' },
  { name: 'lapsed', eventTypes: ['expired'], text: 'Free trial ended' },
];

for (const { name, eventTypes, text } of MEMBERSHIPS) {
  test(`Profile and Paywall with membership "${name}"`, async ({ page }) => {
    const member = await createMember();
    for (const type of eventTypes) {
      await callApi('POST /dev/billing/events', { member, body: { type } });
    }
    await signIn(page, member, '/profile');
    await inspectText(page, text, `account-${name}`);
    await page.goto('/subscribe');
    await inspectText(page, '€14.99', `paywall-status-${name}`);
  });
}

test('a visitor’s Paywall', async ({ page }) => {
  await stubApiRequests(page, '/billing/offer', 'pending');
  await page.goto('/subscribe');
  await inspectSkeleton(page, 'paywall-loading');
  await stubApiRequests(page, '/billing/offer', 'failed');
  await page.reload();
  await inspectText(page, 'load the price', 'paywall-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await inspectText(page, '€14.99', 'paywall-visitor');
});

test('a purchase that is refused, then offline', async ({ page }) => {
  await signIn(page, await getDemoMember('expired'));
  await expect(getVisibleText(page, '€14.99')).toBeVisible();
  await withDevPanel(page, () => page.getByRole('switch', { name: 'Refused purchase' }).click());
  await pressButton(page, 'Subscribe');
  await inspectText(page, 'complete the purchase', 'paywall-refused');
  await setOffline(page, true);
  await pressButton(page, 'Restore purchases');
  await inspectText(page, 'Check your connection', 'paywall-offline');
});

test('the Paywall of a build without store billing', async ({ page }) => {
  await signIn(page, await getDemoMember('expired'), '/profile');
  await withDevPanel(page, () => page.getByRole('switch', { name: 'No store billing' }).click());
  await pressButton(page, 'Subscribe');
  await inspectText(page, 'isn’t available yet', 'paywall-unavailable');
});

test('sign-in and password reset with a long email', async ({ page }) => {
  await page.goto('/sign-in');
  await fillField(page, 'Email', `${'alexandrina'.repeat(5)}@wolkenstein-family.example.com`);
  await fillField(page, 'Password', PASSWORD);
  await setOffline(page, true);
  await pressButton(page, 'Sign in');
  await inspectText(page, 'Check your connection', 'auth-sign-in-offline');
  await setOffline(page, false);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send my code');
  await pressButton(page, 'Continue');
  await inspectText(page, 'Enter the 6 digits', 'auth-reset-long-text');
});

test('a long name, and changes that cannot be sent', async ({ page }) => {
  await signIn(page, await createMember({ displayName: createLongText(30) }), '/profile');
  await inspectText(page, 'My studio', 'account-long-text');
  await stubApiRequests(page, '/sync', 'failed');
  await page.getByRole('switch', { name: 'Hide weight and calories' }).click();
  await pressButton(page, 'Export my data');
  await inspectText(page, '1 profile update', 'account-export-incomplete');
  await pressButton(page, 'Not now');
  await setOffline(page, true);
  await inspectText(page, /offline/i, 'account-offline');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await inspectText(page, 'Some changes would be lost', 'account-sign-out-unsent');
});

test('invalid forms', async ({ page }) => {
  await signIn(page, await createMember(), '/profile/edit');
  await fillField(page, 'Display name', createLongText(31));
  await fillField(page, 'Weight (optional)', '7,2,5');
  await pressButton(page, 'Save');
  await inspectText(page, 'Enter a number in kg', 'profile-edit-errors');
  await page.goto('/profile/stage/edit');
  await page.getByRole('radio', { name: 'I gave birth' }).click();
  await pressButton(page, 'Save');
  await inspectText(page, 'Choose the day you gave birth.', 'stage-edit-errors');
});

test('a refused deletion scrolls to its error on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, await createMember(), '/delete-account');
  await fillField(page, 'Password', 'not her password');
  await pressButton(page, 'Delete my account');
  await inspectText(page, 'Delete everything?', 'account-delete-confirmation');
  await pressButton(page, 'Delete for good');
  await expect(page.getByRole('alert')).toBeInViewport();
  await inspectScreen(page, 'account-delete-refused');
});

test('a general member’s stage, health information and changes', async ({ page }) => {
  await signIn(page, await getDemoMember('father'), '/profile/stage');
  await inspectText(page, 'Change my stage', 'stage-general');
  await page.goto('/health');
  await inspectText(page, 'After a birth', 'health-information-general');
  await page.goto('/sync-issues');
  await inspectText(page, 'All in order', 'sync-issues-empty');
});

test('a profile that cannot be read', async ({ page }) => {
  await signIn(page, await getDemoMember('general'));
  await stubSqliteReads(page, 'profiles', 'failed');
  await page.goto('/profile');
  await inspectText(page, 'Retry', 'account-error');
  await page.goto('/profile/edit');
  await inspectText(page, 'Retry', 'profile-edit-error');
});
