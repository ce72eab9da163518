import { expect, test } from '@playwright/test';

import { getButton, pressButton } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';
import { createMember } from '../support/members';
import {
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

  await pressButton(page, 'Finish');
  await expect(page.getByText('Too short to record')).toBeVisible();
  await inspectScreen(page, 'player-too-short');
  await pressButton(page, 'Keep going');

  await playUntil(page, 62);
  await seekTo(page, 0.38);
  await waitUntilElapsed(page, 458);
  await inspectScreen(page, 'player-portrait');

  await page.setViewportSize(LANDSCAPE);
  await expect(getButton(page, 'Show controls')).toBeVisible();
  await expect(page.getByLabel('Pause')).toHaveCount(0);
  await inspectScreen(page, 'player-landscape-faded');
  await getButton(page, 'Show controls').click({ position: { x: 100, y: 150 } });
  await pressButton(page, 'Pause');
  await inspectScreen(page, 'player-landscape');
  await page.setViewportSize(PORTRAIT);

  await pressButton(page, 'Player options');
  await page.getByRole('switch', { name: 'Mute the coach' }).click();
  await inspectScreen(page, 'player-options');
  await pressButton(page, 'Done');

  await pressButton(page, 'When to stop');
  await expect(page.getByText('Heavy bleeding')).toBeVisible();
  await inspectScreen(page, 'player-symptoms');
  await pressButton(page, 'Got it');

  await pressButton(page, 'Finish');
  await page.getByRole('radio', { name: 'Good' }).click();
  await inspectScreen(page, 'player-complete');
  await page.setViewportSize(LANDSCAPE);
  await inspectScreen(page, 'player-complete-landscape');
});
