import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStart,
  toLocalDate,
  type CalendarDate,
  type WeekStartDay,
} from './calendarDates';
import type { Activity, Session, WorkoutLog } from './models';

interface Totals {
  sessionCount: number;
  activeSec: number;
}

export interface WeekTotals extends Totals {
  weekStart: CalendarDate;
}

export interface ActivityTotals extends Totals {
  /** Null for logs whose session is not in the catalogue. */
  activity: Activity | null;
}

export interface Statistics extends Totals {
  calories: number;
  /** True when any log's calories assumed the default weight. */
  isCaloriesEstimated: boolean;
  /** The weeks that have a log, latest first. */
  activeWeeks: WeekTotals[];
}

/** Returns a copy of `logs`, latest first. */
export function sortLogs(logs: readonly WorkoutLog[]): WorkoutLog[] {
  return logs
    .map((log) => ({ log, timeMs: Date.parse(log.startedAt) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ log }) => log);
}

function addLog(totals: Totals, log: WorkoutLog) {
  totals.sessionCount += 1;
  totals.activeSec += log.activeSec;
}

/** `sortedLogs` are latest first, which needs one calendar calculation per week, not per log. */
export function calculateStatistics(
  sortedLogs: readonly WorkoutLog[],
  weekStartsOn: WeekStartDay,
): Statistics {
  const statistics: Statistics = {
    sessionCount: 0,
    activeSec: 0,
    calories: 0,
    isCaloriesEstimated: false,
    activeWeeks: [],
  };
  let week: WeekTotals | undefined;
  let weekStartMs = 0;
  for (const log of sortedLogs) {
    if (!week || Date.parse(log.startedAt) < weekStartMs) {
      const weekStart = getWeekStart(log.startedAt, weekStartsOn);
      week = { weekStart, sessionCount: 0, activeSec: 0 };
      weekStartMs = toLocalDate(weekStart).getTime();
      statistics.activeWeeks.push(week);
    }
    addLog(week, log);
    addLog(statistics, log);
    statistics.calories += log.calories;
    statistics.isCaloriesEstimated ||= log.isCaloriesEstimated;
  }
  return statistics;
}

/** The `weekCount` consecutive weeks that end with `lastWeekStart`, oldest first. */
export function listWeeks(
  activeWeeks: readonly WeekTotals[],
  lastWeekStart: CalendarDate,
  weekCount: number,
): WeekTotals[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addCalendarDays(lastWeekStart, (index + 1 - weekCount) * DAYS_PER_WEEK);
    const activeWeek = activeWeeks.find((week) => week.weekStart === weekStart);
    return activeWeek ?? { weekStart, sessionCount: 0, activeSec: 0 };
  });
}

/** Totals per activity, with the most time first. */
export function listActivityTotals(
  logs: readonly WorkoutLog[],
  sessionsById: ReadonlyMap<string, Session>,
): ActivityTotals[] {
  const totalsByActivity = new Map<Activity | null, ActivityTotals>();
  for (const log of logs) {
    const activity = sessionsById.get(log.sessionId)?.activity ?? null;
    const totals = totalsByActivity.get(activity) ?? { activity, sessionCount: 0, activeSec: 0 };
    addLog(totals, log);
    totalsByActivity.set(activity, totals);
  }
  return [...totalsByActivity.values()].sort((first, second) => second.activeSec - first.activeSec);
}
