import { expect, test } from '@playwright/test';

import { pressButton, signIn } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, getDemoMember } from '../support/members';
import { enrollMember, findProgram, getDateFromToday } from '../support/programs';

test('a pregnant member’s Home and programs', async ({ page }) => {
  await signIn(page, await getDemoMember('pregnant'));
  await inspectText(page, 'Next in your program', 'home-pregnant');
  await page.getByText('Programs for you').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-pregnant-end');

  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, /of 120 done/, 'programs-list');
  await pressButton(page, /^Nine Months Strong, Mothers/);
  await inspectText(page, 'Up next', 'programs-detail-active');
  await pressButton(page, 'Next session');
  await inspectText(page, 'Before you start', 'safety-first-session');
});

test('the stage screens, from a passed due date to a loss', async ({ page }) => {
  await signIn(page, await createMember({ stage: 'pregnant', dueDate: getDateFromToday(-2) }));
  await inspectText(page, 'Has anything changed?', 'home-past-due');
  await pressButton(page, 'Update my stage');
  await inspectText(page, 'My baby is here', 'stage-pregnant');
  await pressButton(page, 'Change due date or stage');
  await inspectText(page, 'I gave birth', 'stage-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'My baby is here');
  await inspectText(page, 'Congratulations', 'stage-birth');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'I’ve had a loss');
  await inspectText(page, 'We’re so sorry', 'stage-loss');
  await pressButton(page, 'Continue');
  await inspectText(page, 'Take all the time you need', 'stage-gentle');
  await pressButton(page, 'Back');
  await inspectText(page, 'Gentle suggestions are on', 'home-gentle');
});

test('a postpartum member’s Home, profile and health information', async ({ page }) => {
  await signIn(page, await getDemoMember('postpartum'));
  await inspectText(page, 'Have you had your postnatal check?', 'home-postpartum');
  await pressButton(page, 'My stage');
  await inspectText(page, 'I’ve had my postnatal check', 'stage-postpartum');
  await pressButton(page, 'When to stop and call');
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
  await pressButton(page, 'Done');
  await expect(page.getByText('You finished First Steps')).toBeHidden();
  await page.getByRole('tab', { name: 'Programs' }).click();
  await pressButton(page, /^First Steps, Mothers/);
  await inspectText(page, '100%', 'programs-detail-completed');
});
