import { getWeekStart, toLocalDate, type WeekStartDay } from './calendarDates';
import { formatLongDate } from './dateFormats';
import { getDisplayMinutes } from './durations';
import { DEFAULT_DISPLAY_NAME } from './labels';
import type { WorkoutLog } from './models';
import type { ProgramSummary } from './programSummary';
import {
  canSuggestActiveProgram,
  type RecommendationContext,
  recommendPrograms,
} from './recommendations';
import { getSafetyPeriod } from './safety';
import {
  getStageWeek,
  getTrimester,
  isInFirstYear,
  POSTPARTUM_WEEK_COUNT,
  PREGNANCY_WEEK_COUNT,
  type StageDates,
} from './stageWeeks';

const TRIMESTER_LABELS = { 1: 'First trimester', 2: 'Second trimester', 3: 'Third trimester' };

export interface HomePrograms {
  /** The active program whose next session leads Home. */
  current: ProgramSummary | undefined;
  otherActive: ProgramSummary[];
  /** Suitable programs that the user is not following and has not finished, best first. */
  recommended: ProgramSummary[];
}

export function getGreeting(displayName: string | undefined, now: Date): string {
  const hour = now.getHours();
  let greeting = 'Hello';
  if (hour >= 18) greeting = 'Good evening';
  else if (hour >= 12) greeting = 'Good afternoon';
  else if (hour >= 5) greeting = 'Good morning';
  return displayName && displayName !== DEFAULT_DISPLAY_NAME
    ? `${greeting}, ${displayName}`
    : greeting;
}

export function countMinutesThisWeek(
  logs: readonly WorkoutLog[],
  now: Date,
  weekStartsOn: WeekStartDay,
): number {
  const weekStartTime = toLocalDate(getWeekStart(now, weekStartsOn)).getTime();
  const activeSec = logs
    .filter((log) => Date.parse(log.startedAt) >= weekStartTime)
    .reduce((totalSec, log) => totalSec + log.activeSec, 0);
  return getDisplayMinutes(activeSec);
}

/** The week and date of a pregnancy or of the first year after a birth; otherwise null. */
export function describeStageWeek(
  stage: StageDates | null,
  now: Date,
): { title: string; detail: string; progress: number } | null {
  const week = stage && getStageWeek(stage, now);
  if (!stage || !week) return null;
  if (stage.stage === 'pregnant' && stage.dueDate) {
    return {
      title: `Week ${week} of ${PREGNANCY_WEEK_COUNT}`,
      detail: `${TRIMESTER_LABELS[getTrimester(week)]} · Due ${formatLongDate(stage.dueDate)}`,
      progress: week / PREGNANCY_WEEK_COUNT,
    };
  }
  if (!stage.birthDate || !isInFirstYear(stage.birthDate, now)) return null;
  return {
    title: `Week ${week} postpartum`,
    detail: `Gave birth on ${formatLongDate(stage.birthDate)}`,
    progress: week / POSTPARTUM_WEEK_COUNT,
  };
}

/** Dated programs first, then the most recently started or continued. */
function compareActivePrograms(first: ProgramSummary, second: ProgramSummary): number {
  const getEditTime = ({ enrollment }: ProgramSummary) => Date.parse(enrollment?.updatedAt ?? '');
  return (
    Number(second.currentWeek !== null) - Number(first.currentWeek !== null) ||
    getEditTime(second) - getEditTime(first)
  );
}

export function selectHomePrograms(
  summaries: ReadonlyMap<string, ProgramSummary>,
  context: RecommendationContext,
): HomePrograms {
  const period = getSafetyPeriod(context.stage, context.now);
  const canSuggest = ({ program }: ProgramSummary) => canSuggestActiveProgram(program, context);
  const active = [...summaries.values()]
    .filter(({ state }) => state === 'active')
    .sort(compareActivePrograms);
  const current = active.find((summary) => summary.nextStep && canSuggest(summary));
  return {
    current,
    otherActive: active.filter(
      (summary) => summary !== current && (period !== 'gentle' || canSuggest(summary)),
    ),
    recommended: recommendPrograms(context)
      .flatMap(({ id }) => summaries.get(id) ?? [])
      .filter(({ state }) => state === 'new' || state === 'paused'),
  };
}
