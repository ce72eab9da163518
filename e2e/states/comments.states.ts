import { test } from '@playwright/test';

import { pressButton, setOffline, signIn } from '../support/app';
import { confirmMenuItem, findEmptyThread, findThread, openCommentMenu } from '../support/comments';
import { inspectSkeleton, inspectText } from '../support/inspectScreen';
import { callApi, createMember, getDemoMember } from '../support/members';
import { createLongText, lengthenCatalogueText, stubApiRequests } from '../support/screenStates';

test('a thread that is loading, failed, empty and offline', async ({ page }) => {
  const { path } = await findThread('One-handed calm');
  await stubApiRequests(page, `${path}*`, 'pending');
  await signIn(page, await createMember(), path);
  await inspectSkeleton(page, 'comments-loading');
  await stubApiRequests(page, `${path}*`, 'failed');
  await page.reload();
  await inspectText(page, 'load the comments', 'comments-error');
  await page.unrouteAll();
  await page.reload();
  await inspectText(page, 'No comments yet', 'comments-empty');
  await setOffline(page, true);
  await inspectText(page, 'You can post when', 'comments-offline');
});

test('a visitor and a lapsed member', async ({ page }) => {
  const { path } = await findThread('Hips and lower back');
  await page.goto(path);
  await inspectText(page, 'Join the conversation', 'comments-visitor');
  await signIn(page, await getDemoMember('expired'), path);
  await inspectText(page, 'You can read along', 'comments-lapsed');
});

test('a coach moderates a thread with long text', async ({ page }) => {
  const { path, addComment } = await findEmptyThread();
  const displayName = createLongText(30);
  await addComment(await createMember(), createLongText(1000));
  await addComment(await createMember({ displayName }), createLongText(120));
  await lengthenCatalogueText(page);
  await signIn(page, await getDemoMember('coach'), path);
  await inspectText(page, '2 comments', 'comments-long-text');
  await openCommentMenu(page, `${displayName}'s`);
  await inspectText(page, 'Hide comment', 'comments-coach-menu');
  await confirmMenuItem(page, 'Hide comment');
  await inspectText(page, 'comment hidden', 'comments-hidden');
});

test('blocked members that are loading, failed and long-named', async ({ page }) => {
  const member = await createMember();
  const displayName = createLongText(30);
  const { user } = await createMember({ displayName });
  await callApi('POST /user-blocks', { member, body: { userId: user.id } });
  await stubApiRequests(page, '/user-blocks', 'pending');
  await signIn(page, member, '/blocked-members');
  await inspectSkeleton(page, 'comments-blocked-members-loading');
  await stubApiRequests(page, '/user-blocks', 'failed');
  await page.reload();
  await inspectText(page, 'Retry', 'comments-blocked-members-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await inspectText(page, displayName, 'comments-blocked-members-long-text');
});
