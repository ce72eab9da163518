import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from './calendarDates';
import { formatDecimal } from './decimals';
import type { Measurement, Profile, Units } from './models';
import { convertFromMetric, formatQuantity, LENGTH_UNITS, WEIGHT_UNITS, type Unit } from './units';

export const MEASUREMENT_LABELS = {
  weightKg: 'Weight',
  waistCm: 'Waist',
  hipsCm: 'Hips',
  chestCm: 'Chest',
  thighCm: 'Thigh',
  armCm: 'Arm',
} as const;

export type MeasurementField = keyof typeof MEASUREMENT_LABELS;

export const MEASUREMENT_FIELDS = Object.keys(MEASUREMENT_LABELS) as MeasurementField[];

export type MeasurementPreferences = Pick<Profile, 'units' | 'hideBodyMetrics'>;

export interface TrendPoint {
  date: CalendarDate;
  /** Calendar days since the trend's first point. */
  dayOffset: number;
  /** In the user's unit. */
  value: number;
}

export function getMeasurementUnit(field: MeasurementField, units: Units): Unit {
  return (field === 'weightKg' ? WEIGHT_UNITS : LENGTH_UNITS)[units];
}

export function listVisibleFields({ hideBodyMetrics }: MeasurementPreferences): MeasurementField[] {
  return MEASUREMENT_FIELDS.filter((field) => field !== 'weightKg' || !hideBodyMetrics);
}

/** The entries that have a visible value: latest date first, then the last edited first. */
export function listVisibleMeasurements(
  measurements: readonly Measurement[],
  preferences: MeasurementPreferences,
): Measurement[] {
  const fields = listVisibleFields(preferences);
  return measurements
    .filter((measurement) => fields.some((field) => measurement[field] !== null))
    .sort((first, second) => {
      if (first.date !== second.date) return first.date < second.date ? 1 : -1;
      return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
    });
}

/** "Weight 66.4 kg · Waist 72 cm" */
export function describeMeasurement(
  measurement: Measurement,
  preferences: MeasurementPreferences,
): string {
  return listVisibleFields(preferences)
    .flatMap((field) => {
      const value = measurement[field];
      const unit = getMeasurementUnit(field, preferences.units);
      return value === null ? [] : `${MEASUREMENT_LABELS[field]} ${formatQuantity(value, unit)}`;
    })
    .join(' · ');
}

/** One point per day, oldest first. `sortedMeasurements` are in `listVisibleMeasurements` order. */
export function listTrendPoints(
  sortedMeasurements: readonly Measurement[],
  field: MeasurementField,
  unit: Unit,
): TrendPoint[] {
  const valuesByDate = new Map<CalendarDate, number>();
  for (const { date, [field]: value } of sortedMeasurements) {
    if (value !== null && !valuesByDate.has(date)) valuesByDate.set(date, value);
  }
  const entries = [...valuesByDate].reverse();
  const firstDate = entries[0]?.[0] ?? '';
  return entries.map(([date, value]) => ({
    date,
    // Date.parse reads both dates as UTC midnights, so the difference is a whole number of days.
    dayOffset: (Date.parse(date) - Date.parse(firstDate)) / millisecondsInDay,
    value: convertFromMetric(value, unit),
  }));
}

/** "−4 cm", "+0.5 kg" or "No change", from the two values as they are shown. */
export function formatChange(fromValue: number, toValue: number, unit: Unit): string {
  const change = Number(formatDecimal(toValue)) - Number(formatDecimal(fromValue));
  if (change === 0) return 'No change';
  return `${change < 0 ? '−' : '+'}${formatDecimal(Math.abs(change))} ${unit.symbol}`;
}

/**
 * The weight to offer for calories after `saved` is stored: its own, when that was just entered,
 * no entry has a later weight, and the profile has another. Otherwise null.
 */
export function getWeightToOffer(
  saved: Pick<Measurement, 'id' | 'date' | 'weightKg'>,
  previousMeasurements: readonly Measurement[],
  profileWeightKg: number | null,
): number | null {
  const isUnchangedOrOutdated = previousMeasurements.some(({ id, date, weightKg }) =>
    id === saved.id ? weightKg === saved.weightKg : weightKg !== null && date > saved.date,
  );
  return isUnchangedOrOutdated || saved.weightKg === profileWeightKg ? null : saved.weightKg;
}
