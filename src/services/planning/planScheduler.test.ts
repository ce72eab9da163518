import * as fc from 'fast-check';

import {
  buildEntitlement,
  buildPlannedSession,
  buildSession,
  buildWorkoutLog,
} from '../../../test/builders';
import { startClockAt } from '../../../test/planFixtures';
import { createTestPhone } from '../../../test/testPhone';
import { indexCatalogue } from '../../domain/catalogue';
import type { RecordVersion } from '../../domain/records';
import { ENTITLEMENT } from '../billing/billing';
import { removeCalendarEvents } from './calendarEvents';
import { cancelReminders, deletePlan, reconcilePlans, savePlans } from './planScheduler';

const THURSDAY = '2027-01-14T08:00:00.000Z';
const FRIDAY = '2027-01-15T18:00:00.000Z';
const EDIT_TIME = '2027-01-13T12:00:00.000Z';
const PLAN = buildPlannedSession({ id: 'plan', at: THURSDAY, reminderMin: 15 });
const catalogue = indexCatalogue({ sessions: [buildSession({ id: 'session' })], programs: [] });

startClockAt('2027-01-13T09:00:00.000Z');

async function setUp() {
  const phone = createTestPhone();
  const account = await phone.signIn();
  const { calendar, reminders } = phone.services;
  const context = { services: phone.services, account, catalogue, uses24HourClock: true };
  return {
    account,
    calendar,
    reminders,
    context,
    listEventTimes: () => calendar.events.get().map(({ startsAt }) => startsAt),
    listReminderTimes: () => reminders.scheduled.get().map(({ at }) => at),
    async receiveFromServer(version: RecordVersion<'plannedSessions'>) {
      phone.server.records.storeChanges({ plannedSessions: [version] });
      await account.sync.synchronize();
      await reconcilePlans(context);
    },
    listServerPlans: () => phone.server.records.list('plannedSessions'),
  };
}

async function setUpWithPlan() {
  const fixture = await setUp();
  await savePlans(fixture.context, [PLAN], true);
  return fixture;
}

describe('saving', () => {
  test("creates an event of the session's length", async () => {
    const { calendar } = await setUpWithPlan();
    expect(calendar.events.get()).toMatchObject([
      { title: 'Fernwell: Core pilates', startsAt: THURSDAY, endsAt: '2027-01-14T08:10:00.000Z' },
    ]);
  });

  test('schedules the reminder', async () => {
    const { listReminderTimes } = await setUpWithPlan();
    expect(listReminderTimes()).toEqual(['2027-01-14T07:45:00.000Z']);
  });

  test('asks for no permission when neither is needed', async () => {
    const { context, calendar, reminders } = await setUp();
    await savePlans(context, [{ ...PLAN, reminderMin: 0 }], false);
    expect([calendar.isRequested.get(), reminders.isRequested.get()]).toEqual([false, false]);
  });

  test('keeps the plan when both permissions are denied', async () => {
    const { context, account, calendar, reminders } = await setUp();
    calendar.isDenied.set(true);
    reminders.isDenied.set(true);
    expect(await savePlans(context, [PLAN], true)).toEqual({
      calendar: 'denied',
      reminder: 'denied',
    });
    expect(await account.records.list('plannedSessions')).toMatchObject([{ id: 'plan' }]);
  });

  test('reports a calendar that fails', async () => {
    const { context, calendar } = await setUp();
    jest.spyOn(calendar, 'saveEvent').mockRejectedValue(new Error('no writable calendar'));
    expect(await savePlans(context, [PLAN], true)).toEqual({ calendar: 'failed', reminder: 'ok' });
  });

  test('reports a reminder that fails', async () => {
    const { context, reminders } = await setUp();
    jest.spyOn(reminders, 'replaceAll').mockRejectedValue(new Error('scheduler unavailable'));
    expect(await savePlans(context, [PLAN], true)).toEqual({ calendar: 'ok', reminder: 'failed' });
  });

  test('sends no calendar data to the server', async () => {
    const { account, listServerPlans } = await setUpWithPlan();
    await account.sync.synchronize();
    expect(listServerPlans()).toEqual([{ ...PLAN, updatedAt: expect.any(String) }]);
  });

  test('with "Add to calendar" turned off deletes the event', async () => {
    const { context, listEventTimes } = await setUpWithPlan();
    await savePlans(context, [PLAN], false);
    expect(listEventTimes()).toEqual([]);
  });
});

