import { expect, test, type Page } from '@playwright/test';

import { setOffline, signIn, withDevPanel } from './support/app';
import { callApi, createMember, findSession, syncRecords, type Member } from './support/members';
import {
  enrollInProgram,
  getPlanCard,
  listServerPlans,
  setPlannerClock,
  swipePlanCard,
} from './support/plans';

const TITLE = 'Legs and glutes';

test.beforeEach(({ page }) => setPlannerClock(page));

async function openSession(page: Page): Promise<Member> {
  const member = await createMember();
  // A trial could end before the page's fixed date, which would pause reminders.
  await callApi('POST /dev/billing/events', { member, body: { type: 'purchased' } });
  await signIn(page, member, `/sessions/${(await findSession(TITLE)).id}`);
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  return member;
}

async function planForTomorrowWithCalendar(page: Page) {
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-14');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await page.getByRole('switch', { name: 'Add to calendar' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('heading', { name: 'Plan this session' })).toBeHidden();
}

function expectDeviceToHold(page: Page, section: 'Calendar' | 'Reminders', text: string) {
  return withDevPanel(page, () =>
    expect(page.getByRole('group', { name: section })).toContainText(text),
  );
}

test('acceptance check 6: a plan is in the calendar until it is deleted', async ({ page }) => {
  const member = await openSession(page);
  await planForTomorrowWithCalendar(page);
  await expectDeviceToHold(page, 'Calendar', '2027-01-14 08:00 Fernwell: Legs and glutes');
  await expect
    .poll(() => listServerPlans(member))
    .toMatchObject([{ at: '2027-01-14T07:00:00.000Z', reminderMin: 15 }]);

  await page.goto('/planner');
  await expect(getPlanCard(page, TITLE)).toContainText('08:00 · 20 min');
  await swipePlanCard(page, TITLE);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Nothing planned yet' })).toBeVisible();
  await expectDeviceToHold(page, 'Calendar', 'No events');
  await expect.poll(() => listServerPlans(member)).toEqual([]);
});

test('acceptance check 7: a denied calendar is skipped and the plan is saved', async ({ page }) => {
  await openSession(page);
  await withDevPanel(page, () => page.getByLabel('Deny calendar permission').check());
  await planForTomorrowWithCalendar(page);

  await expect(page.getByText('The calendar was skipped because calendar access')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await page.goto('/planner');
  await expect(getPlanCard(page, TITLE)).toBeVisible();
  await expectDeviceToHold(page, 'Calendar', 'No events');
});

test('a plan made offline syncs, then follows a move from another phone', async ({ page }) => {
  const member = await openSession(page);
  await setOffline(page, true);
  await planForTomorrowWithCalendar(page);
  await setOffline(page, false);
  await expect.poll(() => listServerPlans(member)).toHaveLength(1);

  const movedPlans = (await listServerPlans(member)).map((plan) => ({
    ...plan,
    at: '2027-01-15T17:30:00.000Z',
    updatedAt: '2027-01-13T10:00:00.000Z',
  }));
  await syncRecords(member, { plannedSessions: movedPlans });

  await expectDeviceToHold(page, 'Calendar', '2027-01-15 18:30 Fernwell: Legs and glutes');
  await expectDeviceToHold(page, 'Reminders', '2027-01-15 18:15 Legs and glutes');
});

test('"Plan my program" plans four weeks once', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, `/programs/${await enrollInProgram(member, 'Daily Pilates')}`);
  await page.getByRole('button', { name: 'Plan my program' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByLabel('Time', { exact: true }).fill('18:30');
  await page.getByRole('button', { name: 'Plan 8 sessions' }).click();

  await expect.poll(() => listServerPlans(member)).toHaveLength(8);
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeHidden();
  await page.getByRole('button', { name: 'Plan my program' }).click();
  await expect(page.getByText('Nothing more to plan on these days')).toBeVisible();

  await page.goto('/planner');
  await expect(page.getByRole('tab', { name: 'Today, 13 Jan, 1 session' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Friday, 15 Jan, 1 session' })).toBeVisible();
});
