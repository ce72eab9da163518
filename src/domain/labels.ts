import type { Activity, Audience, Equipment, SessionLevel, StageName } from './models';

export const DEFAULT_DISPLAY_NAME = 'Member';

export const ACTIVITY_LABELS: Record<Activity, string> = {
  pilates: 'Pilates',
  yoga: 'Yoga',
  strength: 'Strength',
  cardio: 'Cardio',
  barre: 'Barre',
  stretching: 'Stretching',
  running: 'Running',
  relaxation: 'Relaxation',
  functional: 'Functional',
  kids_dance: 'Kids’ dance',
  kids_yoga: 'Kids’ yoga',
  kids_fitness: 'Kids’ fitness',
};

export const LEVEL_LABELS: Record<SessionLevel, string> = {
  pregnancy: 'Pregnancy',
  postpartum: 'Postpartum',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

/** Easiest first. */
export const USER_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

export const USER_LEVEL_OPTIONS = USER_LEVELS.map((value) => ({
  value,
  label: LEVEL_LABELS[value],
}));

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  none: 'No equipment',
  mat: 'Mat',
  dumbbells: 'Dumbbells',
  band: 'Band',
};

export const AUDIENCE_LABELS: Record<Audience, string> = {
  mothers: 'Mothers',
  fathers: 'Fathers',
  children: 'Children',
};

export const STAGE_LABELS: Record<StageName, string> = {
  pregnant: 'Pregnant',
  postpartum: 'Postpartum',
  general: 'General fitness',
};

export const FEELINGS = [1, 2, 3, 4, 5] as const;

export const FEELING_LABELS: Record<number, string> = {
  1: 'Drained',
  2: 'Tired',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

/** Lists the keys of a label table as picker options, in display order. */
export function listOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function formatEquipment(equipment: readonly Equipment[]): string {
  if (equipment.length === 0) return EQUIPMENT_LABELS.none;
  return equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ');
}
