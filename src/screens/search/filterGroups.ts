import { ACTIVITY_LABELS, EQUIPMENT_LABELS, LEVEL_LABELS } from '../../domain/labels';
import { DURATION_BAND_LABELS, type SearchFilters } from '../../domain/search';

export interface FilterGroup {
  key: Exclude<keyof SearchFilters, 'isQuiet'>;
  title: string;
  hint: string;
  labels: Record<string, string>;
}

export const FILTER_GROUPS: readonly FilterGroup[] = [
  {
    key: 'activities',
    title: 'Activity',
    hint: 'Choose as many as you like.',
    labels: ACTIVITY_LABELS,
  },
  {
    key: 'durationBands',
    title: 'Duration',
    hint: 'How long have you got?',
    labels: DURATION_BAND_LABELS,
  },
  { key: 'levels', title: 'Level', hint: 'Choose as many as you like.', labels: LEVEL_LABELS },
  {
    key: 'equipment',
    title: 'Equipment',
    hint: 'Tick everything a session may use.',
    labels: EQUIPMENT_LABELS,
  },
];

export function getSelectedValues(filters: SearchFilters, group: FilterGroup): readonly string[] {
  return filters[group.key];
}

export function toggleFilterValue(
  filters: SearchFilters,
  group: FilterGroup,
  value: string,
): SearchFilters {
  const values = getSelectedValues(filters, group);
  const nextValues = values.includes(value)
    ? values.filter((otherValue) => otherValue !== value)
    : [...values, value];
  return { ...filters, [group.key]: nextValues };
}
