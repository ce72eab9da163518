import { expect, test } from '@playwright/test';

import { getButton, setPlaybackRate } from './support/app';
import { createMember, getDemoMember, syncRecords } from './support/members';
import {
  FAST_PLAYBACK_RATE,
  getServerLogs,
  openSession,
  playUntil,
  pressPlay,
} from './support/player';

const BLANK_SEGMENT_PATH = 'e2e/support/blank.mpegts';

test('acceptance check 2: Play opens the Paywall when the entitlement has expired', async ({
  page,
}) => {
  await openSession(page, await getDemoMember('expired'), 'Your first five minutes');

  await pressPlay(page);

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('acceptance check 4: 20 minutes at MET 6 and 70 kg log 140 kcal in Stats', async ({
  page,
}) => {
  // 75 s of playback at best, and several times that on a busy machine.
  test.setTimeout(600_000);
  const member = await createMember();
  const updatedAt = new Date(Date.parse(member.user.profile.updatedAt) + 1).toISOString();
  await syncRecords(member, { profiles: [{ ...member.user.profile, weightKg: 70, updatedAt }] });
  // Decoding 20 minutes of 720p would take most of a core, so each segment is a small blank one.
  await page.route('**/videos/**/*.ts', (route) => route.fulfill({ path: BLANK_SEGMENT_PATH }));
  await openSession(page, member, 'Feel-good cardio');

  await pressPlay(page);
  await setPlaybackRate(page, FAST_PLAYBACK_RATE);
  await expect(getButton(page, 'Keep going')).toBeVisible({ timeout: 450_000 });
  await expect(getButton(page, 'Keep going')).toBeHidden({ timeout: 90_000 });
  await expect(page.getByText('140', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Good' }).click();
  await getButton(page, 'Save my session').click();

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect
    .poll(() => getServerLogs(member))
    .toMatchObject([{ activeSec: 1200, calories: 140, isCompleted: true, feeling: 4 }]);
  await page.goto('/progress');
  await expect(page.getByRole('group', { name: 'Calories: 140', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Feel-good cardio/ })).toBeVisible();
});

test('acceptance check 5: leaving after 30 seconds creates no log', async ({ page }) => {
  const member = await createMember();
  await openSession(page, member, 'Your first five minutes');

  await pressPlay(page);
  await playUntil(page, 30);
  await getButton(page, 'Close player').click();

  await expect(page.locator('video')).toHaveCount(0);
  const syncReply = page.waitForResponse('**/sync');
  await page.reload();
  await syncReply;
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await getServerLogs(member)).toEqual([]);
});
