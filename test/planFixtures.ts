import type { PlannedSession } from '../src/domain/models';
import { buildPlannedSession, buildSession } from './builders';
import type { TestPhone } from './testPhone';

export const SESSION = buildSession({ id: 'session', title: 'Core pilates' });

/** Converts a local time such as "2027-01-14T08:00" to an ISO 8601 instant. */
export const toIso = (localTime: string) => new Date(localTime).toISOString();

export const buildPlan = (localTime: string, fields: Partial<PlannedSession> = {}) =>
  buildPlannedSession({ at: toIso(localTime), ...fields });

/** Starts each test of the file at `time`. Only `Date` is replaced, and it keeps running. */
export function startClockAt(time: string): void {
  beforeEach(() =>
    jest.useFakeTimers({
      now: new Date(time),
      advanceTimers: true,
      doNotFake: [
        'cancelAnimationFrame',
        'cancelIdleCallback',
        'clearImmediate',
        'clearInterval',
        'clearTimeout',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'requestIdleCallback',
        'setImmediate',
        'setInterval',
        'setTimeout',
      ],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export const listServerPlans = (phone: TestPhone) => phone.server.records.list('plannedSessions');
