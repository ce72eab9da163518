import { expect, type Locator, type Page } from '@playwright/test';

import type { SyncRequest } from '../../src/domain/models';
import { API_URL } from './environment';
import { PASSWORD, type Member } from './members';

/** Signs in through the form, then opens the deep link `path` when one is given. */
export async function signIn(
  page: Page,
  member: Pick<Member, 'email'>,
  path?: string,
): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(member.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
  if (path) await page.goto(path);
}

/**
 * Disconnects the app from the API and reports no connection to it. The preview's own files stay
 * reachable, as a phone's bundle does, so the page can be reloaded while offline.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);

  const reportConnectivity = (isOnline: boolean) => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  };
  await page.addInitScript(reportConnectivity, !isOffline);
  await page.evaluate(reportConnectivity, !isOffline);
}

/** Makes the server reject every log that `page` sends. The app's forms accept only valid ones. */
export async function invalidateSentLogs(page: Page): Promise<void> {
  await page.route(`${API_URL}/sync`, (route) => {
    const request: SyncRequest = route.request().postDataJSON();
    request.changes.workoutLogs?.forEach((log) => Object.assign(log, { loadsKg: 900 }));
    return route.continue({ postData: request });
  });
}

/** Opens the dev panel, runs `action` and closes the panel. */
export async function withDevPanel(page: Page, action: () => Promise<unknown>): Promise<void> {
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await action();
  await page.getByRole('button', { name: 'Close dev panel' }).click();
}

/** Waits until the video is playing, then speeds it up. */
export async function setPlaybackRate(page: Page, playbackRate: number): Promise<void> {
  const video = page.locator('video');
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => !element.paused && element.readyState > 2),
    )
    .toBe(true);
  await video.evaluate(
    (element: HTMLVideoElement, rate) => (element.playbackRate = rate),
    playbackRate,
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Text on the top screen. Screens under it stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}
