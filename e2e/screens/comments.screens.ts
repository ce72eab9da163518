import { expect, test } from '@playwright/test';

import { fillField, pressButton, signIn } from '../support/app';
import { findThread, openCommentMenu, postComment } from '../support/comments';
import { inspectText } from '../support/inspectScreen';
import { createMember } from '../support/members';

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
