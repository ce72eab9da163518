import { fireEvent, screen } from '@testing-library/react-native';

import { buildProgramRecords, CATALOGUE, getDateFromToday } from '../../../test/programFixtures';
import { renderApp } from '../../../test/renderApp';

const OPTIONS = { ...CATALOGUE, path: 'programs' };

test('shows each program’s audience, length and level', async () => {
  await renderApp(OPTIONS);

  expect(
    await screen.findByRole('button', {
      name: 'First Steps, Mothers, 2 sessions · Beginner · 5–10 min',
    }),
  ).toBeVisible();
});

test('drops the "Mothers" badge after a loss', async () => {
  await renderApp({ ...OPTIONS, stage: { pregnancyEndedDate: getDateFromToday(-3) } });

  expect(
    await screen.findByRole('button', { name: 'First Steps, 2 sessions · Beginner · 5–10 min' }),
  ).toBeVisible();
});

test('lists an active program first', async () => {
  await renderApp({ ...OPTIONS, records: buildProgramRecords('dad') });

  const cards = await screen.findAllByRole('button', { name: /Beginner/ });

  expect(cards[0]).toHaveAccessibleName('Strong Dad, Fathers, 1 session · Beginner · 0 of 1 done');
});

test('filters by audience', async () => {
  await renderApp(OPTIONS);
  await screen.findByRole('button', { name: /^First Steps/ });

  fireEvent.press(screen.getByRole('radio', { name: 'Fathers' }));

  expect(screen.getByRole('button', { name: /^Strong Dad/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^First Steps/ })).toBeNull();
});

test('says when an audience has no program', async () => {
  await renderApp(OPTIONS);
  await screen.findByRole('button', { name: /^First Steps/ });

  fireEvent.press(screen.getByRole('radio', { name: 'Children' }));

  expect(screen.getByText('No programs here yet')).toBeVisible();
});
