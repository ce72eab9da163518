import { formatTimer } from '../domain/durations';
import { getRemainingSec } from '../domain/playback';
import { useCatalogueQuery } from '../hooks/useCatalogue';
import { useHasAccess } from '../hooks/useEntitlement';
import { usePlaySession } from '../hooks/usePlaySession';
import { useResumeStates } from '../hooks/useResumeState';
import { IconCircle } from './IconCircle';
import { SessionCard } from './SessionCard';
import { Touchable } from './Touchable';

/** Resumes the most recent unfinished session. Renders nothing when there is none. */
export function ContinueCard() {
  const sessionsById = useCatalogueQuery().data?.sessionsById;
  const playSession = usePlaySession();
  const hasAccess = useHasAccess();
  const progress = useResumeStates().find(
    ({ session }) => sessionsById?.get(session.id)?.published,
  );
  const session = progress && sessionsById?.get(progress.session.id);
  if (!progress || !session) return null;

  const resumeSession = () => playSession(session, progress.programId ?? undefined);
  return (
    <SessionCard
      session={session}
      overline="Continue"
      detail={`${formatTimer(getRemainingSec(progress))} left`}
      onPress={resumeSession}
      trailing={
        // Screen readers get the card's own button, which does the same.
        <Touchable aria-hidden tabIndex={-1} onPress={resumeSession}>
          <IconCircle icon={hasAccess ? 'play' : 'lock-closed'} size={44} />
        </Touchable>
      }
    />
  );
}
