import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import type { Catalogue } from '../../src/domain/models';
import { buildWorkoutLog } from '../../test/builders';
import { fillField, getVisibleText, pressButton, signIn } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, findSession, getDemoMember, syncRecords } from '../support/members';
import { openSession } from '../support/player';
import {
  createLongText,
  lengthenCatalogueText,
  rewriteReplies,
  stubApiRequests,
  stubSqliteReads,
} from '../support/screenStates';

const TITLE = 'Legs and glutes';

test('a session in a locked week', async ({ page }) => {
  await openSession(page, await getDemoMember('pregnant'), 'Due-date flow');
  await inspectText(page, /^This session opens on/, 'session-week-locked');
});

test('a session outside the stage', async ({ page }) => {
  await openSession(page, await getDemoMember('postpartum'), TITLE);
  await pressButton(page, 'Play');
  await inspectText(page, 'Play anyway', 'session-safety-notice');
});

test('a withdrawn session', async ({ page }) => {
  await rewriteReplies<Catalogue>(page, '/catalogue', ({ sessions, programs }) => ({
    sessions: sessions.map((session) => ({ ...session, published: session.title !== TITLE })),
    programs,
  }));
  await openSession(page, await createMember(), TITLE);
  await inspectText(page, 'This session is no longer available', 'session-withdrawn');
});

test('exercises that fail to load', async ({ page }) => {
  await stubApiRequests(page, '/sessions/*', 'failed');
  await openSession(page, await createMember(), TITLE);
  await getVisibleText(page, 'Retry').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'session-exercises-error');
});

test('a log that is missing, and one that cannot be read', async ({ page }) => {
  await signIn(page, await createMember(), '/logs/unknown');
  await inspectText(page, 'This entry is gone', 'log-missing');
  await stubSqliteReads(page, 'workoutLogs', 'failed');
  await page.reload();
  await inspectText(page, 'Retry', 'log-error');
});

test('text at its limits', async ({ page }) => {
  const [member, session] = await Promise.all([createMember(), findSession(TITLE)]);
  const note = createLongText(500).trim();
  const rework = createLongText(200).trim();
  const log = buildWorkoutLog({ id: randomUUID(), sessionId: session.id, note, rework });
  await syncRecords(member, { workoutLogs: [log] });
  await lengthenCatalogueText(page);
  await signIn(page, member, `/sessions/${session.id}`);
  await inspectText(page, '12 exercises', 'session-long-text');

  await pressButton(page, 'Add a note');
  await fillField(page, 'Personal note', createLongText(501));
  await inspectText(page, /^Keep it to 500/, 'session-note-too-long');
  await fillField(page, 'Personal note', note);
  await pressButton(page, 'Save note');
  await inspectText(page, 'Note saved', 'session-long-text-notes');
  await pressButton(page, 'See all');
  await inspectText(page, 'See less', 'session-long-text-exercises');

  await page.goto(`/logs/${log.id}`);
  await inspectText(page, 'Active time', 'log-long-text');
  await fillField(page, 'Loads', 'abc');
  await pressButton(page, 'Save changes');
  await inspectScreen(page, 'log-invalid');
  await pressButton(page, 'Delete this entry');
  await inspectText(page, 'Delete this entry?', 'log-delete');
});
