import { screen, waitFor } from '@testing-library/react-native';

import { buildPlannedSession, buildStage } from '../../test/builders';
import {
  CATALOGUE,
  getDateFromToday,
  getInstantHoursAgo,
  SESSIONS,
  WEEK_20,
} from '../../test/programFixtures';
import { launchApp } from '../../test/renderApp';
import { createTestPhone } from '../../test/testPhone';
import { pressButton } from '../../test/userActions';
import { indexCatalogue } from '../domain/catalogue';
import { createProgress, moveProgress } from '../domain/playback';
import { reconcileLoss, saveLoss } from '../services/account/pregnancyLoss';
import { RESUME_STATES } from '../services/playback/resumeStates';

const buildTomorrowsPlan = (sessionId: string) =>
  buildPlannedSession({ sessionId, at: getInstantHoursAgo(-24) });

async function createPregnantPhone() {
  const phone = createTestPhone({ ...CATALOGUE, stage: WEEK_20 });
  return { phone, account: await phone.signIn() };
}

test('a loss recorded on another phone removes the resume card', async () => {
  const { phone, account } = await createPregnantPhone();
  const progress = moveProgress(createProgress(SESSIONS.week20, null, 'log', new Date()), 90, 90);
  await account.documents.put(RESUME_STATES, progress, 'week20');
  launchApp(phone, 'home');
  await screen.findByText('08:30 left');

  const updatedAt = new Date(Date.now() + 1000).toISOString();
  const stages = [buildStage({ pregnancyEndedDate: getDateFromToday(0), updatedAt })];
  const cursor = phone.server.records.storeChanges({ stages });
  phone.server.publishEvent({ type: 'dataChanged', cursor });

  await screen.findByText('Gentle suggestions are on');
  await waitFor(() => expect(screen.queryAllByText('08:30 left')).toHaveLength(0));
});

test('a loss removes a pregnancy plan that this phone had not received', async () => {
  const { phone } = await createPregnantPhone();
  launchApp(phone, 'profile/stage');
  await pressButton('I’ve had a loss');
  phone.server.records.storeChanges({ plannedSessions: [buildTomorrowsPlan('week20')] });

  await pressButton('Continue');

  await waitFor(() => expect(phone.server.records.list('plannedSessions')).toEqual([]));
});

test('a recovery session that she plans after the loss is kept', async () => {
  const { account } = await createPregnantPhone();
  const catalogue = indexCatalogue(CATALOGUE);
  await reconcileLoss(account, catalogue);
  await saveLoss(account, catalogue);
  await reconcileLoss(account, catalogue);
  await account.records.save('plannedSessions', [buildTomorrowsPlan('recovery')]);

  await reconcileLoss(account, catalogue);

  expect(await account.records.list('plannedSessions')).toHaveLength(1);
});
