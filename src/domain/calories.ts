import type { Session, WorkoutLog } from './models';

export const DEFAULT_WEIGHT_KG = 60;

export function hasCalories(session: Pick<Session, 'audience'>): boolean {
  return session.audience !== 'children';
}

/** The calorie fields of a log. A null `weightKg` uses the default and marks an estimate. */
export function calculateCalories(
  session: Pick<Session, 'audience' | 'met'>,
  weightKg: number | null,
  activeSec: number,
): Pick<WorkoutLog, 'calories' | 'isCaloriesEstimated'> {
  if (!hasCalories(session)) return { calories: 0, isCaloriesEstimated: false };
  const calories = (session.met * (weightKg ?? DEFAULT_WEIGHT_KG) * activeSec) / 3600;
  // toFixed removes floating-point error, which would round 57.49999999999999 (57.5) down.
  return {
    calories: Math.round(Number(calories.toFixed(6))),
    isCaloriesEstimated: weightKg === null,
  };
}
