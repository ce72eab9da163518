import { AppText } from '../../components/AppText';
import { FavouriteButton } from '../../components/FavouriteButton';
import { HeroImage } from '../../components/HeroImage';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StatRow } from '../../components/StatRow';
import { useAccount } from '../../context/AuthContext';
import { formatMinutes } from '../../domain/durations';
import { ACTIVITY_LABELS, EQUIPMENT_LABELS, LEVEL_LABELS } from '../../domain/labels';
import type { Session } from '../../domain/models';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { ExerciseList } from './ExerciseList';
import { NotesCard } from './NotesCard';
import { ResumeCard } from './ResumeCard';
import { SessionActions } from './SessionActions';
import { SessionHistory } from './SessionHistory';
import { SessionNotice } from './SessionNotice';

interface SessionDetailProps {
  session: Session;
  programId?: string;
  commentCount?: number;
}

export function SessionDetail({ session, programId, commentCount }: SessionDetailProps) {
  const account = useAccount();
  const refreshAll = useRefreshAll();
  const overline = ACTIVITY_LABELS[session.activity] + (session.isLowImpact ? ' · Quiet' : '');
  const coachText = [`with ${session.coachName}`, session.coachQualifications]
    .filter(Boolean)
    .join(' · ');
  const stats = [
    { value: formatMinutes(session.durationSec), label: 'Duration' },
    { value: LEVEL_LABELS[session.level], label: 'Level' },
    {
      value: session.equipment
        .map((item) => (item === 'none' ? 'None' : EQUIPMENT_LABELS[item]))
        .join('\n'),
      label: 'Equipment',
    },
  ];

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          isOverImage
          title={session.title}
          right={<FavouriteButton session={session} variant="overlay" />}
        />
      }
      hero={
        <HeroImage url={session.thumbUrl}>
          <AppText variant="overline" color="accent">
            {overline}
          </AppText>
          <AppText variant="title" role="heading">
            {session.title}
          </AppText>
          <AppText color="muted">{coachText}</AppText>
        </HeroImage>
      }
      footer={
        session.published && (
          <SessionActions session={session} programId={programId} commentCount={commentCount} />
        )
      }
      refreshControl={<PullToRefresh isFullBleed onRefresh={refreshAll} />}
    >
      <StatRow stats={stats} />
      {account && <ResumeCard session={session} />}
      <SessionNotice session={session} />
      {session.description ? <AppText>{session.description}</AppText> : null}
      {account && <NotesCard session={session} />}
      <ExerciseList session={session} />
      <SessionHistory sessionId={session.id} />
    </ScrollScreen>
  );
}
