import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { fillField, getVisibleText, pressButton, signIn, withDevPanel } from './support/app';
import { callApi, createMember, PASSWORD } from './support/members';

const openProfile = (page: Page) => page.getByRole('tab', { name: 'Profile' }).click();

async function simulateEvent(page: Page, buttonName: string, expectedTitle: string) {
  await withDevPanel(page, () => pressButton(page, buttonName));
  await expect(page.getByText(expectedTitle, { exact: true })).toBeVisible();
}

test('a membership goes through trial, expiry, purchase, grace, renewal and cancellation', async ({
  page,
}) => {
  await signIn(page, await createMember({ hasTrial: false }));

  await pressButton(page, 'Start my free trial');
  await openProfile(page);
  await expect(page.getByText('Free trial', { exact: true })).toBeVisible();

  await simulateEvent(page, 'Simulate expiry', 'Free trial ended');

  await pressButton(page, 'Subscribe');
  await expect(getVisibleText(page, 'Renews until you cancel')).toBeVisible();
  await pressButton(page, 'Subscribe');
  await openProfile(page);
  await expect(page.getByText('Monthly membership')).toBeVisible();

  await simulateEvent(page, 'Simulate grace', 'Payment didn’t go through');
  await simulateEvent(page, 'Simulate renewal', 'Monthly membership');
  await simulateEvent(page, 'Simulate cancellation', 'Membership cancelled');
});

test('the export is a ZIP archive of her records', async ({ page }) => {
  await signIn(page, await createMember(), '/profile');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive).toMatch(/^PK/);
  expect(archive).toContain('README.txt');
});

test('deleting the account signs out both of her phones', async ({ page, browser }) => {
  const member = await createMember();
  const otherPhone = await browser.newPage();
  await signIn(otherPhone, member);
  await signIn(page, member, '/profile');

  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Browse the sessions' })).toBeVisible();
  await expect(otherPhone.getByRole('button', { name: 'Browse the sessions' })).toBeVisible();
  await expect(callApi('GET /me', { member })).rejects.toThrow('account_deleted');
  await otherPhone.close();
});
