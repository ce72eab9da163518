/** A value axis with three gridlines: `min`, the midpoint and `max`. */
export interface ValueAxis {
  min: number;
  max: number;
}

const STEP_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];

/** The smallest axis of round numbers that holds `low` to `high`. Its range is never empty. */
export function fitValueAxis(low: number, high: number): ValueAxis {
  if (low === high) return { min: Math.round(low) - 1, max: Math.round(low) + 1 };
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const multiple of STEP_MULTIPLES) {
      const min = Math.floor(low / magnitude) * magnitude;
      const max = min + 2 * multiple * magnitude;
      if (max >= high) return { min, max };
    }
  }
}

export function listGridValues({ min, max }: ValueAxis): number[] {
  return [min, (min + max) / 2, max];
}

/** Where `value` lies between `min` (0) and `max` (1). An empty range gives the centre. */
export function getFraction(value: number, { min, max }: ValueAxis): number {
  return min === max ? 0.5 : (value - min) / (max - min);
}

/** At most `maxCount` distinct whole days, spread evenly from 0 to `spanDays`. */
export function listTickDays(spanDays: number, maxCount: number): number[] {
  const intervalCount = Math.min(spanDays, maxCount - 1);
  if (intervalCount === 0) return [0];
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    Math.round((index * spanDays) / intervalCount),
  );
}
