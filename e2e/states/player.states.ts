import { expect, test, type Page } from '@playwright/test';

import type { Entitlement } from '../../src/domain/models';
import { pressButton, setOffline, withDevPanel } from '../support/app';
import { API_URL } from '../support/environment';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember } from '../support/members';
import { openSession, playUntil, pressPlay, seekTo, toggleDevSwitch } from '../support/player';
import { lengthenCatalogueText, rewriteReplies, stubApiRequests } from '../support/screenStates';

const LANDSCAPE = { width: 844, height: 390 };

async function openLegsSession(page: Page): Promise<void> {
  await openSession(page, await createMember(), 'Legs and glutes');
}

async function refusePlayback(page: Page, status: number, code: string): Promise<void> {
  await page.route(`${API_URL}/sessions/*/playback`, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

test('access that has just ended', async ({ page }) => {
  await openLegsSession(page);
  await expect(page.getByText('12 exercises')).toBeVisible();
  await refusePlayback(page, 403, 'entitlement_required');
  await rewriteReplies<Entitlement>(page, '/billing/entitlement', (entitlement) => ({
    ...entitlement,
    status: 'expired',
  }));
  await pressPlay(page);
  await inspectText(page, 'See the offer', 'player-denied');
  await page.setViewportSize(LANDSCAPE);
  await inspectScreen(page, 'player-denied-landscape');
});

test('a session that has just been withdrawn', async ({ page }) => {
  await openLegsSession(page);
  await refusePlayback(page, 404, 'not_found');
  await pressPlay(page);
  await inspectText(page, 'no longer available', 'player-withdrawn');
});

test('loading', async ({ page }) => {
  await openLegsSession(page);
  await stubApiRequests(page, '/sessions/*/playback', 'pending');
  await pressPlay(page);
  await inspectText(page, 'Loading…', 'player-loading');
});

test('a broken video, and no connection', async ({ page }) => {
  await openLegsSession(page);
  await page.route('**/videos/**', (route) => route.fulfill({ status: 404 }));
  await pressPlay(page);
  await inspectText(page, 'This video won’t play', 'player-failed');
  await setOffline(page, true);
  await inspectText(page, 'Connect to play this video', 'player-offline');
});

// Sample exercises repeat their clip, so the seek goes to one that Chromium has not buffered.
test('buffering', async ({ page }) => {
  await openLegsSession(page);
  await pressPlay(page);
  await playUntil(page, 1);
  await page.route('**/videos/**', () => undefined);
  await seekTo(page, 0.7);
  await inspectText(page, 'Buffering…', 'player-buffering');
});

test('casting, and a stop on the television', async ({ page }) => {
  await openLegsSession(page);
  await toggleDevSwitch(page, 'Cast receiver');
  await pressPlay(page);
  await pressButton(page, 'Cast');
  await inspectText(page, 'Playing on Living room TV', 'player-casting');
  await withDevPanel(page, () => pressButton(page, 'Remote: stop'));
  await inspectText(page, 'Stopped on the television', 'player-stopped');
});

test('no chapters, the touch lock and leaving early', async ({ page }) => {
  await openSession(page, await createMember(), 'Just breathe');
  await pressPlay(page);
  await playUntil(page, 62);
  await inspectScreen(page, 'player-no-chapters');

  await pressButton(page, 'Lock the screen');
  await expect(page.getByLabel('Pause')).toHaveCount(0);
  await inspectScreen(page, 'player-locked');
  await page.getByText('Hold to unlock').click({ delay: 2_000 });

  await pressButton(page, 'Close player');
  await inspectText(page, 'Continue later', 'player-leave');
  await pressButton(page, 'Continue later');
  await inspectText(page, 'Start over', 'session-resume');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Continue, Just breathe/ })).toBeVisible();
  await inspectScreen(page, 'home-continue');
});

test('text at its limits', async ({ page }) => {
  await lengthenCatalogueText(page);
  const member = await createMember({ displayName: 'Maximiliane-Friederike-Adelina' });
  await openSession(page, member, 'Legs and glutes');
  await pressPlay(page);
  await playUntil(page, 62);
  await pressButton(page, 'Pause');
  await inspectScreen(page, 'player-long-text');
  await pressButton(page, 'Finish');
  await inspectText(page, 'Active time', 'player-complete-long-text');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Pause');
  await page.setViewportSize(LANDSCAPE);
  await inspectScreen(page, 'player-long-text-landscape');
});
