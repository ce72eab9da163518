import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  toCalendarDate,
} from './calendarDates';
import type { Session, SessionLevel, Stage } from './models';

/**
 * A period that restricts suggestions.
 * - `recovery`: the first 12 weeks after a birth, before the postnatal check.
 * - `earlyPostpartum`: the rest of those 12 weeks.
 * - `gentle`: the 12 weeks after a loss.
 */
export type SafetyPeriod = 'pregnancy' | 'recovery' | 'earlyPostpartum' | 'gentle';

/** Identifies a list of warning symptoms. */
export type WarningSymptomsKind = 'pregnancy' | 'postpartum' | 'loss';

const EARLY_POSTPARTUM_DAYS = 12 * DAYS_PER_WEEK;
const GENTLE_MODE_DAYS = 12 * DAYS_PER_WEEK;
const POSTNATAL_CHECK_WEEKS = 6;
const CAESAREAN_POSTNATAL_CHECK_WEEKS = 8;

export function isMaternityLevel(level: SessionLevel): boolean {
  return level === 'pregnancy' || level === 'postpartum';
}

/** The first day without gentle mode; null when no loss is recorded. */
export function getGentleModeEndDate(stage: Stage): CalendarDate | null {
  return stage.pregnancyEndedDate && addCalendarDays(stage.pregnancyEndedDate, GENTLE_MODE_DAYS);
}

export function getSafetyPeriod(stage: Stage | null, now: Date): SafetyPeriod | null {
  if (!stage) return null;
  if (stage.stage === 'pregnant') return 'pregnancy';
  if (stage.stage === 'postpartum') {
    if (stage.birthDate && countDaysBetween(stage.birthDate, now) >= EARLY_POSTPARTUM_DAYS) {
      return null;
    }
    return stage.medicalClearanceDate ? 'earlyPostpartum' : 'recovery';
  }
  const gentleModeEndDate = getGentleModeEndDate(stage);
  return gentleModeEndDate && toCalendarDate(now) < gentleModeEndDate ? 'gentle' : null;
}

/** Whether `session` meets the pregnancy or early postpartum rules; true in other periods. */
export function isSessionSuitable(session: Session, period: SafetyPeriod | null): boolean {
  switch (period) {
    case 'pregnancy':
      return session.level === 'pregnancy';
    case 'recovery':
      return session.level === 'postpartum' && session.isLowImpact && session.isRecovery;
    case 'earlyPostpartum':
      return session.level === 'postpartum' && session.isLowImpact;
    default:
      return true;
  }
}

export function needsSafetyNotice(session: Session, period: SafetyPeriod | null): boolean {
  return session.audience !== 'children' && !isSessionSuitable(session, period);
}

/** A stable ordering: suitable and unlocked sessions, suitable but locked ones, then the rest. */
export function sortSuitableFirst(
  sessions: readonly Session[],
  period: SafetyPeriod | null,
  locks: Pick<ReadonlySet<string>, 'has'>,
): Session[] {
  const getRank = (session: Session): number => {
    if (!isSessionSuitable(session, period)) return 2;
    return locks.has(session.id) ? 1 : 0;
  };
  return [0, 1, 2].flatMap((rank) => sessions.filter((session) => getRank(session) === rank));
}

export function getPostnatalCheckWeeks(stage: Pick<Stage, 'deliveryType'>): number {
  return stage.deliveryType === 'caesarean'
    ? CAESAREAN_POSTNATAL_CHECK_WEEKS
    : POSTNATAL_CHECK_WEEKS;
}

/** True from the usual week of the check for as long as its absence restricts suggestions. */
export function isPostnatalCheckDue(stage: Stage, now: Date): boolean {
  return (
    getSafetyPeriod(stage, now) === 'recovery' &&
    stage.birthDate !== null &&
    countDaysBetween(stage.birthDate, now) >= getPostnatalCheckWeeks(stage) * DAYS_PER_WEEK
  );
}

export function isPastDueDate(stage: Stage, now: Date): boolean {
  return (
    stage.stage === 'pregnant' && stage.dueDate !== null && toCalendarDate(now) > stage.dueDate
  );
}

/** The warning symptoms that apply to `stage`; null when none do. */
export function getWarningSymptomsKind(stage: Stage | null, now: Date): WarningSymptomsKind | null {
  if (stage?.stage === 'pregnant') return 'pregnancy';
  if (stage?.stage === 'postpartum') return 'postpartum';
  return getSafetyPeriod(stage, now) === 'gentle' ? 'loss' : null;
}
