import { act, screen } from '@testing-library/react-native';

import { buildEntitlement } from '../../test/builders';
import { launchApp } from '../../test/renderApp';
import { createTestPhone } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import { ENTITLEMENT } from '../services/billing/billing';

test('a slow refresh does not undo a trial that started meanwhile', async () => {
  const phone = createTestPhone({ entitlement: { status: 'none' } });
  const account = await phone.signIn();
  let sendStaleReply = () => {};
  const staleReply = new Promise<{ body: unknown }>((resolve) => {
    sendStaleReply = () => resolve({ body: buildEntitlement({ status: 'none' }) });
  });
  const { state } = phone.server;
  phone.server.addRoute('GET /billing/entitlement', () =>
    state.entitlement.status === 'none' ? staleReply : { body: state.entitlement },
  );
  launchApp(phone, 'subscribe');
  await pressButton('Start my free trial');
  await screen.findByText('Your free trial has started.');

  await act(async () => sendStaleReply());

  expect(await account.documents.get(ENTITLEMENT)).toMatchObject({ status: 'trial' });
});
