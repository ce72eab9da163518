import { buildWorkoutLog } from '../../test/builders';
import { describeEffort, listSessionLogs } from './logSummary';

it("lists one session's logs, newest first", () => {
  const logs = [
    buildWorkoutLog({ id: 'older', startedAt: '2027-01-02T09:00:00Z' }),
    buildWorkoutLog({ id: 'other', sessionId: 'another-session' }),
    buildWorkoutLog({ id: 'newer', startedAt: '2027-01-02T09:00:00.500Z' }),
  ];
  expect(listSessionLogs(logs, 'session').map((log) => log.id)).toEqual(['newer', 'older']);
});

it.each([
  [{ loadsKg: 6, feeling: 4 }, 'metric', '6 kg, felt good'],
  [{ loadsKg: 6 }, 'imperial', '13.2 lb'],
  [{ loadsKg: 0 }, 'metric', '0 kg'],
  [{ feeling: 1 }, 'metric', 'felt drained'],
  [{}, 'metric', ''],
] as const)('describes %j in %s units as %j', (fields, units, expected) => {
  expect(describeEffort(buildWorkoutLog(fields), units)).toBe(expected);
});
