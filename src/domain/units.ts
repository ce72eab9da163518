import { string } from 'yup';

import { formatDecimal, parseDecimal } from './decimals';
import type { Units } from './models';

/** A unit that the user sees. Storage is always in kilograms and centimetres. */
export interface Unit {
  symbol: string;
  /** The size of one unit in kilograms or centimetres. */
  metricFactor: number;
  /** What may follow a typed number. */
  suffixes: readonly string[];
}

/** Inclusive limits in kilograms or centimetres. */
export interface MetricRange {
  min: number;
  max: number;
}

export const WEIGHT_UNITS: Record<Units, Unit> = {
  metric: { symbol: 'kg', metricFactor: 1, suffixes: ['kg', 'kgs', 'kilo', 'kilos'] },
  imperial: { symbol: 'lb', metricFactor: 0.45359237, suffixes: ['lb', 'lbs', 'pound', 'pounds'] },
};

export const LENGTH_UNITS: Record<Units, Unit> = {
  metric: { symbol: 'cm', metricFactor: 1, suffixes: ['cm'] },
  imperial: { symbol: 'in', metricFactor: 2.54, suffixes: ['in', 'inch', 'inches', '"'] },
};

export const BODY_WEIGHT_RANGE: MetricRange = { min: 20, max: 300 };
export const BODY_LENGTH_RANGE: MetricRange = { min: 20, max: 250 };
export const LOAD_RANGE: MetricRange = { min: 0, max: 500 };

const INPUT_FRACTION_DIGITS = 2;

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / unit.metricFactor;
}

/** "72.5 kg" */
export function formatQuantity(metricValue: number, unit: Unit): string {
  return `${formatDecimal(convertFromMetric(metricValue, unit))} ${unit.symbol}`;
}

/** The text that a form field shows for a stored value; empty for null. */
export function formatQuantityInput(metricValue: number | null, unit: Unit): string {
  if (metricValue === null) return '';
  return formatDecimal(convertFromMetric(metricValue, unit), INPUT_FRACTION_DIGITS);
}

/**
 * Converts a form field's `text` to a metric value: null when blank, NaN when malformed.
 * Text that still shows `storedValue` returns it, so saving an untouched field never rounds it.
 */
export function parseQuantity(
  text: string,
  unit: Unit,
  storedValue: number | null = null,
): number | null {
  if (text === formatQuantityInput(storedValue, unit)) return storedValue;
  const value = parseDecimal(text, unit.suffixes);
  return value === null ? null : value * unit.metricFactor;
}

/** Validates an optional text field that holds a number in `unit` within `range`. */
export function createQuantitySchema(
  unit: Unit,
  range: MetricRange,
  storedValue: number | null = null,
) {
  // The limits are rounded inwards, so that both values in the message are accepted.
  const min = Math.ceil(convertFromMetric(range.min, unit) * 10) / 10;
  const max = Math.floor(convertFromMetric(range.max, unit) * 10) / 10;
  return string().test('quantity', (text = '', context) => {
    const metricValue = parseQuantity(text, unit, storedValue);
    if (metricValue === null || (metricValue >= range.min && metricValue <= range.max)) return true;
    const message = Number.isNaN(metricValue)
      ? `Enter a number in ${unit.symbol}, such as 72.5.`
      : `Enter a value between ${min} and ${max} ${unit.symbol}.`;
    return context.createError({ message });
  });
}
