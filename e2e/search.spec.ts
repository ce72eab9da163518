import { expect, test, type Page } from '@playwright/test';

import { signIn } from './support/app';
import { createMember, getCatalogue } from './support/members';
import { chooseFilter } from './support/search';

const getRows = (page: Page) => page.getByRole('button', { name: /, \d+ min, / });

test('filters combine, and clearing them restores the full list', async ({ page }) => {
  const { sessions } = await getCatalogue();
  const expectedTitles = sessions
    .filter(
      ({ activity, durationSec, equipment }) =>
        activity === 'pilates' && durationSec < 630 && equipment.join() === 'none',
    )
    .map(({ title }) => title);
  await signIn(page, await createMember(), '/search');
  const fullCount = page.getByText(/^[\d,]{3,} sessions$/);
  const fullCountText = await fullCount.innerText();

  await chooseFilter(page, 'Activity', 'Pilates');
  await chooseFilter(page, 'Duration', '≤ 10 min');
  await chooseFilter(page, 'Equipment', 'No equipment');

  await expect(getRows(page)).toHaveCount(expectedTitles.length);
  const labels = await getRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ''));
  const titles = labels.map((label) => label.replace(/, \d+ min, .*/, ''));
  expect(titles.sort()).toEqual(expectedTitles.sort());

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(fullCount).toHaveText(fullCountText);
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
