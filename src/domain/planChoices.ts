import { listFavouriteSessions } from './favourites';
import type { Enrollment, Favourite, Session, WorkoutLog } from './models';
import type { PlanEntry } from './plans';
import { getProgramProgress, listProgramSessions } from './programProgress';
import {
  canSuggestActiveProgram,
  type RecommendationContext,
  suggestSessions,
} from './recommendations';
import { getSafetyPeriod, isMaternityLevel } from './safety';
import { getCurrentProgramWeek, getSessionWeek } from './weekLocks';

const SESSIONS_PER_PROGRAM = 3;
const SUGGESTION_TIME_LIMIT_MIN = 20;

/** A section of the list from which the user chooses a session to plan. */
export interface SessionChoices {
  title: string;
  programId?: string;
  data: Session[];
}

export interface PlanChoiceContext extends RecommendationContext {
  enrollments: readonly Enrollment[];
  favourites: readonly Favourite[];
  logs: readonly WorkoutLog[];
  entries: readonly PlanEntry[];
}

function listProgramChoices(enrollment: Enrollment, context: PlanChoiceContext): SessionChoices[] {
  const { catalogue, stage, logs, entries, now } = context;
  const program = catalogue.programsById.get(enrollment.id);
  if (!program || enrollment.status !== 'active') return [];
  if (!canSuggestActiveProgram(program, context)) return [];

  const sessions = listProgramSessions(program, catalogue);
  const { completedSessionIds } = getProgramProgress(sessions, enrollment, logs);
  const plannedSessionIds = new Set(
    entries.filter(({ status }) => status === 'planned').map(({ session }) => session.id),
  );
  // A pregnancy program continues from the current week, whatever was skipped before it.
  const firstWeek =
    program.schedule === 'pregnancy' ? (getCurrentProgramWeek(program, stage, now) ?? 1) : 1;
  const data = sessions
    .filter(({ id }) => !completedSessionIds.has(id) && !plannedSessionIds.has(id))
    .filter(({ id }) => getSessionWeek(program, id) >= firstWeek)
    .slice(0, SESSIONS_PER_PROGRAM);
  return [{ title: `Next in ${program.title}`, programId: program.id, data }];
}

function listFavouriteChoices({ favourites, catalogue, stage, now }: PlanChoiceContext): Session[] {
  const isGentleMode = getSafetyPeriod(stage, now) === 'gentle';
  return listFavouriteSessions(favourites, catalogue).filter(
    ({ published, level }) => published && !(isGentleMode && isMaternityLevel(level)),
  );
}

/** The next unplanned sessions of active programs, then favourites, then suggestions. */
export function listPlanChoices(context: PlanChoiceContext): SessionChoices[] {
  const suggestions = suggestSessions(context, context.logs, SUGGESTION_TIME_LIMIT_MIN);
  return [
    ...context.enrollments.flatMap((enrollment) => listProgramChoices(enrollment, context)),
    { title: 'Your favourites', data: listFavouriteChoices(context) },
    { title: 'Suggested for you', data: suggestions },
  ].filter(({ data }) => data.length > 0);
}
