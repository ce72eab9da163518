import { expect, test } from '@playwright/test';

import { setOffline } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember } from '../support/members';
import {
  getButton,
  openSession,
  playUntil,
  pressPlay,
  seekTo,
  toggleDevSwitch,
  waitUntilElapsed,
} from '../support/player';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test('player and Session Complete', async ({ page }) => {
  const birthDate = new Date(Date.now() - 200 * 86_400_000).toISOString().slice(0, 10);
  await openSession(
    page,
    await createMember({ stage: 'postpartum', birthDate }),
    'Legs and glutes',
  );
  await toggleDevSwitch(page, 'Cast receiver');
  await pressPlay(page);
  await page.getByRole('button', { name: /^Got it/ }).click();

  await getButton(page, 'Finish').click();
  await expect(page.getByText('Too short to record')).toBeVisible();
  await inspectScreen(page, 'player-too-short');
  await getButton(page, 'Keep going').click();

  await playUntil(page, 62);
  await seekTo(page, 0.38);
  await waitUntilElapsed(page, 458);
  await inspectScreen(page, 'player-portrait');

  await page.setViewportSize(LANDSCAPE);
  await expect(getButton(page, 'Show controls')).toBeVisible();
  await expect(page.getByLabel('Pause')).toHaveCount(0);
  await inspectScreen(page, 'player-landscape-faded');
  await getButton(page, 'Show controls').click({ position: { x: 100, y: 150 } });
  await getButton(page, 'Pause').click();
  await inspectScreen(page, 'player-landscape');
  await page.setViewportSize(PORTRAIT);

  await getButton(page, 'Player options').click();
  await page.getByRole('switch', { name: 'Mute the coach' }).click();
  await inspectScreen(page, 'player-options');
  await getButton(page, 'Done').click();

  await getButton(page, 'When to stop').click();
  await expect(page.getByText('Heavy bleeding')).toBeVisible();
  await inspectScreen(page, 'player-symptoms');
  await getButton(page, 'Got it').click();

  await getButton(page, 'Cast').click();
  await expect(page.getByText('Playing on Living room TV')).toBeVisible();
  await inspectScreen(page, 'player-casting');
  await getButton(page, 'Stop casting').click();

  await getButton(page, 'Finish').click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await inspectScreen(page, 'player-complete');
  await page.setViewportSize(LANDSCAPE);
  await inspectScreen(page, 'player-complete-landscape');
});

test('player without chapters, and its interruptions', async ({ page }) => {
  await openSession(page, await createMember(), 'Just breathe');
  await page.route('**/videos/**', (route) => route.fulfill({ status: 404 }));
  await pressPlay(page);
  await expect(page.getByText('This video won’t play')).toBeVisible();
  await inspectScreen(page, 'player-failed');

  await setOffline(page, true);
  await expect(page.getByText('Connect to play this video')).toBeVisible();
  await inspectScreen(page, 'player-offline');
  await page.unroute('**/videos/**');
  await setOffline(page, false);

  await playUntil(page, 62);
  await inspectScreen(page, 'player-no-chapters');

  await getButton(page, 'Lock the screen').click();
  await expect(page.getByLabel('Pause')).toHaveCount(0);
  await inspectScreen(page, 'player-locked');
  await getButton(page, 'Hold to unlock').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Hold to unlock')).toBeHidden();
  await page.mouse.up();

  await page.route('**/videos/**', () => undefined);
  await seekTo(page, 0.8);
  await expect(page.getByText('Buffering…')).toBeVisible();
  await inspectScreen(page, 'player-buffering');

  await getButton(page, 'Close player').click();
  await expect(getButton(page, 'Continue later')).toBeVisible();
  await inspectScreen(page, 'player-leave');

  await getButton(page, 'Continue later').click();
  await inspectText(page, 'Start over', 'session-resume');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Continue, Just breathe/ })).toBeVisible();
  await inspectScreen(page, 'home-continue');
});