describe('a change from another phone', () => {
  test('moves the event and the reminder', async () => {
    const { receiveFromServer, listEventTimes, listReminderTimes } = await setUpWithPlan();
    await receiveFromServer({ ...PLAN, at: FRIDAY, updatedAt: EDIT_TIME });
    expect([listEventTimes(), listReminderTimes()]).toEqual([
      [FRIDAY],
      ['2027-01-15T17:45:00.000Z'],
    ]);
  });

  test('that deletes the plan removes both', async () => {
    const { receiveFromServer, listEventTimes, listReminderTimes } = await setUpWithPlan();
    await receiveFromServer({ id: PLAN.id, updatedAt: EDIT_TIME, deletedAt: EDIT_TIME });
    expect([listEventTimes(), listReminderTimes()]).toEqual([[], []]);
  });

  test('that adds a plan gives it a reminder and no event', async () => {
    const { receiveFromServer, listEventTimes, listReminderTimes } = await setUpWithPlan();
    await receiveFromServer({ ...PLAN, id: 'other', at: FRIDAY });
    expect([listEventTimes().length, listReminderTimes().length]).toEqual([1, 2]);
  });
});

describe('reconciliation', () => {
  test('writes no event when nothing changed', async () => {
    const { context, calendar } = await setUpWithPlan();
    const saveEvent = jest.spyOn(calendar, 'saveEvent');
    await reconcilePlans(context);
    expect(saveEvent).not.toHaveBeenCalled();
  });

  test('creates one event when permission is granted later, however many runs start', async () => {
    const { context, calendar, listEventTimes } = await setUp();
    calendar.isDenied.set(true);
    await savePlans(context, [PLAN], true);
    calendar.isDenied.set(false);
    await Promise.all(Array.from({ length: 10 }, () => reconcilePlans(context)));
    expect(listEventTimes()).toEqual([THURSDAY]);
  });

  test('deletes the event of a deleted plan once permission returns', async () => {
    const { context, calendar, listEventTimes } = await setUpWithPlan();
    calendar.isDenied.set(true);
    await deletePlan(context, PLAN);
    await reconcilePlans(context);
    calendar.isDenied.set(false);
    await reconcilePlans(context);
    expect(listEventTimes()).toEqual([]);
  });

  test('does not bring back an event that the user deleted', async () => {
    const { context, calendar, listEventTimes } = await setUpWithPlan();
    calendar.events.set([]);
    await reconcilePlans(context);
    expect(listEventTimes()).toEqual([]);
  });

  test('cancels the reminder once the session is logged that day', async () => {
    const { context, account, listReminderTimes } = await setUpWithPlan();
    await account.records.save('workoutLogs', [buildWorkoutLog({ startedAt: THURSDAY })]);
    await reconcilePlans(context);
    expect(listReminderTimes()).toEqual([]);
  });

  test('pauses reminders while access has expired', async () => {
    const { context, account, listReminderTimes } = await setUpWithPlan();
    await account.documents.put(ENTITLEMENT, buildEntitlement({ status: 'expired' }));
    await reconcilePlans(context);
    expect(listReminderTimes()).toEqual([]);
  });

  test('leaves one event and one reminder for each plan after any overlapping edits', async () => {
    const edits = fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      at: fc.constantFrom(THURSDAY, FRIDAY),
      isDeletion: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(edits, { maxLength: 12 }), async (editList) => {
      const { context, account, reminders, listEventTimes } = await setUp();
      const backgroundRuns = [];
      for (const { isDeletion, ...fields } of editList) {
        backgroundRuns.push(reconcilePlans(context));
        const plan = { ...PLAN, ...fields };
        await (isDeletion ? deletePlan(context, plan) : savePlans(context, [plan], true));
      }
      await Promise.all([...backgroundRuns, reconcilePlans(context)]);

      const plans = await account.records.list('plannedSessions');
      const reminderIds = reminders.scheduled.get().map(({ id }) => id);
      expect(listEventTimes().sort()).toEqual(plans.map(({ at }) => at).sort());
      expect(reminderIds.sort()).toEqual(plans.map(({ id }) => id).sort());
    });
    await fc.assert(property, { seed: 6, numRuns: 30 });
  });
});

test('restoring a deleted plan restores its event', async () => {
  const { context, listEventTimes } = await setUpWithPlan();
  const restorePlan = await deletePlan(context, PLAN);
  await reconcilePlans(context);
  await restorePlan();
  expect(listEventTimes()).toEqual([THURSDAY]);
});

describe('sign-out', () => {
  test('cancels the reminders of a reconciliation that was already running', async () => {
    const { context, listReminderTimes } = await setUpWithPlan();
    await Promise.all([reconcilePlans(context), cancelReminders(context.services)]);
    expect(listReminderTimes()).toEqual([]);
  });

  test('leaves no event when the database closes before the event id is stored', async () => {
    const { context, account, calendar, listEventTimes } = await setUp();
    calendar.events.subscribe(() =>
      jest.spyOn(account.documents, 'put').mockRejectedValue(new Error('database is closed')),
    );
    await savePlans(context, [PLAN], true);
    expect(listEventTimes()).toEqual([]);
  });

  test('succeeds without calendar permission', async () => {
    const { context, account, calendar } = await setUpWithPlan();
    calendar.isDenied.set(true);
    await expect(
      removeCalendarEvents(context.services, account.documents),
    ).resolves.toBeUndefined();
  });
});
