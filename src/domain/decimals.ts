const DECIMAL_PATTERN = /^(-?(?:\d+[.,]?\d*|[.,]\d+))\s*([a-z"]*)$/;

/**
 * Parses a number typed with a decimal point or comma, optionally followed by one of
 * `unitSuffixes` (lower case). Returns null for blank `text` and NaN for anything else.
 */
export function parseDecimal(text: string, unitSuffixes: readonly string[] = []): number | null {
  const normalizedText = text.trim().toLowerCase();
  if (normalizedText === '') return null;
  const [, digits, suffix] = DECIMAL_PATTERN.exec(normalizedText) ?? [];
  if (!digits || (suffix && !unitSuffixes.includes(suffix))) return NaN;
  return Number(digits.replace(',', '.'));
}

/** Formats `value` with at most `fractionDigits` decimals and no trailing zeros. */
export function formatDecimal(value: number, fractionDigits = 1): string {
  return String(Number(value.toFixed(fractionDigits)));
}
