import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { buildMeasurement, buildWorkoutLog } from '../../test/builders';
import { pressButton, setOffline, signIn } from '../support/app';
import { inspectSkeleton, inspectText } from '../support/inspectScreen';
import { createMember, findSession, syncRecords } from '../support/members';
import { getPastDate, uploadPhoto } from '../support/progress';
import { lengthenCatalogueText, stubApiRequests, stubSqliteReads } from '../support/screenStates';

test('visitor and empty states', async ({ page, context }) => {
  await page.goto('/progress');
  await inspectText(page, 'See how far you’ve come', 'progress-visitor');
  await signIn(page, await createMember(), '/progress');
  await inspectText(page, 'Your first session starts here', 'progress-stats-empty');
  await page.getByRole('tab', { name: 'Measurements' }).click();
  await inspectText(page, 'No measurements yet', 'progress-measurements-empty');
  await page.getByRole('tab', { name: 'Photos' }).click();
  await inspectText(page, 'No photos yet', 'progress-photos-empty');

  await context.grantPermissions([]);
  await pressButton(page, 'Add my first photo');
  await inspectText(page, 'Choose from library', 'progress-photo-source');
  await pressButton(page, 'Take a photo');
  await inspectText(page, 'Allow camera access', 'progress-camera-denied');
  await page.goto(`/measurement?measurementId=${randomUUID()}`);
  await inspectText(page, 'This entry is no longer here', 'progress-measurement-missing');
});

test('measurements that are loading', async ({ page }) => {
  await signIn(page, await createMember());
  await stubSqliteReads(page, 'measurements', 'pending');
  await page.goto('/progress?tab=measurements');
  await inspectSkeleton(page, 'progress-measurements-loading');
});

test('statistics that cannot be read', async ({ page }) => {
  await signIn(page, await createMember());
  await stubSqliteReads(page, 'workoutLogs', 'failed');
  await page.goto('/progress');
  await inspectText(page, 'Retry', 'progress-stats-error');
});

test('photos that are loading, failed and offline', async ({ page }) => {
  const member = await createMember();
  await uploadPhoto(member, getPastDate(7), 'front', 'dumbbell-squat');
  await stubApiRequests(page, '/photos', 'pending');
  await signIn(page, member, '/progress?tab=photos');
  await inspectSkeleton(page, 'progress-photos-loading');
  await stubApiRequests(page, '/photos', 'failed');
  await page.reload();
  await inspectText(page, 'We couldn’t load your photos', 'progress-photos-error');

  await page.unrouteAll();
  await stubApiRequests(page, '/photos/*/image*', 'failed');
  await page.reload();
  await page.getByRole('button', { name: /^Front photo/ }).click();
  await inspectText(page, 'We couldn’t load this photo.', 'progress-photo-error');
  await setOffline(page, true);
  await inspectText(page, 'Connect to see this photo.', 'progress-photo-offline');
});

test('large totals, long titles and every measurement', async ({ page }) => {
  const member = await createMember();
  const { id: sessionId } = await findSession('Legs and glutes');
  const workoutLogs = Array.from({ length: 480 }, (_, daysAgo) =>
    buildWorkoutLog({
      id: randomUUID(),
      sessionId,
      startedAt: subDays(new Date(), daysAgo).toISOString(),
      activeSec: 2400,
      calories: 420,
      isCaloriesEstimated: true,
    }),
  );
  const lengths = { waistCm: 110.5, hipsCm: 120.5, chestCm: 115.5, thighCm: 70.5, armCm: 40.5 };
  const measurements = [0, 200, 700].map((daysAgo) =>
    buildMeasurement({
      id: randomUUID(),
      date: getPastDate(daysAgo),
      weightKg: 102.5 + daysAgo / 50,
      ...lengths,
    }),
  );
  await syncRecords(member, { workoutLogs, measurements });
  await lengthenCatalogueText(page);

  await signIn(page, member, '/progress');
  await inspectText(page, '201,600', 'progress-stats-large-totals');
  await page.getByRole('heading', { name: 'History' }).evaluate((title) => title.scrollIntoView());
  await inspectText(page, 'History', 'progress-history-long-text');
  await page.getByRole('tab', { name: 'Measurements' }).click();
  await inspectText(page, /^−14 kg since/, 'progress-measurements-all-fields');
});
