import { execFileSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

import type { Comment, CommentPage } from '../src/domain/models';
import { fillField, pressButton, setPlaybackRate, signIn } from './support/app';
import { API_URL } from './support/environment';
import { callApi, createMember, findSession, PASSWORD } from './support/members';

test.use({ viewport: { width: 1280, height: 800 } });

/** A real five-minute MOV, small enough to transcode in seconds. */
function createVideo(path: string) {
  const input = ['-f', 'lavfi', '-i', 'testsrc2=size=160x90:rate=2', '-t', '300'];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...input, '-preset', 'ultrafast', path]);
}

async function openConsolePage(page: Page, linkName: string) {
  await page.goto(`${API_URL}/console/`);
  await page.getByLabel('Email').fill('coach@fernwell.example');
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('navigation').getByRole('link', { name: linkName }).click();
}

async function fillSessionDetails(page: Page, title: string) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('A slow flow for early risers.');
  await page.getByLabel('Coach').selectOption({ label: 'Priya' });
  await page.getByLabel('Level').selectOption('Intermediate');
  await page.getByLabel('Activity').selectOption('Yoga');
  await page.getByRole('checkbox', { name: 'Mat' }).check();
  await page.getByLabel('Effort (MET)').fill('2,3');
  await page.getByRole('group', { name: 'low impact' }).getByLabel('Yes').check();
  await page.getByRole('group', { name: 'postnatal check' }).getByLabel('No').check();
}

test('a member finds and plays a video that a coach uploaded and published', async ({
  page,
}, testInfo) => {
  const title = `Harbour flow ${Date.now()}`;
  const videoPath = testInfo.outputPath(`${title}.mov`);
  createVideo(videoPath);

  await openConsolePage(page, 'Upload videos');
  await page.getByLabel('Choose videos').setInputFiles(videoPath);
  const upload = page.getByRole('listitem').filter({ hasText: title });
  await expect(upload.getByText('Ready')).toBeVisible({ timeout: 60_000 });
  await upload.getByRole('link', { name: 'Add details' }).click();
  await fillSessionDetails(page, title);
  await pressButton(page, 'Save and publish');
  await expect(page.getByText('is saved and published.')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, await createMember(), '/search');
  await fillField(page, 'Search sessions', title);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await pressButton(page, 'Play');
  await setPlaybackRate(page, 8);

  const video = page.locator('video');
  const getPosition = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(10);
  expect(await video.evaluate((element: HTMLVideoElement) => element.duration)).toBeCloseTo(300, 0);
});

test('a coach restores a comment that three reports hid', async ({ page }) => {
  const text = `Tough but worth it ${Date.now()}`;
  const threadPath = `/sessions/${(await findSession('Hill repeats at home')).id}/comments`;
  const [author, ...reporters] = await Promise.all(Array.from({ length: 4 }, () => createMember()));
  const { id } = await callApi<Comment>(`POST ${threadPath}`, { member: author, body: { text } });
  for (const member of reporters) await callApi(`POST /comments/${id}/report`, { member });
  const getVisibleText = async () => {
    const { comments } = await callApi<CommentPage>(`GET ${threadPath}`, { member: reporters[0] });
    return comments.find((comment) => comment.id === id)?.text;
  };
  expect(await getVisibleText()).toBe('');

  await openConsolePage(page, 'Comments');
  const reportedComment = page.getByRole('article').filter({ hasText: text });
  await reportedComment.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('The comment is visible')).toBeVisible();
  expect(await getVisibleText()).toBe(text);
});

test('a coach orders sessions into the weeks of a new program', async ({ page }) => {
  await openConsolePage(page, 'Programs');
  await page.getByRole('link', { name: 'Add a program' }).click();
  await page.getByLabel('Title').fill(`Draft program ${Date.now()}`);
  await page.getByLabel('Level').selectOption('Beginner');
  for (const title of ['Desk break', 'Mini flow', 'Drift off']) {
    await page.getByRole('searchbox', { name: 'Search the library' }).fill(title);
    await pressButton(page, `Add ${title}`);
  }
  await pressButton(page, 'Add a week');
  await pressButton(page, 'Move Mini flow earlier');
  const weeks = page.locator('.week');
  await weeks.getByText('Desk break').dragTo(weeks.nth(1));

  await pressButton(page, 'Save');

  await expect(page.getByText('is saved.')).toBeVisible();
  await expect(weeks.nth(0).locator('strong')).toHaveText(['Mini flow', 'Drift off']);
  await expect(weeks.nth(1).locator('strong')).toHaveText(['Desk break']);
});

test('on a phone, the menu leads to a program whose controls fit the screen', async ({ page }) => {
  await openConsolePage(page, 'Overview');
  await page.setViewportSize({ width: 390, height: 844 });

  await pressButton(page, 'Menu');
  await page.getByRole('navigation').getByRole('link', { name: 'Programs' }).click();
  await page.getByRole('link', { name: 'First Steps' }).click();

  const removeButton = page.getByRole('button', { name: /^Remove / }).first();
  const box = await removeButton.boundingBox();
  expect(box && box.x + box.width).toBeLessThan(390);
});
