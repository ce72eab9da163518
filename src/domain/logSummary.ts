import { FEELING_LABELS } from './labels';
import type { Units, WorkoutLog } from './models';
import { sortLogs } from './statistics';
import { formatQuantity, WEIGHT_UNITS } from './units';

/** The logs of one session, newest first. */
export function listSessionLogs(logs: readonly WorkoutLog[], sessionId: string): WorkoutLog[] {
  return sortLogs(logs.filter((log) => log.sessionId === sessionId));
}

/** "6 kg, felt good"; empty when the log has neither loads nor a feeling. */
export function describeEffort({ loadsKg, feeling }: WorkoutLog, units: Units): string {
  const loadsText = loadsKg !== null && formatQuantity(loadsKg, WEIGHT_UNITS[units]);
  const feelingText = feeling !== null && `felt ${FEELING_LABELS[feeling]?.toLowerCase()}`;
  return [loadsText, feelingText].filter(Boolean).join(', ');
}
