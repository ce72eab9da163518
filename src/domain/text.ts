import { string } from 'yup';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Lower-cases `text`, removes accents and apostrophes, and collapses white space. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 session", "1,200 sessions" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "1,200" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/**
 * An optional, trimmed string of at most `maxLength` code points, which is how the server counts.
 * Yup's own `max` counts UTF-16 code units.
 */
export function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .test(
      'max-code-points',
      `Keep it to ${formatCount(maxLength, 'character')} or fewer.`,
      (text = '') => countCodePoints(text) <= maxLength,
    )
    .test(
      'no-nul',
      'This text contains a hidden character that can’t be saved. Try typing it again.',
      (text = '') => !text.includes('\0'),
    );
}
