import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import type { Catalogue, SyncRequest } from '../../src/domain/models';
import { buildWorkoutLog } from '../../test/builders';
import { setOffline, signIn } from '../support/app';
import { API_URL } from '../support/environment';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, findSession, getDemoMember, syncRecords } from '../support/members';
import { chooseFilter } from '../support/search';

test('search and favourites of a pregnant member', async ({ page }) => {
  await signIn(page, await getDemoMember('pregnant'), '/search');
  await expect(page.getByText(/^\d+ sessions$/)).toBeVisible();
  await inspectScreen(page, 'search-results');

  await chooseFilter(page, 'Activity', 'Pilates');
  await page.getByRole('button', { name: 'Activity filter' }).click();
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

  await page.goto(`/sessions/${(await findSession('Due-date flow')).id}`);
  await expect(page.getByText(/^This session opens on/)).toBeVisible();
  await inspectScreen(page, 'session-week-locked');
});

test('search and session detail of a visitor', async ({ page }) => {
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(`${API_URL}/catalogue`, (route) => failure.then(() => route.abort()));
  await page.goto('/search');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspectScreen(page, 'search-loading');

  failRequest();
  await expect(page.getByText("The sessions didn't load")).toBeVisible();
  await inspectScreen(page, 'search-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  const row = page.getByRole('button', { name: /^Calm before sleep, .*Locked$/ });
  await expect(row).toBeVisible();
  await inspectScreen(page, 'search-locked');

  await row.click();
  await expect(page.getByRole('heading', { name: /exercises$/ })).toBeVisible();
  await inspectScreen(page, 'session-locked');

  await page.goto('/favourites');
  await expect(page.getByText('Keep the sessions you love')).toBeVisible();
  await inspectScreen(page, 'favourites-visitor');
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

  await page.getByRole('button', { name: 'Add a note' }).click();
  await page
    .getByRole('textbox', { name: 'Personal note' })
    .fill('Use the chair for the split squats.');
  await inspectScreen(page, 'session-note');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await inspectScreen(page, 'session-note-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save note' }).click();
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
  // The form accepts only valid values, so the request is made invalid on its way to the server.
  await page.route(`${API_URL}/sync`, (route) => {
    const request: SyncRequest = route.request().postDataJSON();
    request.changes.workoutLogs?.forEach((sentLog) => Object.assign(sentLog, { loadsKg: 900 }));
    return route.continue({ postData: request });
  });
  await page.getByRole('textbox', { name: 'Loads' }).fill('9');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText(/^Loads: /)).toBeVisible();
  await inspectScreen(page, 'sync-issues');
});

test('a withdrawn session', async ({ page }) => {
  const [member, session] = await Promise.all([createMember(), findSession('Legs and glutes')]);
  // Other tests share the catalogue, so the session is withdrawn in this page's copy only.
  await page.route(`${API_URL}/catalogue`, async (route) => {
    const response = await route.fetch();
    if (response.status() === 304) return route.fulfill({ response });
    const catalogue: Catalogue = await response.json();
    const sessions = catalogue.sessions.map((item) => ({
      ...item,
      published: item.id !== session.id,
    }));
    await route.fulfill({ response, json: { ...catalogue, sessions } });
  });
  await signIn(page, member, `/sessions/${session.id}`);
  await inspectText(page, 'This session is no longer available', 'session-withdrawn');
});
