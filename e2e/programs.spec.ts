import { expect, test, type Page } from '@playwright/test';

import { formatShortDate } from '../src/domain/dateFormats';
import { getButton, setOffline, signIn } from './support/app';
import { createMember, syncRecords, type Member } from './support/members';
import { completeSession } from './support/player';
import { enrollMember, findProgram, getDateFromToday } from './support/programs';

async function getEnrollments(member: Member) {
  return (await syncRecords(member)).enrollments;
}

async function startProgram(page: Page, member: Member, title: string) {
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Programs' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}, Mothers`) }).click();
  await getButton(page, 'Start program').click();
}

async function playNextSession(page: Page) {
  await getButton(page, 'Next session').click();
  await completeSession(page);
  await getButton(page, 'Back').click();
}

test('acceptance check 11: playing every session completes the program', async ({ page }) => {
  const member = await createMember();
  await startProgram(page, member, 'First Steps');
  const progressBar = page.getByRole('progressbar', { name: 'Program progress' });

  await playNextSession(page);
  await expect(progressBar).toHaveAttribute('aria-valuenow', '33');
  await playNextSession(page);
  await playNextSession(page);
  await expect(page.getByText('You finished First Steps')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(progressBar).toHaveAttribute('aria-valuenow', '100');
  await expect.poll(() => getEnrollments(member)).toMatchObject([{ status: 'completed' }]);
});

test('the pregnancy program unlocks from the due date', async ({ page }) => {
  const member = await createMember({ stage: 'pregnant', dueDate: getDateFromToday(140) });
  await startProgram(page, member, 'Nine Months Strong');

  await expect(page.getByRole('radio', { name: 'Week 20', exact: true })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Breath and deep core.*Up next/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Week 21, coming soon' }).click();
  await expect(page.getByText(`Opens on ${formatShortDate(getDateFromToday(7))}`)).toBeVisible();
});

test('the postpartum program asks for the birth date and unlocks from it', async ({ page }) => {
  const member = await createMember();
  await startProgram(page, member, 'The First Year');

  await page.getByLabel('Birth date').fill(getDateFromToday(-7));
  await getButton(page, 'Save and start').click();

  await expect(page.getByRole('radio', { name: 'Week 2', exact: true })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Week 3, coming soon' })).toBeVisible();
  await expect
    .poll(() => syncRecords(member))
    .toMatchObject({
      stages: [{ stage: 'postpartum', birthDate: getDateFromToday(-7) }],
      enrollments: [{ status: 'active' }],
    });
});

test('a loss recorded offline reaches the server on reconnection', async ({ page }) => {
  const member = await createMember({ stage: 'pregnant', dueDate: getDateFromToday(140) });
  await enrollMember(member, await findProgram('Nine Months Strong'));
  await signIn(page, member);
  await expect(page.getByText('Next in your program')).toBeVisible();
  await setOffline(page, true);

  await getButton(page, 'My stage').click();
  await getButton(page, 'I’ve had a loss').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Take all the time you need')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => syncRecords(member))
    .toMatchObject({
      stages: [{ stage: 'general', dueDate: null }],
      enrollments: [{ status: 'left' }],
    });
});
