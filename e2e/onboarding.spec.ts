import { expect, test } from '@playwright/test';

import { addCalendarDays } from '../src/domain/calendarDates';
import type { AuthResponse } from '../src/domain/models';
import { fillField, getVisibleText, pressButton, signIn } from './support/app';
import { readResetCode } from './support/mail';
import { callApi, createEmail, createMember, PASSWORD } from './support/members';

const DAY_MS = 86_400_000;

test('acceptance check 1: a pregnant user signs up, starts the trial and sees week 20', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  const today = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));

  await pressButton(page, 'Create my account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /pregnant/ }).click();
  await page.getByLabel('Due date').fill(addCalendarDays(today, 140));
  await page.getByRole('checkbox', { name: /Fernwell may store/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start my free trial');

  await expect(getVisibleText(page, /^Week 20 of 40$/)).toBeVisible();
  const { entitlement } = await callApi<AuthResponse>('POST /auth/signin', {
    body: { email, password: PASSWORD },
  });
  expect(entitlement.status).toBe('trial');
  expect((Date.parse(entitlement.trialEndsAt!) - Date.now()) / DAY_MS).toBeCloseTo(7, 2);
});

test('dismissing the Paywall opens the locked catalogue', async ({ page }) => {
  await signIn(page, await createMember({ hasTrial: false }));

  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: /locked/i }).first()).toBeVisible();
});

test('a forgotten password is replaced with the emailed code', async ({ page }) => {
  const { email } = await createMember();
  await page.goto('/sign-in');

  await fillField(page, 'Email', ` ${email.toUpperCase()} `);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send my code');
  await fillField(page, 'Code', await readResetCode(email));
  await pressButton(page, 'Continue');
  await fillField(page, 'New password', 'green fern at dawn');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(
    callApi('POST /auth/signin', { body: { email, password: PASSWORD } }),
  ).rejects.toThrow('401');
});
