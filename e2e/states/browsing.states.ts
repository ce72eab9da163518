import { expect, test } from '@playwright/test';

import type { Catalogue } from '../../src/domain/models';
import { getVisibleText, pressButton, setOffline, signIn } from '../support/app';
import { inspectScreen, inspectSkeleton, inspectText } from '../support/inspectScreen';
import { createMember, findSession, getDemoMember } from '../support/members';
import { findProgram } from '../support/programs';
import { lengthenCatalogueText, rewriteReplies, stubApiRequests } from '../support/screenStates';

const CATALOGUE_SCREENS = {
  home: '/home',
  programs: '/programs',
  'programs-detail': '/programs/unknown',
  search: '/search',
  favourites: '/favourites',
  planner: '/planner',
  session: '/sessions/unknown',
};

for (const outcome of ['pending', 'failed'] as const) {
  test(`the first catalogue request is ${outcome}`, async ({ page }) => {
    await stubApiRequests(page, '/catalogue', outcome);
    await stubApiRequests(page, '/sessions/*', outcome);
    await signIn(page, await createMember());
    for (const [name, path] of Object.entries(CATALOGUE_SCREENS)) {
      await page.goto(path);
      if (outcome === 'failed') await inspectText(page, 'Retry', `${name}-error`);
      else await inspectSkeleton(page, `${name}-loading`);
    }
  });
}

test('an empty catalogue', async ({ page }) => {
  await rewriteReplies<Catalogue>(page, '/catalogue', () => ({ sessions: [], programs: [] }));
  await page.goto('/home');
  await inspectText(page, 'Check again', 'home-empty');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, 'No programs here yet', 'programs-empty');
  await page.getByRole('tab', { name: 'Search' }).click();
  await inspectText(page, 'Sessions are on their way', 'search-no-sessions');
  await page.goto('/programs/unknown');
  await inspectText(page, 'This program is no longer available', 'programs-detail-missing');
  await page.goto('/sessions/unknown');
  await inspectText(page, 'find this session', 'session-missing');
});

test('a visitor', async ({ page }) => {
  await page.goto('/home');
  await inspectText(page, 'A good place to start', 'home-visitor');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, 'Locked', 'programs-locked');
  await pressButton(page, /^The First Year/);
  await inspectText(page, 'Start program', 'programs-detail-visitor');

  await page.goto('/search');
  await inspectText(page, 'Calm before sleep', 'search-locked');
  await page.getByRole('button', { name: /^Calm before sleep, .*Locked$/ }).click();
  await inspectText(page, /exercises$/, 'session-locked');

  await page.goto('/favourites');
  await inspectText(page, 'Keep the sessions you love', 'favourites-visitor');
  await page.goto('/planner');
  await inspectText(page, 'Make time for you', 'planner-visitor');
});

test('a lapsed member', async ({ page }) => {
  await signIn(page, await getDemoMember('expired'), '/home');
  await inspectText(page, 'How long have you got?', 'home-lapsed');
  await pressButton(page, 'Favourites');
  await inspectText(page, /^\d+ sessions?$/, 'favourites-locked');
});

test('a father', async ({ page }) => {
  await signIn(page, await getDemoMember('father'));
  await inspectText(page, 'Functional Dad', 'home-father');
});

test('offline', async ({ page }) => {
  await signIn(page, await getDemoMember('postpartum'));
  await expect(getVisibleText(page, 'Next in your program')).toBeVisible();
  await setOffline(page, true);
  await inspectText(page, /offline/i, 'home-offline');
  await pressButton(page, 'Favourites');
  await inspectText(page, /^\d+ sessions?$/, 'favourites-offline');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Search' }).click();
  await inspectText(page, /^\d+ sessions$/, 'search-offline');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, 'Mothers', 'programs-offline');
  await pressButton(page, /^The First Year, Mothers/);
  await inspectText(page, 'Next session', 'programs-detail-offline');
});

test('text at its limits', async ({ page }) => {
  const program = await findProgram('Nine Months Strong');
  await lengthenCatalogueText(page);
  await signIn(page, await getDemoMember('pregnant'));
  await inspectText(page, 'Next in your program', 'home-long-text');
  await page.getByText('How long have you got?').evaluate((title) => title.scrollIntoView());
  await inspectScreen(page, 'home-long-text-end');
  await page.getByRole('tab', { name: 'Programs' }).click();
  await inspectText(page, /of 120 done/, 'programs-long-text');
  await page.getByRole('tab', { name: 'Search' }).click();
  await inspectText(page, /^\d+ sessions$/, 'search-long-text');
  await page.goto('/favourites');
  await inspectText(page, '3 sessions', 'favourites-long-text');
  await page.goto(`/programs/${program.id}`);
  await inspectText(page, 'Up next', 'programs-detail-long-text');
  await pressButton(page, 'Program options');
  await inspectText(page, 'Leave program', 'programs-menu-long-text');
  await pressButton(page, 'Leave program');
  await inspectText(page, 'Stay', 'programs-leave-long-text');
});

test('a screen that fails to render', async ({ page }) => {
  const { id } = await findSession('Legs and glutes');
  await rewriteReplies<object>(page, '/sessions/*', (session) => ({ ...session, chapters: null }));
  await signIn(page, await getDemoMember('pregnant'), `/sessions/${id}`);
  await inspectText(page, 'Something went wrong', 'error-boundary');
  await pressButton(page, 'Retry');
  await expect(getVisibleText(page, 'Next in your program')).toBeVisible();
});
