import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FavouriteButton } from '../../components/FavouriteButton';
import { HeroImage } from '../../components/HeroImage';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { useAccount } from '../../context/AuthContext';
import { formatMinutes } from '../../domain/durations';
import { ACTIVITY_LABELS, EQUIPMENT_LABELS, LEVEL_LABELS } from '../../domain/labels';
import type { Session } from '../../domain/models';
import { useCatalogueQuery, useSessionDetailQuery } from '../../hooks/useCatalogue';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import type { StackScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api/apiError';
import { ExerciseList } from './ExerciseList';
import { NotesCard } from './NotesCard';
import { ResumeCard } from './ResumeCard';
import { SessionActions } from './SessionActions';
import { SessionHistory } from './SessionHistory';
import { SessionNotice } from './SessionNotice';

export function SessionDetailScreen({ navigation, route }: StackScreenProps<'SessionDetail'>) {
  const { sessionId, programId } = route.params;
  const catalogue = useCatalogueQuery().data;
  const detailQuery = useSessionDetailQuery(sessionId);
  // The detail also covers a link to a session that is newer than the stored catalogue.
  const session = catalogue?.sessionsById.get(sessionId) ?? detailQuery.data;
  if (session)
    return (
      <SessionDetail
        session={session}
        programId={programId}
        commentCount={detailQuery.data?.commentCount}
      />
    );

  const { error, refresh, isRefreshing } = detailQuery;
  if (!error) {
    return (
      <ScrollScreen header={<ScreenHeader />}>
        <SkeletonGroup>
          <Skeleton height={220} />
          <Skeleton width="70%" height={28} />
          <Skeleton width="50%" height={16} />
          <Skeleton height={70} />
          <Skeleton height={96} />
        </SkeletonGroup>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {error instanceof ApiError && error.status === 404 ? (
        <EmptyState
          title="We can't find this session"
          message="The link may be out of date. There are plenty more to choose from."
          action={{
            label: 'Find a session',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          }}
        />
      ) : (
        <ErrorState
          title="We couldn't load this session"
          onRetry={refresh}
          isRetrying={isRefreshing}
        />
      )}
    </ScrollScreen>
  );
}

interface SessionDetailProps {
  session: Session;
  programId?: string;
  commentCount?: number;
}

function SessionDetail({ session, programId, commentCount }: SessionDetailProps) {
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
