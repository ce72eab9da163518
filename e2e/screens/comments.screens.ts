import { expect, test } from '@playwright/test';

import { fillField, pressButton, setOffline, signIn } from '../support/app';
import { findThread, openCommentMenu, postComment } from '../support/comments';
import { inspectText } from '../support/inspectScreen';
import { createMember, getDemoMember } from '../support/members';

test('a thread, its composer and blocking', async ({ page }) => {
  const { path } = await findThread('Legs and glutes');
  await signIn(page, await createMember({ displayName: undefined }), path);
  await inspectText(page, 'First time with 6 kg', 'comments-thread');

  await postComment(page, 'Thank you!');
  await inspectText(page, 'What shall we call you?', 'comments-name');
  await page.keyboard.press('Escape');
  await expect(page.getByText('What shall we call you?')).toBeHidden();
  await fillField(page, 'Your comment', 'Lovely session. '.repeat(63));
  await inspectText(page, '7 over', 'comments-too-long');
  await fillField(page, 'Your comment', '');

  await openCommentMenu(page, "Yasmin's");
  await inspectText(page, 'Report comment', 'comments-menu');
  await pressButton(page, 'Block Yasmin');
  await pressButton(page, 'Block');
  await expect(page.getByText('Yasmin is blocked')).toBeVisible();
  await page.goto('/blocked-members');
  await inspectText(page, 'Yasmin', 'comments-blocked-members');
  await pressButton(page, 'Unblock Yasmin');
  await inspectText(page, 'No one is blocked', 'comments-blocked-members-empty');
});

test('empty and offline threads', async ({ page }) => {
  await signIn(page, await createMember(), (await findThread('One-handed calm')).path);
  await inspectText(page, 'No comments yet', 'comments-empty');
  await setOffline(page, true);
  await inspectText(page, "You can post when you're back online.", 'comments-offline');
  await page.goto((await findThread('Legs and glutes')).path);
  await inspectText(page, "We couldn't load the comments", 'comments-error');
});

test('a visitor and a lapsed member', async ({ page }) => {
  const { path } = await findThread('Hips and lower back');
  await page.goto(path);
  await inspectText(page, 'Join the conversation', 'comments-visitor');
  await signIn(page, await getDemoMember('expired'), path);
  await inspectText(page, 'You can read along', 'comments-lapsed');
});
