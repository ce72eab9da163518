import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from './calendarDates';
import type { CatalogueIndex } from './catalogue';
import { getDisplayMinutes } from './durations';
import { USER_LEVELS } from './labels';
import type {
  Activity,
  Audience,
  Profile,
  Program,
  Session,
  SessionLevel,
  Stage,
  UserLevel,
  WorkoutLog,
} from './models';
import { listProgramSessions } from './programProgress';
import { getSafetyPeriod, isMaternityLevel, isSessionSuitable, type SafetyPeriod } from './safety';
import { isInFirstYear } from './stageWeeks';
import {
  canFollowProgram,
  getCurrentProgramWeek,
  getSessionLocks,
  getSessionWeek,
} from './weekLocks';

export interface RecommendationContext {
  catalogue: CatalogueIndex;
  /** Null for a visitor, who gets a general beginner's recommendations. */
  stage: Stage | null;
  profile: Pick<Profile, 'level' | 'preferredAudience' | 'hideBodyMetrics'> | null;
  now: Date;
}

export const TIME_LIMITS_MIN = [5, 10, 20, 40] as const;

const SUGGESTION_COUNT = 8;
const RECENT_LOG_DAYS = 7;
const RECENT_PROGRAM_WEEKS = 4;
const GENTLE_ACTIVITIES: readonly Activity[] = ['relaxation', 'stretching', 'yoga'];
/** The catalogue has no flag for a general session whose text mentions these subjects. */
const SENSITIVE_TEXT_PATTERN =
  /\b(bab(y|ies)|newborn|bump|pregnan|birth|p(re|ost)natal|postpartum|pram|buggy|feeding|nap\b|naps\b|weight.loss)/i;

type Content = Pick<Session, 'title' | 'description' | 'level' | 'audience'>;

interface Preferences {
  period: SafetyPeriod | null;
  /** Acceptable levels and audiences, best first. */
  levels: SessionLevel[];
  audiences: Audience[];
}

function listLevelsUpTo(level: UserLevel): SessionLevel[] {
  return USER_LEVELS.slice(0, USER_LEVELS.indexOf(level) + 1).reverse();
}

function getPreferences({ stage, profile, now }: RecommendationContext): Preferences {
  const period = getSafetyPeriod(stage, now);
  const levels = listLevelsUpTo(profile?.level ?? 'beginner');
  if (period === 'pregnancy') return { period, levels: ['pregnancy'], audiences: ['mothers'] };
  if (period === 'gentle') return { period, levels: ['beginner'], audiences: ['mothers'] };
  if (period) return { period, levels: ['postpartum'], audiences: ['mothers'] };
  if (stage?.stage === 'postpartum') {
    const isFirstYear = stage.birthDate === null || isInFirstYear(stage.birthDate, now);
    return {
      period,
      levels: isFirstYear ? ['postpartum', ...levels] : [...levels, 'postpartum'],
      audiences: ['mothers'],
    };
  }
  const audience = profile?.preferredAudience ?? 'mothers';
  return { period, levels, audiences: audience === 'fathers' ? [audience, 'mothers'] : [audience] };
}

/** Lower is better; null when the level or the audience does not suit. */
function getPreferenceRank(content: Content, { levels, audiences }: Preferences): number | null {
  const levelIndex = levels.indexOf(content.level);
  const audienceIndex = audiences.indexOf(content.audience);
  return levelIndex < 0 || audienceIndex < 0 ? null : audienceIndex * levels.length + levelIndex;
}

function hasSensitiveText({ title, description }: Content): boolean {
  return SENSITIVE_TEXT_PATTERN.test(`${title} ${description}`);
}

function isGentleSession(session: Session): boolean {
  return (
    session.level === 'beginner' &&
    session.isLowImpact &&
    GENTLE_ACTIVITIES.includes(session.activity) &&
    !hasSensitiveText(session)
  );
}

/** Whether `program` suits the user's stage and settings, whatever her level and audience. */
function isProgramSuitable(program: Program, context: RecommendationContext): boolean {
  const { catalogue, stage, profile, now } = context;
  if (!canFollowProgram(program, stage?.stage)) return false;
  const period = getSafetyPeriod(stage, now);
  if (program.isWeightLoss && (period !== null || profile?.hideBodyMetrics)) return false;
  if (period === null) {
    const isPostpartumMatch = program.level === 'postpartum' && stage?.stage === 'postpartum';
    return !isMaternityLevel(program.level) || isPostpartumMatch;
  }
  // The weeks of a dated program progress with the stage, so its later sessions do not count.
  if (program.schedule !== 'self_paced') return true;
  const sessions = listProgramSessions(program, catalogue);
  if (period === 'gentle') {
    return (
      program.audience !== 'children' &&
      !hasSensitiveText(program) &&
      sessions.every(isGentleSession)
    );
  }
  return sessions.every((session) => isSessionSuitable(session, period));
}

/** Whether the app may suggest the next sessions of `program`, which the user is following. */
export function canSuggestActiveProgram(program: Program, context: RecommendationContext): boolean {
  return (
    getSafetyPeriod(context.stage, context.now) === null || isProgramSuitable(program, context)
  );
}

