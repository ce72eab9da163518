import { expect, test, type Page } from '@playwright/test';

import { signIn } from '../support/app';
import { API_URL } from '../support/environment';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, getDemoMember } from '../support/members';
import { enrollMember, findProgram, getDateFromToday } from '../support/programs';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('a pregnant member’s Home and programs', async ({ page }) => {
  await signIn(page, await getDemoMember('pregnant'));
  await inspectText(page, 'Next in your program', 'home-pregnant');
  await page.getByText('Programs for you').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-pregnant-end');

  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, /of 120 done/, 'programs-list');
  await clickButton(page, /^Nine Months Strong, Mothers/);
  await inspectText(page, 'Up next', 'programs-detail-active');
  await clickButton(page, 'Next session');
  await inspectText(page, 'Before you start', 'safety-first-session');
});

test('the stage screens, from a passed due date to a loss', async ({ page }) => {
  await signIn(page, await createMember({ stage: 'pregnant', dueDate: getDateFromToday(-2) }));
  await inspectText(page, 'Has anything changed?', 'home-past-due');
  await clickButton(page, 'Update my stage');
  await inspectText(page, 'My baby is here', 'stage-pregnant');
  await clickButton(page, 'Change due date or stage');
  await inspectText(page, 'I gave birth', 'stage-edit');
  await clickButton(page, 'Back');
  await clickButton(page, 'My baby is here');
  await inspectText(page, 'Congratulations', 'stage-birth');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'I’ve had a loss');
  await inspectText(page, 'We’re so sorry', 'stage-loss');
  await clickButton(page, 'Continue');
  await inspectText(page, 'Take all the time you need', 'stage-gentle');
  await clickButton(page, 'Back');
  await inspectText(page, 'Gentle suggestions are on', 'home-gentle');
});

test('a postpartum member’s Home, profile and health information', async ({ page }) => {
  await signIn(page, await getDemoMember('postpartum'));
  await inspectText(page, 'Have you had your postnatal check?', 'home-postpartum');
  await clickButton(page, 'My stage');
  await inspectText(page, 'I’ve had my postnatal check', 'stage-postpartum');
  await clickButton(page, 'When to stop and call');
  await inspectText(page, 'Heavy bleeding', 'health-information');
  await page.goto('/profile/edit');
  await inspectText(page, 'Display name', 'profile-edit');
});

test('a finished program', async ({ page }) => {
  const member = await createMember();
  const program = await findProgram('First Steps');
  await enrollMember(member, program, program.sessionIds);
  await signIn(page, member);
  await inspectText(page, 'You finished First Steps', 'programs-celebration');
  await clickButton(page, 'Done');
  await expect(page.getByText('You finished First Steps')).toBeHidden();
  await page.getByRole('tab', { name: 'Programs' }).click();
  await clickButton(page, /^First Steps, Mothers/);
  await inspectText(page, '100%', 'programs-detail-completed');
});

test('a visitor’s Home and programs', async ({ page }) => {
  await page.route(`${API_URL}/catalogue`, (route) => route.abort());
  await page.goto('/home');
  await inspectText(page, 'Retry', 'home-error');
  await page.unroute(`${API_URL}/catalogue`);
  await clickButton(page, 'Retry');
  await inspectText(page, 'A good place to start', 'home-visitor');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await clickButton(page, /^The First Year/);
  await inspectText(page, 'Start program', 'programs-detail-visitor');
});
