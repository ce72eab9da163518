import { getDisplayMinutes } from './durations';
import { ACTIVITY_LABELS } from './labels';
import type { Activity, Audience, Equipment, Session, SessionLevel, StageName } from './models';
import { normalizeForSearch } from './text';

export type DurationBand = 'short' | 'medium' | 'long';

export const DURATION_BAND_LABELS: Record<DurationBand, string> = {
  short: '≤ 10 min',
  medium: '11–20 min',
  long: '21–40 min',
};

export const MAX_QUERY_LENGTH = 100;

/** Values within a list are alternatives, and the lists combine. An empty list matches everything. */
export interface SearchFilters {
  activities: readonly Activity[];
  durationBands: readonly DurationBand[];
  levels: readonly SessionLevel[];
  /** What a session may use: it matches when its whole equipment list is included. */
  equipment: readonly Equipment[];
  isQuiet: boolean;
}

export const EMPTY_FILTERS: SearchFilters = {
  activities: [],
  durationBands: [],
  levels: [],
  equipment: [],
  isQuiet: false,
};

export function getDurationBand(durationSec: number): DurationBand {
  const minutes = getDisplayMinutes(durationSec);
  if (minutes <= 10) return 'short';
  return minutes <= 20 ? 'medium' : 'long';
}

export function hasActiveFilters({ isQuiet, ...lists }: SearchFilters): boolean {
  return isQuiet || Object.values(lists).some((values) => values.length > 0);
}

export interface SearchEntry {
  session: Session;
  /** The normalized title, coach, activity and description. */
  text: string;
  /** The normalized title without separators, so that "wakeup" finds "Wake-up core". */
  compactTitle: string;
}

/** Normalizes every session's text once, so that a keystroke only compares strings. */
export function buildSearchIndex(sessions: readonly Session[]): SearchEntry[] {
  return sessions.map((session) => {
    const { title, coachName, activity, description } = session;
    const text = normalizeForSearch(
      `${title} ${coachName} ${ACTIVITY_LABELS[activity]} ${description}`,
    );
    return { session, text, compactTitle: splitWords(title).join('') };
  });
}

function splitWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(/[\s\-–,.:;!?"“”]+/)
    .filter(Boolean);
}

function isAllowed<Value>(selectedValues: readonly Value[], value: Value): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

function matchesFilters(session: Session, filters: SearchFilters): boolean {
  return (
    isAllowed(filters.activities, session.activity) &&
    isAllowed(filters.durationBands, getDurationBand(session.durationSec)) &&
    isAllowed(filters.levels, session.level) &&
    session.equipment.every((item) => isAllowed(filters.equipment, item)) &&
    (session.isLowImpact || !filters.isQuiet)
  );
}

/** The sessions that pass `filters` and contain every word of `query`; title matches come first. */
export function searchSessions(
  index: readonly SearchEntry[],
  query: string,
  filters: SearchFilters,
): Session[] {
  const words = splitWords(query);
  const titleMatches: Session[] = [];
  const otherMatches: Session[] = [];
  for (const { session, text, compactTitle } of index) {
    const isMatch =
      matchesFilters(session, filters) &&
      words.every((word) => text.includes(word) || compactTitle.startsWith(word));
    if (!isMatch) continue;
    const isTitleMatch = words.every((word) => compactTitle.includes(word));
    (isTitleMatch ? titleMatches : otherMatches).push(session);
  }
  return [...titleMatches, ...otherMatches];
}

/** A stable ordering: sessions for `audience`, for other audiences, then those of another stage. */
export function sortRelevantFirst(
  sessions: readonly Session[],
  stageName: StageName = 'general',
  audience: Audience = 'mothers',
): Session[] {
  const getRank = (session: Session): number => {
    if (session.level === 'pregnancy' && stageName !== 'pregnant') return 2;
    if (session.level === 'postpartum' && stageName !== 'postpartum') return 2;
    return session.audience === audience ? 0 : 1;
  };
  return [0, 1, 2].flatMap((rank) => sessions.filter((session) => getRank(session) === rank));
}
