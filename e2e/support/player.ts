import { expect, type Page } from '@playwright/test';

import type { WorkoutLog } from '../../src/domain/models';
import { pressButton, setPlaybackRate, signIn, withDevPanel } from './app';
import { findSession, syncRecords, type Member } from './members';

export const FAST_PLAYBACK_RATE = 16;

/** Presses the Play or Continue button of Session detail. */
export async function pressPlay(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Play|Continue)\b/ }).click();
}

export async function getElapsedSec(page: Page): Promise<number> {
  return Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));
}

export async function waitUntilElapsed(page: Page, positionSec: number): Promise<void> {
  await expect
    .poll(() => getElapsedSec(page), { intervals: [50], timeout: 150_000 })
    .toBeGreaterThanOrEqual(positionSec);
}

/** Plays the open video at high speed until `positionSec`, then returns to normal speed. */
export async function playUntil(page: Page, positionSec: number): Promise<void> {
  await setPlaybackRate(page, FAST_PLAYBACK_RATE);
  await page.locator('video').evaluate(async (video: HTMLVideoElement, targetSec) => {
    while (video.currentTime < targetSec && !video.ended && video.isConnected) {
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    video.playbackRate = 1;
  }, positionSec);
  await waitUntilElapsed(page, positionSec);
}

/** Taps the seek bar at `ratio` of its width. */
export async function seekTo(page: Page, ratio: number): Promise<void> {
  const seekBar = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await seekBar.evaluate((bar) => bar.getBoundingClientRect().toJSON());
  await seekBar.click({ position: { x: width * ratio, y: height / 2 } });
}

/** Completes the open session in a few seconds: plays a minute, skips past 90% and saves. */
export async function completeSession(page: Page): Promise<void> {
  await playUntil(page, 62);
  await seekTo(page, 0.93);
  await pressButton(page, 'Save my session');
  await expect(page.locator('video')).toHaveCount(0);
}

/** Signs in and opens Session detail of the session named `title`. */
export async function openSession(page: Page, member: Member, title: string): Promise<void> {
  const { id } = await findSession(title);
  await signIn(page, member, `/sessions/${id}`);
}

export async function getServerLogs(member: Member): Promise<WorkoutLog[]> {
  return ((await syncRecords(member)).workoutLogs ?? []) as WorkoutLog[];
}

export function toggleDevSwitch(page: Page, name: string): Promise<void> {
  return withDevPanel(page, () => page.getByRole('switch', { name, exact: true }).click());
}
