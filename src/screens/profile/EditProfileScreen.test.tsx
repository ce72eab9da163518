import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const path = 'profile/edit';

test('saves a trimmed name and a weight typed with a comma', async () => {
  const phone = await renderApp({ path });

  await fillField('Display name', ' Léa ');
  await fillField('Weight (optional)', '72,5');
  await pressButton('Save');

  await waitFor(() =>
    expect(phone.server.records.list('profiles')).toMatchObject([
      { displayName: 'Léa', weightKg: 72.5 },
    ]),
  );
});

test('shows the weight limits in the user’s units', async () => {
  await renderApp({ path, profile: { units: 'imperial' } });

  await fillField('Weight (optional)', '700');
  await pressButton('Save');

  expect(await screen.findByText('Enter a value between 44.1 and 661.3 lb.')).toBeVisible();
});

test('converts the weight when the units change', async () => {
  await renderApp({ path, profile: { weightKg: 70 } });

  fireEvent.press(await screen.findByRole('radio', { name: 'lb, in' }));

  expect(await screen.findByDisplayValue('154.32')).toBeVisible();
});

test('hides the weight field with "Hide weight and calories"', async () => {
  await renderApp({ path, profile: { weightKg: 70 } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Hide weight and calories' }));

  await waitFor(() => expect(screen.queryByLabelText('Weight (optional)')).not.toBeOnTheScreen());
});

test('asks before discarding typed text', async () => {
  await renderApp({ path });

  await fillField('Display name', 'Léa');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
