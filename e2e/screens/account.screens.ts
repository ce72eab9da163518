import { expect, test } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDates';
import { fillField, pressButton, signIn } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createEmail, getDemoMember, PASSWORD } from '../support/members';

test('welcome, sign-up and the first Paywall', async ({ page }) => {
  await page.goto('/');
  await inspectText(page, 'Coached sessions at home', 'auth-welcome');
  await pressButton(page, 'Create my account');
  await pressButton(page, 'Continue');
  await inspectText(page, 'Enter your email.', 'auth-sign-up-errors');
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /pregnant/ }).click();
  await page.getByLabel('Due date').fill(addCalendarDays(toCalendarDate(new Date()), 138));
  await inspectText(page, 'Where are you today?', 'auth-stage');
  await pressButton(page, 'Continue');
  await inspectText(page, 'We need your permission', 'auth-stage-consent');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await inspectText(page, '€14.99', 'paywall-trial');
});

test('sign-in and password reset', async ({ page }) => {
  await page.goto('/sign-in');
  await fillField(page, 'Email', 'lea@example.com');
  await fillField(page, 'Password', 'not her password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await inspectScreen(page, 'auth-sign-in-refused');
  await pressButton(page, 'Forgot your password?');
  await inspectText(page, 'It happens', 'auth-reset-email');
  await pressButton(page, 'Send my code');
  await fillField(page, 'Code', '4821');
  await inspectScreen(page, 'auth-reset-code');
  await fillField(page, 'Code', '482193');
  await pressButton(page, 'Continue');
  await inspectText(page, 'Choose a new password', 'auth-reset-password');
});

test('Profile', async ({ page }) => {
  await page.goto('/profile');
  await inspectText(page, 'Make the studio yours', 'account-visitor');
  await signIn(page, await getDemoMember('pregnant'), '/profile');
  await inspectText(page, 'My studio', 'account-profile');
  await pressButton(page, 'Sign out');
  await inspectText(page, 'Sign out?', 'account-sign-out');
  await page.goto('/delete-account');
  await inspectText(page, 'Before you go', 'account-delete');
});
