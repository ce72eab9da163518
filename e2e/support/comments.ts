import { test, type Page } from '@playwright/test';

import type { Comment, CommentPage } from '../../src/domain/models';
import { fillField, pressButton } from './app';
import { callApi, createMember, findSession, getCatalogue, type Member } from './members';

export async function findThread(sessionTitle: string) {
  return getThread((await findSession(sessionTitle)).id);
}

/** Tests share one database, so each worker takes unused threads from its own share of the sessions. */
export async function findEmptyThread() {
  const { parallelIndex, config } = test.info();
  const candidates = (await getCatalogue()).sessions
    .filter(({ level }) => level === 'advanced')
    .filter((_session, index) => index % config.workers === parallelIndex);
  const reader = await createMember({ hasTrial: false });
  for (const { id } of candidates) {
    const thread = getThread(id);
    const { comments } = await callApi<CommentPage>(`GET ${thread.path}`, { member: reader });
    if (comments.length === 0) return thread;
  }
  throw new Error(`All ${candidates.length} threads of worker ${parallelIndex} have comments`);
}

function getThread(sessionId: string) {
  const sessionPath = `/sessions/${sessionId}`;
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
