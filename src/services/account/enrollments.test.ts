import { buildEnrollment } from '../../../test/builders';
import { buildProgramRecords, SESSIONS } from '../../../test/programFixtures';
import { createTestPhone } from '../../../test/testPhone';
import { completeEnrollment } from './enrollments';

async function signInWithFinishedProgram() {
  const phone = createTestPhone({ records: buildProgramRecords('daily', ['second']) });
  return { phone, account: await phone.signIn() };
}

test('an enrollment is completed offline', async () => {
  const { phone, account } = await signInWithFinishedProgram();
  phone.isOffline.set(true);

  await completeEnrollment(account, 'daily', [SESSIONS.second]);

  expect(await account.records.list('enrollments')).toMatchObject([{ status: 'completed' }]);
});

test.each(['active', 'left'] as const)(
  'an enrollment that another phone restarted, and is now %s, is not completed',
  async (status) => {
    const { phone, account } = await signInWithFinishedProgram();
    const startedAt = new Date().toISOString();
    const enrollments = [buildEnrollment({ id: 'daily', status, startedAt, updatedAt: startedAt })];
    phone.server.records.storeChanges({ enrollments });

    await completeEnrollment(account, 'daily', [SESSIONS.second]);

    expect(await account.records.list('enrollments')).toMatchObject([{ status, startedAt }]);
  },
);
