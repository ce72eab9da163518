import { expect, test, type Page } from '@playwright/test';

import { signIn } from '../support/app';
import { API_URL } from '../support/environment';
import { inspectScreen } from '../support/inspectScreen';
import { createMember, getDemoMember } from '../support/members';
import { enrollMember, findProgram, getDateFromToday } from '../support/programs';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function inspectWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await inspectScreen(page, name);
}

test('a pregnant member’s Home and programs', async ({ page }) => {
  await signIn(page, await getDemoMember('pregnant'));
  await inspectWhenVisible(page, 'Next in your program', 'home-pregnant');
  await page.getByText('Programs for you').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-pregnant-end');

  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectWhenVisible(page, /of 120 done/, 'programs-list');
  await clickButton(page, /^Nine Months Strong, Mothers/);
  await inspectWhenVisible(page, 'Up next', 'programs-detail-active');
  await clickButton(page, 'Next session');
  await inspectWhenVisible(page, 'Before you start', 'safety-first-session');
});

test('the stage screens, from a passed due date to a loss', async ({ page }) => {
  await signIn(page, await createMember({ stage: 'pregnant', dueDate: getDateFromToday(-2) }));
  await inspectWhenVisible(page, 'Has anything changed?', 'home-past-due');
  await clickButton(page, 'Update my stage');
  await inspectWhenVisible(page, 'My baby is here', 'stage-pregnant');
  await clickButton(page, 'Change due date or stage');
  await inspectWhenVisible(page, 'I gave birth', 'stage-edit');
  await clickButton(page, 'Back');
  await clickButton(page, 'My baby is here');
  await inspectWhenVisible(page, 'Congratulations', 'stage-birth');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'I’ve had a loss');
  await inspectWhenVisible(page, 'We’re so sorry', 'stage-loss');
  await clickButton(page, 'Continue');
  await inspectWhenVisible(page, 'Take all the time you need', 'stage-gentle');
  await clickButton(page, 'Back');
  await inspectWhenVisible(page, 'Gentle suggestions are on', 'home-gentle');
});

test('a postpartum member’s Home, profile and health information', async ({ page }) => {
  await signIn(page, await getDemoMember('postpartum'));
  await inspectWhenVisible(page, 'Have you had your postnatal check?', 'home-postpartum');
  await clickButton(page, 'My stage');
  await inspectWhenVisible(page, 'I’ve had my postnatal check', 'stage-postpartum');
  await clickButton(page, 'When to stop and call');
  await inspectWhenVisible(page, 'Heavy bleeding', 'health-information');
  await page.goto('/profile/edit');
  await inspectWhenVisible(page, 'Display name', 'profile-edit');
});

test('a finished program', async ({ page }) => {
  const member = await createMember();
  const program = await findProgram('First Steps');
  await enrollMember(member, program, program.sessionIds);
  await signIn(page, member);
  await inspectWhenVisible(page, 'You finished First Steps', 'programs-celebration');
  await clickButton(page, 'Done');
  await expect(page.getByText('You finished First Steps')).toBeHidden();
  await page.getByRole('tab', { name: 'Programs' }).click();
  await clickButton(page, /^First Steps, Mothers/);
  await inspectWhenVisible(page, '100%', 'programs-detail-completed');
});

test('a visitor’s Home and programs', async ({ page }) => {
  await page.route(`${API_URL}/catalogue`, (route) => route.abort());
  await page.goto('/home');
  await inspectWhenVisible(page, 'Retry', 'home-error');
  await page.unroute(`${API_URL}/catalogue`);
  await clickButton(page, 'Retry');
  await inspectWhenVisible(page, 'A good place to start', 'home-visitor');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await clickButton(page, /^The First Year/);
  await inspectWhenVisible(page, 'Start program', 'programs-detail-visitor');
});
