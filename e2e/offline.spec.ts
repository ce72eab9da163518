import { expect, test, type Page } from '@playwright/test';

import { setOffline, signIn } from './support/app';
import { createMember, findSession, syncRecords } from './support/members';

const TITLE = 'Wake-up core';

async function saveNote(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Personal note' }).fill(text);
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 10: a favourite and a note made offline survive a reload and sync on reconnection', async ({
  page,
}) => {
  const [member, session] = await Promise.all([createMember(), findSession(TITLE)]);
  await signIn(page, member, '/search');
  await page.getByRole('textbox', { name: 'Search sessions' }).fill(TITLE);
  const row = page.getByRole('button', { name: new RegExp(`^${TITLE},`) });
  await expect(row).toBeVisible();

  await setOffline(page, true);
  await row.click();
  await page.getByRole('button', { name: `Add ${TITLE} to favourites` }).click();
  await saveNote(page, 'Knees bent');
  await page.reload();

  await expect(page.getByRole('status')).toHaveText('You’re offline · 2 changes waiting');
  await expect(page.getByText('Knees bent')).toBeVisible();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText('Connect to play this video')).toBeVisible();
  expect((await syncRecords(member)).favourites ?? []).toEqual([]);

  await setOffline(page, false);

  await expect
    .poll(() => syncRecords(member))
    .toMatchObject({
      favourites: [{ id: session.id, deletedAt: null }],
      sessionNotes: [{ id: session.id, text: 'Knees bent' }],
    });
  await expect(page.getByRole('status')).toBeHidden();
});

test('a change on one phone appears on another without a refresh', async ({ page, browser }) => {
  const [member, session] = await Promise.all([createMember(), findSession(TITLE)]);
  const secondPhone = await browser.newPage();
  await Promise.all([
    signIn(page, member, `/sessions/${session.id}`),
    signIn(secondPhone, member, '/favourites'),
  ]);
  await expect(secondPhone.getByText('No favourites yet')).toBeVisible();

  await page.getByRole('button', { name: `Add ${TITLE} to favourites` }).click();
  await expect(secondPhone.getByText(TITLE)).toBeVisible();

  await secondPhone.getByRole('button', { name: `Remove ${TITLE} from favourites` }).click();
  await expect(page.getByRole('button', { name: `Add ${TITLE} to favourites` })).toBeVisible();
  await secondPhone.close();
});