/** The programs that suit the user, best first. */
export function recommendPrograms(context: RecommendationContext): Program[] {
  const preferences = getPreferences(context);
  // Fathers and children have few programs, so theirs are recommended at every level.
  const levels =
    preferences.audiences[0] === 'mothers'
      ? preferences.levels
      : [...new Set([...preferences.levels, ...USER_LEVELS])];
  return context.catalogue.programs
    .filter((program) => program.sessionIds.length > 0 && isProgramSuitable(program, context))
    .flatMap((program) => {
      const rank = getPreferenceRank(program, { ...preferences, levels });
      const scheduleRank = program.schedule === 'self_paced' ? 1 : 0;
      return rank === null ? [] : [{ program, rank, scheduleRank }];
    })
    .sort((first, second) => first.rank - second.rank || first.scheduleRank - second.scheduleRank)
    .map(({ program }) => program);
}

function isSensitiveAfterLoss(program: Program): boolean {
  return program.isWeightLoss || isMaternityLevel(program.level) || hasSensitiveText(program);
}

/** Recommended programs, other suitable ones, then the rest; after a loss, sensitive ones last. */
export function sortPrograms(context: RecommendationContext): Program[] {
  const { programs } = context.catalogue;
  if (!context.stage) return programs;
  const suitablePrograms = programs.filter((program) => isProgramSuitable(program, context));
  const isGentleMode = getSafetyPeriod(context.stage, context.now) === 'gentle';
  const neutralPrograms = isGentleMode
    ? programs.filter((item) => !isSensitiveAfterLoss(item))
    : [];
  return [
    ...new Set([
      ...recommendPrograms(context),
      ...suitablePrograms,
      ...neutralPrograms,
      ...programs,
    ]),
  ];
}

function listSuggestibleSessions(context: RecommendationContext, preferences: Preferences) {
  const { catalogue, stage, now } = context;
  const { period } = preferences;
  const locks = getSessionLocks(catalogue.programs, stage, now);
  const weightLossSessionIds = new Set(
    catalogue.programs.flatMap((program) => (program.isWeightLoss ? program.sessionIds : [])),
  );
  return catalogue.sessions.filter(
    (session) =>
      getPreferenceRank(session, preferences) !== null &&
      !locks.has(session.id) &&
      !(period && weightLossSessionIds.has(session.id)) &&
      (period === 'gentle' ? isGentleSession(session) : isSessionSuitable(session, period)),
  );
}

/** The sessions of the user's dated program that were made for a much earlier week. */
function getOutdatedSessionIds({ catalogue, stage, now }: RecommendationContext): Set<string> {
  return new Set(
    catalogue.programs.flatMap((program) => {
      const currentWeek = getCurrentProgramWeek(program, stage, now);
      if (currentWeek === null) return [];
      return program.sessionIds.filter(
        (sessionId) => getSessionWeek(program, sessionId) < currentWeek - RECENT_PROGRAM_WEEKS,
      );
    }),
  );
}

/** FNV-1a. Hashing the date with a session id gives an order that changes once a day. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Shows each thumbnail once before any is shown again, and otherwise keeps the order. */
function sortRepeatedThumbnailsLast(sessions: readonly Session[]): Session[] {
  const countEarlierUses = (session: Session) =>
    sessions
      .slice(0, sessions.indexOf(session))
      .filter(({ thumbUrl }) => thumbUrl === session.thumbUrl).length;
  return [...sessions].sort((first, second) => countEarlierUses(first) - countEarlierUses(second));
}

/**
 * Sessions of at most `timeLimitMin` that suit the user. Those that fit her week and fill more than
 * half of the time come first. Sessions logged in the last week are left out, unless nothing else
 * fits.
 */
export function suggestSessions(
  context: RecommendationContext,
  logs: readonly WorkoutLog[],
  timeLimitMin: number,
): Session[] {
  const preferences = getPreferences(context);
  const today = toCalendarDate(context.now);
  const recentSince = subDays(context.now, RECENT_LOG_DAYS).getTime();
  const recentSessionIds = new Set(
    logs.filter((log) => Date.parse(log.startedAt) > recentSince).map((log) => log.sessionId),
  );
  const fittingSessions = listSuggestibleSessions(context, preferences).filter(
    (session) => getDisplayMinutes(session.durationSec) <= timeLimitMin,
  );
  const outdatedSessionIds = getOutdatedSessionIds(context);
  const newSessions = fittingSessions.filter((session) => !recentSessionIds.has(session.id));

  const suggestions = (newSessions.length > 0 ? newSessions : fittingSessions)
    .map((session) => ({
      session,
      weekRank: outdatedSessionIds.has(session.id) ? 1 : 0,
      durationRank: getDisplayMinutes(session.durationSec) > timeLimitMin / 2 ? 0 : 1,
      preferenceRank: getPreferenceRank(session, preferences) ?? 0,
      dailyRank: hashText(today + session.id),
    }))
    .sort(
      (first, second) =>
        first.weekRank - second.weekRank ||
        first.durationRank - second.durationRank ||
        first.preferenceRank - second.preferenceRank ||
        first.dailyRank - second.dailyRank,
    )
    .slice(0, SUGGESTION_COUNT)
    .map(({ session }) => session);
  return sortRepeatedThumbnailsLast(suggestions);
}
