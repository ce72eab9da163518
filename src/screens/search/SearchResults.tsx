import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyCatalogueState } from '../../components/EmptyCatalogueState';
import { EmptyState } from '../../components/EmptyState';
import { SessionList } from '../../components/SessionList';
import { SessionRow } from '../../components/SessionRow';
import { UnlockCard } from '../../components/UnlockCard';
import type { Session } from '../../domain/models';
import { hasActiveFilters, type SearchFilters } from '../../domain/search';
import { formatCount } from '../../domain/text';
import { useLiveRegionAnnouncement } from '../../hooks/useLiveRegionAnnouncement';
import { sizes, spacing } from '../../theme';

interface SearchResultsProps {
  sessions: Session[];
  query: string;
  filters: SearchFilters;
  onClear: () => void;
}

const renderRow: ListRenderItem<Session> = ({ item }) => <SessionRow session={item} />;

export function SearchResults({ sessions, query, filters, onClear }: SearchResultsProps) {
  const countText = formatCount(sessions.length, 'session');
  useLiveRegionAnnouncement(countText);

  const hasQuery = query.trim() !== '';
  const isNarrowed = hasQuery || hasActiveFilters(filters);

  const header = (
    <>
      <UnlockCard style={styles.unlockCard} />
      <View style={styles.summary}>
        <AppText variant="caption" aria-live="polite">
          {countText}
        </AppText>
        {isNarrowed && (
          <Button variant="text" size="small" label="Clear filters" onPress={onClear} />
        )}
      </View>
    </>
  );

  const emptyState = isNarrowed ? (
    <EmptyState
      title="No session matches"
      message={
        hasQuery
          ? 'Try another word or fewer filters.'
          : 'Try a longer duration or another activity.'
      }
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  ) : (
    <EmptyCatalogueState />
  );

  return (
    <SessionList
      scrollResetKey={JSON.stringify([query, filters])}
      sessions={sessions}
      renderRow={renderRow}
      header={sessions.length > 0 ? header : undefined}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  unlockCard: { marginTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
});
