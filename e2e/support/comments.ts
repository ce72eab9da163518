import type { Page } from '@playwright/test';

import type { Comment } from '../../src/domain/models';
import { fillField, pressButton } from './app';
import { callApi, findSession, type Member } from './members';

/** Tests share one database, so each test that posts uses a session of its own. */
export async function findThread(sessionTitle: string) {
  const sessionPath = `/sessions/${(await findSession(sessionTitle)).id}`;
  const path = `${sessionPath}/comments`;
  const addComment = (member: Member, text: string) =>
    callApi<Comment>(`POST ${path}`, { member, body: { text } });
  return { sessionPath, path, addComment };
}

export async function postComment(page: Page, text: string): Promise<void> {
  await fillField(page, 'Your comment', text);
  await pressButton(page, 'Post comment');
}

/** `owner` is "your" or a possessive name, such as "Kim's". */
export function openCommentMenu(page: Page, owner: string): Promise<void> {
  return pressButton(page, `Options for ${owner} comment`);
}

/** Selects the open menu's item `label` and confirms it with the label's first word. */
export async function confirmMenuItem(page: Page, label: string): Promise<void> {
  await pressButton(page, label);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: label.split(' ')[0] })
    .click();
}
