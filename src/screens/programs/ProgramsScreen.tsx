import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PROGRAM_CARD_HEIGHT, ProgramCard } from '../../components/ProgramCard';
import { ProgramCelebration } from '../../components/ProgramCelebration';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { TabTitle } from '../../components/TabTitle';
import { AUDIENCE_LABELS, listOptions } from '../../domain/labels';
import type { Audience } from '../../domain/models';
import { listProgramsInDisplayOrder } from '../../domain/programSummary';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useProgramsQuery } from '../../hooks/usePrograms';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import type { TabScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';

const AUDIENCE_FILTERS = [{ value: null, label: 'All' }, ...listOptions(AUDIENCE_LABELS)];

export function ProgramsScreen({ navigation }: TabScreenProps<'Programs'>) {
  const { data, isError, isRetrying, retry } = useProgramsQuery();
  const [audience, setAudience] = useState<Audience | null>(null);
  const refreshAll = useRefreshAll();
  const paddingBottom = useBottomClearance();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const summaries = useMemo(
    () => (data ? listProgramsInDisplayOrder(data.summaries, data.context) : []),
    [data],
  );

  function selectAudience(value: Audience | null) {
    setAudience(value);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={retry} isRetrying={isRetrying} />;
    if (!data) return <ProgramsSkeleton />;
    return (
      <EmptyState
        title="No programs here yet"
        message="New ones are on their way. Until then, Search has every session."
        action={{ label: 'Find a session', onPress: () => navigation.navigate('Search') }}
      />
    );
  }

  return (
    <Screen header={<TabTitle title="Programs" />}>
      <View role="radiogroup" aria-label="Programs for" style={styles.filters}>
        <ChipRow>
          {AUDIENCE_FILTERS.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === audience}
              onPress={() => selectAudience(value)}
            />
          ))}
        </ChipRow>
      </View>
      <FlatList
        ref={listRef}
        data={summaries.filter(({ program }) => !audience || program.audience === audience)}
        keyExtractor={({ program }) => program.id}
        renderItem={({ item }) => <ProgramCard summary={item} />}
        ListEmptyComponent={renderEmptyList()}
        scrollEnabled={data !== undefined || isError}
        initialNumToRender={4}
        showsVerticalScrollIndicator={false}
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
      {data && <ProgramCelebration data={data} />}
    </Screen>
  );
}

function ProgramsSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={PROGRAM_CARD_HEIGHT} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
