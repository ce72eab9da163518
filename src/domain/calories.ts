import type { Session, WorkoutLog } from './models';
import { formatInteger } from './text';

export const DEFAULT_WEIGHT_KG = 60;

type CalorieFields = Pick<WorkoutLog, 'calories' | 'isCaloriesEstimated'>;

export function hasCalories(session: Pick<Session, 'audience'>): boolean {
  return session.audience !== 'children';
}

/** The calorie fields of a log. A null `weightKg` uses the default and marks an estimate. */
export function calculateCalories(
  session: Pick<Session, 'audience' | 'met'>,
  weightKg: number | null,
  activeSec: number,
): CalorieFields {
  if (!hasCalories(session)) return { calories: 0, isCaloriesEstimated: false };
  const calories = (session.met * (weightKg ?? DEFAULT_WEIGHT_KG) * activeSec) / 3600;
  // toFixed removes floating-point error, which would round 57.49999999999999 (57.5) down.
  return {
    calories: Math.round(Number(calories.toFixed(6))),
    isCaloriesEstimated: weightKg === null,
  };
}

export function describeCalories(fields: CalorieFields): { value: string; label: string } {
  const label = fields.isCaloriesEstimated ? 'kcal (estimate)' : 'kcal';
  return { value: formatInteger(fields.calories), label };
}
