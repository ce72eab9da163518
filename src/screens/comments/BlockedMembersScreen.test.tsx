import { screen } from '@testing-library/react-native';

import { createThreadPhone } from '../../../test/commentThread';
import { launchApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function renderWithBlock() {
  const phone = await createThreadPhone();
  phone.blocks.set('kim', { userId: 'kim', displayName: 'Kim', createdAt: '2027-01-01T09:00:00Z' });
  launchApp(phone, 'blocked-members');
  return phone;
}

test('unblocking the last member leaves the empty state', async () => {
  const { blocks } = await renderWithBlock();

  await pressButton('Unblock Kim');

  await screen.findByText('No one is blocked');
  expect(blocks.size).toBe(0);
});

test('a failed unblock is shown and keeps the member listed', async () => {
  const { server } = await renderWithBlock();
  server.addRoute('DELETE /user-blocks/:id', () => 'unreachable');

  await pressButton('Unblock Kim');

  await screen.findByText(/We can’t reach Fernwell/);
  expect(screen.getByText('Kim')).toBeOnTheScreen();
});
