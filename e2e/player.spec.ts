import { expect, test, type Page } from '@playwright/test';

import { getButton, setOffline, setPlaybackRate } from './support/app';
import { callApi, createMember } from './support/members';
import {
  FAST_PLAYBACK_RATE,
  getElapsedSec,
  getServerLogs,
  openSession,
  playUntil,
  pressPlay,
  seekTo,
  toggleDevSwitch,
  waitUntilElapsed,
} from './support/player';

const getVideoPositionSec = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => Math.floor(video.currentTime));

async function pausePlayback(page: Page): Promise<number> {
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Play')).toBeVisible();
  return getElapsedSec(page);
}

test('a session interrupted in every way ends as one log with the time played', async ({
  page,
}) => {
  test.slow();
  const member = await createMember();
  await openSession(page, member, 'Your first five minutes');
  await pressPlay(page);

  await test.step('resumes 10 s earlier after a pause and a reload', async () => {
    await playUntil(page, 40);
    const pausedSec = await pausePlayback(page);
    await page.goto('/');
    await page.getByRole('button', { name: /^Continue, Your first five minutes/ }).click();
    await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThanOrEqual(pausedSec - 11);
    expect(await getElapsedSec(page)).toBeLessThan(pausedSec);
  });

  await test.step('recovers from a network drop at the same position', async () => {
    await setPlaybackRate(page, FAST_PLAYBACK_RATE);
    await setOffline(page, true);
    await expect(page.getByText('Connect to play this video')).toBeVisible();
    const droppedSec = await getElapsedSec(page);
    await setOffline(page, false);
    await waitUntilElapsed(page, droppedSec + 1);
    await expect(page.getByText('Connect to play this video')).toBeHidden();
  });

  await test.step('keeps the position on the receiver and back', async () => {
    await expect(getButton(page, 'Cast')).toBeHidden();
    await toggleDevSwitch(page, 'Cast receiver');
    const phoneSec = await getElapsedSec(page);
    await getButton(page, 'Cast').click();
    await expect(page.getByText('Playing on Living room TV')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
    await waitUntilElapsed(page, phoneSec + 3);

    await getButton(page, 'Stop casting').click();
    await expect(getButton(page, 'Play')).toBeVisible();
    const televisionSec = await getElapsedSec(page);
    await expect.poll(() => getVideoPositionSec(page)).toBe(televisionSec);
    await getButton(page, 'Play').click();
  });

  await setPlaybackRate(page, FAST_PLAYBACK_RATE);
  await waitUntilElapsed(page, 300);
  await getButton(page, 'Save my session').click();

  // 300 s of video, and the 10 s that were played twice.
  await expect
    .poll(() => getServerLogs(member))
    .toMatchObject([{ activeSec: 310, isCompleted: true }]);
});

test('seeking adds no active time', async ({ page }) => {
  const member = await createMember();
  await openSession(page, member, 'Your first five minutes');
  await pressPlay(page);
  await playUntil(page, 62);
  const playedSec = await pausePlayback(page);

  await getButton(page, 'Next exercise').click();
  await seekTo(page, 0.95);
  await getButton(page, 'Save my session').click();

  // The timer rounds down and the log rounds to the nearest second.
  await expect
    .poll(() => getServerLogs(member))
    .toMatchObject([{ activeSec: expect.closeTo(playedSec + 0.5, -0.5), isCompleted: true }]);
});

test('a refused video URL is reloaded, also after the entitlement has expired', async ({
  page,
}) => {
  const member = await createMember();
  await openSession(page, member, 'Feel-good cardio');
  await pressPlay(page);
  await playUntil(page, 15);

  await callApi('POST /dev/billing/events', { member, body: { type: 'expired' } });
  await page.route('**/videos/**', (route) => route.fulfill({ status: 403 }));
  await page.route('**/playback', async (route) => {
    await page.unroute('**/videos/**');
    await route.continue();
  });
  const playbackReply = page.waitForResponse(
    (reply) => reply.url().endsWith('/playback') && reply.status() === 403,
  );
  await setPlaybackRate(page, FAST_PLAYBACK_RATE);

  await playbackReply;
  await waitUntilElapsed(page, (await getElapsedSec(page)) + 2);
});
