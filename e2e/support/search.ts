import { expect, type Page } from '@playwright/test';

export async function chooseFilter(
  page: Page,
  groupTitle: string,
  optionLabel: string,
): Promise<void> {
  await page.getByRole('button', { name: `${groupTitle} filter` }).click();
  await page.getByRole('checkbox', { name: optionLabel, exact: true }).click();
  await page.getByRole('button', { name: /^Show / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
