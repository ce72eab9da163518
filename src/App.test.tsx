import { screen } from '@testing-library/react-native';

import { launchApp } from '../test/renderApp';
import { createTestPhone } from '../test/testPhone';

test('the app locks the screen to portrait at its start', async () => {
  const phone = createTestPhone();
  phone.services.screenOrientation.lock.set('any');

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.services.screenOrientation.lock.get()).toBe('portrait');
});
