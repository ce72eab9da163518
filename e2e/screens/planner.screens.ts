import { expect, test } from '@playwright/test';

import { pressButton, signIn } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';
import { createMember, syncRecords } from '../support/members';
import {
  createPlan,
  enrollInProgram,
  getPlanCard,
  setPlannerClock,
  swipePlanCard,
} from '../support/plans';

test.beforeEach(({ page }) => setPlannerClock(page));

test('a planned week', async ({ page }) => {
  const member = await createMember();
  await syncRecords(member, {
    plannedSessions: await Promise.all([
      createPlan('Legs and glutes', '2027-01-11T07:00:00.000Z'),
      createPlan('Core pilates', '2027-01-12T11:30:00.000Z', { status: 'done' }),
      createPlan('Feel-good cardio', '2027-01-13T17:30:00.000Z'),
      createPlan('Calm before sleep', '2027-01-15T20:00:00.000Z'),
    ]),
  });
  await signIn(page, member, '/planner');
  await swipePlanCard(page, 'Calm before sleep');
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
  await inspectScreen(page, 'planner-week');

  await getPlanCard(page, 'Feel-good cardio').click();
  await expect(page.getByRole('button', { name: 'Delete plan' })).toBeInViewport();
  await inspectScreen(page, 'planner-menu');
});

test('the first plan', async ({ page }) => {
  const member = await createMember();
  await enrollInProgram(member, 'First Steps');
  await signIn(page, member, '/planner');
  await expect(page.getByRole('heading', { name: 'Nothing planned yet' })).toBeVisible();
  await inspectScreen(page, 'planner-empty');

  await pressButton(page, 'Plan a session');
  await expect(page.getByRole('heading', { name: 'Next in First Steps' })).toBeVisible();
  await inspectScreen(page, 'planner-choose-session');

  await page
    .getByRole('button', { name: /^Back for more/ })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Add to calendar' }).click();
  await inspectScreen(page, 'planner-sheet');
});

test('a program plan', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, `/programs/${await enrollInProgram(member, 'Daily Pilates')}`);
  await pressButton(page, 'Plan my program');
  await expect(page.getByRole('button', { name: 'Plan 11 sessions' })).toBeInViewport();
  await inspectScreen(page, 'planner-program-sheet');
});
