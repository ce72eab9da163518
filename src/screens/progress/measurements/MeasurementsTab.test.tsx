import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { buildMeasurement } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { fillField, pressButton } from '../../../../test/userActions';
import type { Measurement, Profile } from '../../../domain/models';

const openMeasurements = (entries: Partial<Measurement>[] = [], profile?: Partial<Profile>) =>
  renderApp({
    path: 'progress?tab=measurements',
    records: { measurements: entries.map(buildMeasurement) },
    profile,
  });

async function saveField(label: string, text: string) {
  await fillField(label, text);
  await pressButton('Save');
}

async function listMarkers() {
  await screen.findByRole('img', { name: /trend/ });
  return screen.UNSAFE_getAllByType(Circle).map(({ props }) => ({ x: props.cx, y: props.cy }));
}

test('a waist of 500 cm is refused on its field', async () => {
  await openMeasurements();
  await pressButton('Add my first entry');
  await saveField('Waist', '500');
  expect(await screen.findByText('Enter a value between 20 and 250 cm.')).toBeOnTheScreen();
});

test('an empty form asks for one measurement', async () => {
  await openMeasurements();
  await pressButton('Add my first entry');
  await pressButton('Save');
  expect(await screen.findByText('Enter at least one measurement.')).toBeOnTheScreen();
});

test('a saved entry appears on the trend', async () => {
  await openMeasurements();
  await pressButton('Add my first entry');
  await saveField('Waist', '72,5');
  expect(await screen.findByRole('img', { name: /^Waist trend: 72.5 cm on / })).toBeOnTheScreen();
});

test('equal values draw a level line on a true time axis', async () => {
  const dates = ['2026-01-01', '2026-01-11', '2026-02-10'];
  await openMeasurements(dates.map((date) => ({ date, waistCm: 72 })));
  const [first, second, third] = await listMarkers();
  expect((second?.x - first?.x) / (third?.x - first?.x)).toBeCloseTo(0.25);
  expect([first?.y, second?.y, third?.y]).toEqual([77, 77, 77]);
});

test('a single value draws a marker halfway up the chart', async () => {
  await openMeasurements([{ waistCm: 72 }]);
  expect(await listMarkers()).toMatchObject([{ y: 77 }]);
});

test('a chip switches the trend', async () => {
  await openMeasurements([
    { date: '2026-01-01', waistCm: 76, hipsCm: 100 },
    { date: '2026-02-01', waistCm: 72, hipsCm: 98.5 },
  ]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Hips' }));
  expect(screen.getByText(/^−1.5 cm since 1 Jan/)).toBeOnTheScreen();
});

test('an entry can be deleted', async () => {
  await openMeasurements([{ waistCm: 72 }]);
  await pressButton(/Waist 72 cm$/);
  await pressButton('Delete entry');
  await pressButton('Delete');
  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});

test('a newer weight can become the weight for calories', async () => {
  const { server } = await openMeasurements([], { weightKg: 70, units: 'imperial' });
  await pressButton('Add my first entry');
  await saveField('Weight', '151');
  expect(await screen.findByText('Use 151 lb for calories?')).toBeOnTheScreen();
  await pressButton('Use this weight');
  await waitFor(() =>
    expect(server.records.list('profiles')).toMatchObject([{ weightKg: expect.closeTo(68.49) }]),
  );
});

test('an edit keeps a hidden weight without showing it', async () => {
  const { server } = await openMeasurements([{ weightKg: 66, waistCm: 72 }], {
    hideBodyMetrics: true,
  });
  await pressButton(/Waist 72 cm$/);
  expect(screen.queryByText(/Weight/, { includeHiddenElements: true })).toBeNull();
  await saveField('Waist', '71');
  await waitFor(() =>
    expect(server.records.list('measurements')).toMatchObject([{ weightKg: 66, waistCm: 71 }]),
  );
});

test('leaving a filled form asks first', async () => {
  await openMeasurements();
  await pressButton('Add my first entry');
  await fillField('Waist', '72');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('72');
});
