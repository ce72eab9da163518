import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useProgramsQuery } from '../../hooks/usePrograms';
import type { StackScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { ProgramDetail } from './ProgramDetail';

export function ProgramDetailScreen({ navigation, route }: StackScreenProps<'ProgramDetail'>) {
  const { data, isError, isRetrying, retry } = useProgramsQuery();
  const summary = data?.summaries.get(route.params.programId);
  if (data && summary) return <ProgramDetail data={data} summary={summary} />;

  function renderContent() {
    if (isError) return <ErrorState onRetry={retry} isRetrying={isRetrying} />;
    if (!data) {
      return (
        <SkeletonGroup>
          <Skeleton height={220} radius={radii.lg} />
          <Skeleton width="60%" height={28} />
          <Skeleton height={44} radius={radii.pill} />
          <Skeleton height={78} />
          <Skeleton height={78} />
        </SkeletonGroup>
      );
    }
    return (
      <EmptyState
        title="This program is no longer available"
        message="The sessions you’ve done are still in your history."
        action={{
          label: 'See all programs',
          onPress: () => navigation.popTo('Tabs', { screen: 'Programs' }),
        }}
      />
    );
  }

  return <ScrollScreen header={<ScreenHeader />}>{renderContent()}</ScrollScreen>;
}
