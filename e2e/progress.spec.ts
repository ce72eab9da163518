import { expect, test, type Locator, type Page } from '@playwright/test';

import { setOffline, signIn } from './support/app';
import { API_URL } from './support/environment';
import { createMember, syncRecords } from './support/members';
import {
  createRotatedJpeg,
  getIllustrationPath,
  listPhotos,
  pickPhoto,
  uploadPhoto,
} from './support/progress';

const PHOTOS_PATH = '/progress?tab=photos';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function expectImageSize(tile: Locator, expected: [number, number]) {
  const readSize = (image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight];
  await expect.poll(() => tile.locator('img').last().evaluate(readSize)).toEqual(expected);
}

test('acceptance check 9: 500 cm is refused, and 72 cm is saved and shown on the trend', async ({
  page,
}) => {
  const member = await createMember();
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('tab', { name: 'Measurements' }).click();
  await getButton(page, 'Add my first entry').click();

  await page.getByRole('textbox', { name: 'Waist' }).fill('500');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a value between 20 and 250 cm.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Waist' }).fill('72');
  await getButton(page, 'Save').click();
  const trend = page.getByRole('img', { name: /^Waist trend: 72 cm on / });
  await expect(trend.locator('circle')).toBeVisible();
  await expect
    .poll(async () => (await syncRecords(member)).measurements)
    .toMatchObject([{ waistCm: 72, weightKg: null }]);
});

test('a photo added offline survives a reload and is uploaded once, upright', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, PHOTOS_PATH);
  await expect(page.getByText('No photos yet')).toBeVisible();
  await setOffline(page, true);

  await pickPhoto(page, { name: 'portrait.jpg', buffer: await createRotatedJpeg(page) });
  await page.getByRole('radio', { name: 'Side' }).click();
  await page.getByLabel('Date').fill('2026-06-12');
  await getButton(page, 'Save photo').click();
  const queuedTile = getButton(page, 'Side photo, 12 June 2026, Waiting');
  await expect(queuedTile).toBeVisible();

  await page.goto(PHOTOS_PATH);
  await expectImageSize(queuedTile, [1536, 2048]);

  await setOffline(page, false);
  await expectImageSize(getButton(page, 'Side photo, 12 June 2026'), [360, 480]);
  expect(await listPhotos(member)).toMatchObject([
    { date: '2026-06-12', pose: 'side', width: 1536, height: 2048 },
  ]);
});

test('photos deleted offline stay deleted after a reload and a reconnection', async ({ page }) => {
  const member = await createMember();
  await uploadPhoto(member, '2026-01-05', 'back', 'yoga-tree');
  await signIn(page, member, PHOTOS_PATH);
  await expect(getButton(page, /^Back photo/)).toBeVisible();
  await setOffline(page, true);
  await pickPhoto(page, getIllustrationPath('barre-arabesque'));
  await getButton(page, 'Save photo').click();

  for (const name of [/^Front photo/, /^Back photo/]) {
    await getButton(page, name).click();
    await getButton(page, 'Delete photo').click();
    await getButton(page, 'Delete').click();
  }
  await expect(page.getByText('No photos yet')).toBeVisible();

  await page.goto(PHOTOS_PATH);
  await setOffline(page, false);
  await expect.poll(() => listPhotos(member)).toEqual([]);
  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('an image whose token has expired loads after a refresh', async ({ page }) => {
  const member = await createMember();
  await uploadPhoto(member, '2026-01-05', 'front', 'yoga-tree');
  await page.route(
    `${API_URL}/photos/*/image*`,
    (route) => route.continue({ headers: { authorization: 'Bearer expired' } }),
    { times: 1 },
  );
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Progress' }).click();
  const refresh = page.waitForResponse(`${API_URL}/auth/refresh`);
  await page.getByRole('tab', { name: 'Photos' }).click();
  expect((await refresh).status()).toBe(200);
  await expectImageSize(getButton(page, /^Front photo/), [480, 270]);
});

test('two dates are compared side by side and with a slider', async ({ page }) => {
  const member = await createMember();
  await uploadPhoto(member, '2026-01-05', 'front', 'yoga-tree');
  await uploadPhoto(member, '2026-06-05', 'front', 'barre-arabesque');
  await signIn(page, member, PHOTOS_PATH);
  await getButton(page, 'Compare').click();
  await expect(page.getByRole('img', { name: 'Front photo, 5 January 2026' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Front photo, 5 June 2026' })).toBeVisible();

  await page.getByRole('radio', { name: 'Slider' }).click();
  const slider = page.getByRole('slider');
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(90, 350, { steps: 5 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '20');
});
