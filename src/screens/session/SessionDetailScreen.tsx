import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { HeroSkeletonScreen } from '../../components/HeroSkeletonScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCatalogueQuery, useSessionDetailQuery } from '../../hooks/useCatalogue';
import type { StackScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api/apiError';
import { SessionDetail } from './SessionDetail';

export function SessionDetailScreen({ navigation, route }: StackScreenProps<'SessionDetail'>) {
  const { sessionId, programId } = route.params;
  const catalogue = useCatalogueQuery().data;
  const { data: detail, error, refresh, isRefreshing } = useSessionDetailQuery(sessionId);
  // The detail also covers a link to a session that is newer than the stored catalogue.
  const session = catalogue?.sessionsById.get(sessionId) ?? detail;

  if (session) {
    return (
      <SessionDetail session={session} programId={programId} commentCount={detail?.commentCount} />
    );
  }
  if (!error) return <HeroSkeletonScreen />;
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {error instanceof ApiError && error.status === 404 ? (
        <EmptyState
          title="We can’t find this session"
          message="The link may be out of date. There are plenty more to choose from."
          action={{
            label: 'Find a session',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          }}
        />
      ) : (
        <ErrorState
          title="We couldn’t load this session"
          onRetry={refresh}
          isRetrying={isRefreshing}
        />
      )}
    </ScrollScreen>
  );
}
