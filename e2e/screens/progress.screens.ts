import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { buildMeasurement, buildWorkoutLog } from '../../test/builders';
import { fillField, pressButton, setOffline, signIn } from '../support/app';
import { inspectScreen, inspectText } from '../support/inspectScreen';
import { createMember, getCatalogue, syncRecords } from '../support/members';
import { getIllustrationPath, getPastDate, pickPhoto, uploadPhoto } from '../support/progress';

const LOG_DAYS_AGO = [0, 1, 3, 8, 9, 10, 12, 22, 24, 25, 29, 31, 37, 38, 44, 46, 51, 60, 66];

test('statistics and measurements', async ({ page }) => {
  const member = await createMember();
  const { sessions } = await getCatalogue();
  const workoutLogs = LOG_DAYS_AGO.map((daysAgo, index) => {
    const { id: sessionId, durationSec = 600 } = sessions[index * 41] ?? {};
    return buildWorkoutLog({
      id: randomUUID(),
      sessionId,
      startedAt: subDays(new Date(), daysAgo).toISOString(),
      activeSec: durationSec,
      calories: Math.round(durationSec / 16),
      isCaloriesEstimated: daysAgo > 50,
    });
  });
  const measurements = [
    { date: getPastDate(100), waistCm: 76, weightKg: 68 },
    { date: getPastDate(77), waistCm: 75 },
    { date: getPastDate(55), waistCm: 74.5 },
    { date: getPastDate(26), waistCm: 73, weightKg: 66.4 },
    { date: getPastDate(1), waistCm: 72, hipsCm: 98 },
  ].map((entry) => buildMeasurement({ id: randomUUID(), ...entry }));
  await syncRecords(member, { workoutLogs, measurements });

  await signIn(page, member, '/progress');
  await inspectText(page, 'By activity', 'progress-stats');
  await page.getByRole('button', { name: /Yesterday/ }).scrollIntoViewIfNeeded();
  await inspectText(page, 'History', 'progress-history');

  await page.getByRole('tab', { name: 'Measurements' }).click();
  await inspectText(page, /^−4 cm since/, 'progress-measurements');
  await page.getByRole('radio', { name: 'Hips' }).click();
  await inspectText(page, /^First entry/, 'progress-trend-single');

  await page.getByRole('button', { name: /Hips 98 cm$/ }).click();
  await fillField(page, 'Weight', '650');
  await pressButton(page, 'Save');
  await inspectText(page, 'Enter a value between 20 and 300 kg.', 'progress-measurement-form');
  await fillField(page, 'Weight', '65');
  await pressButton(page, 'Save');
  await inspectText(page, 'Use 65 kg for calories?', 'progress-weight-offer');
});

test('photos', async ({ page }) => {
  const member = await createMember();
  await uploadPhoto(member, getPastDate(90), 'front', 'dumbbell-squat');
  await uploadPhoto(member, getPastDate(90), 'side', 'barre-arabesque');
  await uploadPhoto(member, getPastDate(7), 'front', 'dumbbell-overhead-press');
  await uploadPhoto(member, getPastDate(7), 'side', 'cardio-high-knees');
  await uploadPhoto(member, getPastDate(7), 'back', 'yoga-tree');

  await signIn(page, member, '/progress?tab=photos');
  await inspectText(page, 'Only you can see your photos.', 'progress-photos');
  await page
    .getByRole('button', { name: /^Front photo/ })
    .first()
    .click();
  await inspectText(page, '1 of 5', 'progress-photo');
  await pressButton(page, 'Back');

  await pressButton(page, 'Compare');
  await inspectText(page, 'Side by side', 'progress-comparison');
  await page.getByRole('radio', { name: 'Slider' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await inspectScreen(page, 'progress-comparison-slider');
  await pressButton(page, 'Back');

  await setOffline(page, true);
  await pickPhoto(page, getIllustrationPath('yoga-warrior-two'));
  await inspectText(page, 'Save photo', 'progress-photo-form');
  await pressButton(page, 'Save photo');
  await inspectText(page, /^Waiting$/, 'progress-photos-offline');
});
