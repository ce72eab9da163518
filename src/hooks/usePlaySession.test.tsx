import { act, screen } from '@testing-library/react-native';

import { CATALOGUE, buildProgramRecords, WEEK_20 } from '../../test/programFixtures';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

jest.mock('../screens/player/PlayerScreen', () => {
  const { Text } = require('react-native');
  return {
    PlayerScreen: ({ navigation }: { navigation: { goBack(): void } }) => (
      <Text role="button" onPress={navigation.goBack}>
        Close player
      </Text>
    ),
  };
});
jest.mock('../screens/paywall/PaywallScreen', () => {
  const { Text } = require('react-native');
  return { PaywallScreen: () => <Text>Paywall</Text> };
});

const GENERAL = { ...CATALOGUE, records: buildProgramRecords('steps'), path: 'programs/steps' };
const PREGNANT = { ...CATALOGUE, stage: WEEK_20, records: buildProgramRecords('pregnancy') };

test('opens the player for a general member', async () => {
  await renderApp(GENERAL);

  await pressButton('Next session');

  expect(await screen.findByRole('button', { name: 'Close player' })).toBeVisible();
});

test('opens the Paywall when access has expired', async () => {
  await renderApp({ ...GENERAL, entitlement: { status: 'expired' } });

  await pressButton('Next session');

  expect(await screen.findByText('Paywall')).toBeVisible();
});

test('asks to connect when offline', async () => {
  const phone = await renderApp(GENERAL);
  await screen.findByRole('button', { name: 'Next session' });
  act(() => phone.isOffline.set(true));

  await pressButton('Next session');

  expect(await screen.findByText('Connect to play this video')).toBeOnTheScreen();
});

test('shows the warning symptoms before the first session only', async () => {
  await renderApp(PREGNANT);

  await pressButton('Play Hips and back');
  await screen.findByText('Regular, painful contractions');
  await pressButton('Got it, let’s start');
  await pressButton('Close player');
  await pressButton('Play Hips and back');

  expect(await screen.findByRole('button', { name: 'Close player' })).toBeVisible();
});

test('an unsuitable session plays once its notice is accepted', async () => {
  await renderApp({ ...GENERAL, stage: WEEK_20 });

  await pressButton('Next session');
  await screen.findByText(/Running and jumping wait until 12 weeks/);
  await pressButton('Play anyway');
  await pressButton('Got it, let’s start');

  expect(await screen.findByRole('button', { name: 'Close player' })).toBeVisible();
});
