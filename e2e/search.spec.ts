import { expect, test, type Page } from '@playwright/test';

import { signIn } from './support/app';
import { createMember, getCatalogue } from './support/members';
import { chooseFilter } from './support/search';

const getRows = (page: Page) => page.getByRole('button', { name: /, \d+ min, / });

async function getMountedTitles(page: Page): Promise<string[]> {
  const labels = await getRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  return labels.map((label) => label.replace(/, \d+ min, .*/, ''));
}

test('acceptance check 3: filters combine, and clearing them restores the full list', async ({
  page,
}) => {
  const { sessions } = await getCatalogue();
  const expectedTitles = sessions
    .filter(
      ({ activity, durationSec, equipment }) =>
        activity === 'pilates' && durationSec < 630 && equipment.join() === 'none',
    )
    .map(({ title }) => title);
  await signIn(page, await createMember(), '/search');

  await chooseFilter(page, 'Activity', 'Pilates');
  await chooseFilter(page, 'Duration', '≤ 10 min');
  await chooseFilter(page, 'Equipment', 'No equipment');

  await expect(page.getByText(`${expectedTitles.length} sessions`, { exact: true })).toBeVisible();
  const seenTitles = new Set<string>();
  // The list is virtualised, so the titles are collected while it scrolls.
  await expect(async () => {
    for (const title of await getMountedTitles(page)) seenTitles.add(title);
    await getRows(page).last().scrollIntoViewIfNeeded();
    expect([...seenTitles].sort()).toEqual(expectedTitles.sort());
  }).toPass({ timeout: 15_000 });

  await page.getByRole('button', { name: 'Clear filters' }).click();
  // The console's test may publish more sessions meanwhile.
  await expect(page.getByText(/^96\d sessions$/)).toBeVisible();
});

test('a visitor finds a locked session whatever the case, accents and word order', async ({
  page,
}) => {
  await page.goto('/search');
  await page.getByRole('textbox', { name: 'Search sessions' }).fill(' PILATÈS  core');

  await page.getByRole('button', { name: /^Core pilates, .*Locked$/ }).click();

  await expect(page.getByRole('heading', { name: 'Core pilates' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
});
