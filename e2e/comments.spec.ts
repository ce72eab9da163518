import { expect, test, type Page } from '@playwright/test';

import type { CommentPage } from '../src/domain/models';
import { fillField, getVisibleText, pressButton, setOffline, signIn } from './support/app';
import { confirmMenuItem, findEmptyThread, openCommentMenu, postComment } from './support/comments';
import { callApi, createMember, getDemoMember } from './support/members';

const POSTS_PER_MINUTE = 5;

async function getTextTop(page: Page, text: string): Promise<number> {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.getBoundingClientRect().top);
}

/** A thread with one comment, "Buy my tea", by Kim. */
async function createKimsThread() {
  const thread = await findEmptyThread();
  const comment = await thread.addComment(await createMember({ displayName: 'Kim' }), 'Buy my tea');
  return { ...thread, comment };
}

test('acceptance check 8: 1,001 characters are blocked; a valid comment is last and can be deleted', async ({
  page,
}) => {
  const { sessionPath } = await createKimsThread();
  await signIn(page, await createMember(), sessionPath);
  await pressButton(page, '1 comment');

  await postComment(page, '💪'.repeat(1001));
  await expect(page.getByText('Keep it to 1,000 characters or fewer.')).toBeVisible();

  await postComment(page, 'Loved it');
  await expect(page.getByRole('heading', { name: '2 comments' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your comment' })).toHaveValue('');
  expect(await getTextTop(page, 'Loved it')).toBeGreaterThan(await getTextTop(page, 'Buy my tea'));

  await openCommentMenu(page, 'your');
  await confirmMenuItem(page, 'Delete comment');
  await expect(page.getByText('comment removed')).toBeVisible();
  await expect(page.getByText('Loved it')).toBeHidden();
});

test('a first comment reaches another member live, under the name just chosen', async ({
  page,
  browser,
}) => {
  const { path } = await findEmptyThread();
  const readerPage = await browser.newPage();
  await Promise.all([
    signIn(readerPage, await createMember(), path),
    signIn(page, await createMember({ displayName: undefined }), path),
  ]);
  await expect(readerPage.getByText('No comments yet')).toBeVisible();

  await postComment(page, '<b>So calm</b>');
  await fillField(page, 'Display name', 'Noor');
  await pressButton(page, 'Save and post');

  await expect(readerPage.getByText('<b>So calm</b>')).toBeVisible();
  await expect(readerPage.getByText('Noor', { exact: true })).toBeVisible();
  await readerPage.close();
});

test('a long thread opens at the newest, loads upward and keeps its position', async ({ page }) => {
  const { path, addComment } = await findEmptyThread();
  const authors = await Promise.all(Array.from({ length: 7 }, () => createMember()));
  let noteNumber = 0;
  for (const author of authors) {
    for (let index = 0; index < POSTS_PER_MINUTE; index += 1) {
      await addComment(author, `Note ${(noteNumber += 1)}`);
    }
  }
  await signIn(page, await createMember(), path);
  await expect(page.getByText('Note 35')).toBeInViewport();

  await page.getByText('Note 31').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
  const initialTop = await getTextTop(page, 'Note 3');
  await addComment(await createMember(), 'Newest');

  await expect(page.getByRole('button', { name: 'New comments' })).toBeVisible();
  expect(await getTextTop(page, 'Note 3')).toBeCloseTo(initialTop, -1);
  await pressButton(page, 'New comments');
  await expect(page.getByText('Newest')).toBeInViewport();
});

test('the third report hides a comment, in the offline copy too', async ({ page }) => {
  const { sessionPath, comment } = await createKimsThread();
  for (const member of await Promise.all([createMember(), createMember()])) {
    await callApi(`POST /comments/${comment.id}/report`, { member });
  }
  await signIn(page, await createMember(), sessionPath);
  await pressButton(page, '1 comment');

  await openCommentMenu(page, "Kim's");
  await confirmMenuItem(page, 'Report comment');
  await expect(page.getByText('comment hidden')).toBeVisible();

  await pressButton(page, 'Back');
  await setOffline(page, true);
  await page.getByRole('button', { name: /comment/i }).click();
  await expect(page.getByText('comment hidden')).toBeVisible();
  await expect(page.getByText('Buy my tea')).toBeHidden();
});

test('a block removes a member’s comments until it is undone in Profile', async ({ page }) => {
  const { path } = await createKimsThread();
  await signIn(page, await createMember(), path);

  await openCommentMenu(page, "Kim's");
  await confirmMenuItem(page, 'Block Kim');
  await expect(page.getByText('No comments yet')).toBeVisible();

  await page.goto('/profile');
  await pressButton(page, 'Blocked members');
  await pressButton(page, 'Unblock Kim');
  await expect(getVisibleText(page, 'No one is blocked')).toBeVisible();
  await page.goto(path);
  await expect(page.getByText('Buy my tea')).toBeVisible();
});

test('a coach hides a comment from members', async ({ page }) => {
  const { path } = await createKimsThread();
  await signIn(page, await getDemoMember('coach'), path);

  await openCommentMenu(page, "Kim's");
  await confirmMenuItem(page, 'Hide comment');

  await expect(page.getByText('comment hidden')).toBeVisible();
  const { comments } = await callApi<CommentPage>(`GET ${path}`, { member: await createMember() });
  expect(comments).toMatchObject([{ status: 'hidden', text: '' }]);
});
