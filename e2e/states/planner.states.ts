import { expect, test } from '@playwright/test';

import { fillField, pressButton, setOffline, signIn, withDevPanel } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, syncRecords, type Member } from '../support/members';
import { createPlan, getPlanCard, setPlannerClock } from '../support/plans';
import { lengthenCatalogueText } from '../support/screenStates';

test.beforeEach(({ page }) => setPlannerClock(page));

async function planWeek(member: Member): Promise<Member> {
  const plannedSessions = await Promise.all([
    createPlan('Legs and glutes', '2027-01-11T07:00:00.000Z'),
    createPlan('Feel-good cardio', '2027-01-13T17:30:00.000Z', { reminderMin: 15 }),
  ]);
  await syncRecords(member, { plannedSessions });
  return member;
}

test('reminders that are off, and no connection', async ({ page }) => {
  await signIn(page, await planWeek(await createMember()), '/planner');
  await inspectText(page, 'Reminders are off on this phone.', 'planner-reminders-off');
  await pressButton(page, 'Turn on');
  await page.getByRole('tab', { name: /^Tomorrow/ }).click();
  await setOffline(page, true);
  await inspectText(page, 'Plan a session', 'planner-offline');
  await pressButton(page, 'Next week');
  await inspectText(page, 'Nothing planned this week', 'planner-empty-week');
});

test('a member without access', async ({ page }) => {
  await signIn(page, await planWeek(await createMember({ hasTrial: false })), '/planner');
  await inspectText(page, 'Reminders are paused', 'planner-locked');
});

test('a plan that is refused, then saved without its calendar event', async ({ page }) => {
  await signIn(page, await createMember(), '/planner');
  await withDevPanel(page, () => page.getByLabel('Deny calendar permission').check());
  await pressButton(page, 'Plan a session');
  await fillField(page, 'Find a session', 'trampoline');
  await inspectText(page, 'No session matches', 'planner-choose-session-empty');

  await fillField(page, 'Find a session', 'Legs and glutes');
  await page
    .getByRole('button', { name: /^Legs and glutes, 20 min/ })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Add to calendar' }).click();
  await page.getByLabel('Date').fill('2027-01-13');
  await inspectText(page, 'That time has passed.', 'planner-sheet-past-time');

  await page.getByLabel('Date').fill('2027-01-14');
  await pressButton(page, 'Save plan');
  await expect(getPlanCard(page, 'Legs and glutes')).toBeVisible();
  await inspectScreen(page, 'planner-calendar-denied');
});

test('text at its limits', async ({ page }) => {
  await lengthenCatalogueText(page);
  await signIn(page, await planWeek(await createMember()), '/planner');
  await inspectText(page, 'Move it', 'planner-long-text');
  await pressButton(page, /^Move it/);
  await inspectText(page, 'Change this plan', 'planner-sheet-long-text');
});
