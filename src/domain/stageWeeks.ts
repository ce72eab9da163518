import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
} from './calendarDates';
import type { Stage } from './models';

export const PREGNANCY_WEEK_COUNT = 40;
export const POSTPARTUM_WEEK_COUNT = 52;

export type StageDates = Pick<Stage, 'stage' | 'dueDate' | 'birthDate'>;

function clampWeek(week: number, weekCount: number): number {
  return Math.min(Math.max(week, 1), weekCount);
}

export function getPregnancyWeek(dueDate: CalendarDate, now: Date): number {
  const remainingWeeks = Math.ceil(countDaysBetween(now, dueDate) / DAYS_PER_WEEK);
  return clampWeek(PREGNANCY_WEEK_COUNT - remainingWeeks, PREGNANCY_WEEK_COUNT);
}

export function getPostpartumWeek(birthDate: CalendarDate, now: Date): number {
  const elapsedWeeks = Math.floor(countDaysBetween(birthDate, now) / DAYS_PER_WEEK);
  return clampWeek(elapsedWeeks + 1, POSTPARTUM_WEEK_COUNT);
}

export function isInFirstYear(birthDate: CalendarDate, now: Date): boolean {
  return countDaysBetween(birthDate, now) < POSTPARTUM_WEEK_COUNT * DAYS_PER_WEEK;
}

/** The current pregnancy or postpartum week, or null when `stage` has no date. */
export function getStageWeek(stage: StageDates, now: Date): number | null {
  if (stage.stage === 'pregnant' && stage.dueDate) return getPregnancyWeek(stage.dueDate, now);
  if (stage.stage === 'postpartum' && stage.birthDate) {
    return getPostpartumWeek(stage.birthDate, now);
  }
  return null;
}

/** The first day of pregnancy or postpartum `week`, or null when `stage` has no date. */
export function getWeekOpeningDate(stage: StageDates, week: number): CalendarDate | null {
  if (stage.stage === 'pregnant' && stage.dueDate) {
    return addCalendarDays(stage.dueDate, (week - PREGNANCY_WEEK_COUNT) * DAYS_PER_WEEK);
  }
  if (stage.stage === 'postpartum' && stage.birthDate) {
    return addCalendarDays(stage.birthDate, (week - 1) * DAYS_PER_WEEK);
  }
  return null;
}

export function getTrimester(pregnancyWeek: number): 1 | 2 | 3 {
  if (pregnancyWeek < 14) return 1;
  return pregnancyWeek < 28 ? 2 : 3;
}
