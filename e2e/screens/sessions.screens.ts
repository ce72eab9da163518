import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { buildWorkoutLog } from '../../test/builders';
import { invalidateSentLogs, pressButton, setOffline, signIn } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';
import { createMember, findSession, getDemoMember, syncRecords } from '../support/members';
import { chooseFilter } from '../support/search';

test('search and favourites of a pregnant member', async ({ page }) => {
  await signIn(page, await getDemoMember('pregnant'), '/search');
  await expect(page.getByText(/^\d+ sessions$/)).toBeVisible();
  await inspectScreen(page, 'search-results');

  await chooseFilter(page, 'Activity', 'Pilates');
  await pressButton(page, /^Activity filter/);
  await expect(page.getByRole('checkbox', { name: 'Pilates' })).toBeChecked();
  await inspectScreen(page, 'search-filter');
  await page.getByRole('button', { name: /^Show / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('textbox', { name: 'Search sessions' }).fill('trampoline');
  await expect(page.getByText('No session matches')).toBeVisible();
  await inspectScreen(page, 'search-empty');

  await page.goto('/favourites');
  await expect(page.getByText('3 sessions', { exact: true })).toBeVisible();
  await inspectScreen(page, 'favourites-list');
});

test('session detail, its note and its log', async ({ page }) => {
  const [member, session] = await Promise.all([createMember(), findSession('Legs and glutes')]);
  const log = buildWorkoutLog({
    id: randomUUID(),
    sessionId: session.id,
    activeSec: 1200,
    calories: 70,
    feeling: 4,
    loadsKg: 6,
    rework: 'Left knee in the lunge',
  });
  await syncRecords(member, { workoutLogs: [log] });
  await signIn(page, member, '/favourites');
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await inspectScreen(page, 'favourites-empty');

  await page.goto(`/sessions/${session.id}`);
  await expect(page.getByText('Last time: 6 kg, felt good')).toBeVisible();
  await expect(page.getByText('12 exercises')).toBeVisible();
  await inspectScreen(page, 'session-detail');

  await pressButton(page, 'Add a note');
  await page
    .getByRole('textbox', { name: 'Personal note' })
    .fill('Use the chair for the split squats.');
  await inspectScreen(page, 'session-note');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await inspectScreen(page, 'session-note-discard');
  await pressButton(page, 'Keep editing');

  await setOffline(page, true);
  await pressButton(page, 'Save note');
  await expect(page.getByRole('dialog')).toBeHidden();
  const historyRow = page.getByRole('button', { name: '2 January 2027' });
  await historyRow.scrollIntoViewIfNeeded();
  await inspectScreen(page, 'session-offline');

  await historyRow.click();
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await inspectScreen(page, 'log-edit');
});

test('a change that the server rejects', async ({ page }) => {
  const [member, session] = await Promise.all([createMember(), findSession('Legs and glutes')]);
  const log = buildWorkoutLog({ id: randomUUID(), sessionId: session.id });
  await syncRecords(member, { workoutLogs: [log] });
  await signIn(page, member, `/logs/${log.id}`);
  await invalidateSentLogs(page);
  await page.getByRole('textbox', { name: 'Loads' }).fill('9');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Review');
  await expect(page.getByText(/^Loads: /)).toBeVisible();
  await inspectScreen(page, 'sync-issues');
});
