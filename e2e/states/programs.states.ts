import { test } from '@playwright/test';

import { pressButton, signIn } from '../support/app';
import { inspectText } from '../support/inspectScreen';
import { createMember, getDemoMember } from '../support/members';
import { enrollMember, findProgram } from '../support/programs';

test('leaving a program and returning to it', async ({ page }) => {
  const [member, program] = await Promise.all([createMember(), findProgram('Daily Pilates')]);
  await enrollMember(member, program, program.sessionIds.slice(0, 2));
  await signIn(page, member, `/programs/${program.id}`);
  await pressButton(page, 'Program options');
  await inspectText(page, 'Leave program', 'programs-menu');
  await pressButton(page, 'Leave program');
  await inspectText(page, 'Leave Daily Pilates?', 'programs-leave');
  await pressButton(page, 'Leave');
  await inspectText(page, 'Return to program', 'programs-detail-paused');
  await pressButton(page, 'Return to program');
  await inspectText(page, 'Welcome back', 'programs-return');
});

test('a dated program from another stage', async ({ page }) => {
  const [member, program] = await Promise.all([createMember(), findProgram('Nine Months Strong')]);
  await signIn(page, member, `/programs/${program.id}`);
  await inspectText(page, 'Start program', 'programs-detail-new');
  await pressButton(page, 'Start program');
  await inspectText(page, 'When are you due?', 'programs-stage-date');
});

test('weeks that are still locked', async ({ page }) => {
  const program = await findProgram('Nine Months Strong');
  await signIn(page, await getDemoMember('pregnant'), `/programs/${program.id}`);
  await page.getByRole('radio', { name: /^Week 21/ }).click();
  await inspectText(page, /^Opens on/, 'programs-detail-locked-week');
});
