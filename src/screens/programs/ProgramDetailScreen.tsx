import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { HeroSkeletonScreen } from '../../components/HeroSkeletonScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useProgramsQuery } from '../../hooks/usePrograms';
import type { StackScreenProps } from '../../navigation/types';
import { ProgramDetail } from './ProgramDetail';

export function ProgramDetailScreen({ navigation, route }: StackScreenProps<'ProgramDetail'>) {
  const { data, isError, isRetrying, retry } = useProgramsQuery();
  const summary = data?.summaries.get(route.params.programId);
  if (data && summary) return <ProgramDetail data={data} summary={summary} />;
  if (!data && !isError) return <HeroSkeletonScreen />;

  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isError ? (
        <ErrorState onRetry={retry} isRetrying={isRetrying} />
      ) : (
        <EmptyState
          title="This program is no longer available"
          message="The sessions you’ve done are still in your history."
          action={{
            label: 'See all programs',
            onPress: () => navigation.popTo('Tabs', { screen: 'Programs' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
