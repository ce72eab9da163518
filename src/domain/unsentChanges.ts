import type { RecordType } from './records';
import { formatCount } from './text';

/** The changes that the server has not accepted, by type. */
export type UnsentCounts = Partial<Record<RecordType | 'photos', number>>;

const TYPE_NOUNS: Record<keyof UnsentCounts, string> = {
  workoutLogs: 'workout',
  sessionNotes: 'note',
  favourites: 'favourite',
  enrollments: 'program',
  plannedSessions: 'plan',
  measurements: 'measurement',
  photos: 'photo',
  profiles: 'profile update',
  stages: 'stage update',
};

export function sumUnsentCounts(counts: UnsentCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** "2 workouts, 1 note, 3 photos" */
export function describeUnsentCounts(counts: UnsentCounts): string {
  return Object.entries(TYPE_NOUNS)
    .flatMap(([type, noun]) => {
      const count = counts[type as keyof UnsentCounts];
      return count ? [formatCount(count, noun)] : [];
    })
    .join(', ');
}
