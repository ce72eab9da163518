import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CataloguePlaceholder } from '../../components/CataloguePlaceholder';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { TextField } from '../../components/TextField';
import type { Session } from '../../domain/models';
import { EMPTY_FILTERS, MAX_QUERY_LENGTH } from '../../domain/search';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { spacing } from '../../theme';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';
import { useSearchResults } from './useSearchResults';

const NO_SESSIONS: Session[] = [];

export function SearchScreen() {
  const catalogue = useCatalogueQuery().data;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // The field shows each keystroke first; the rows follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const results = useSearchResults(catalogue?.sessions ?? NO_SESSIONS, deferredQuery, filters);

  const clearSearch = useCallback(() => {
    setQuery('');
    setFilters(EMPTY_FILTERS);
  }, []);

  return (
    <Screen header={<TabTitle title="Search" />}>
      <View style={styles.controls}>
        <TextField
          label="Search sessions"
          isLabelHidden
          icon="search"
          placeholder="Session, coach or activity"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                variant="plain"
                color="muted"
                onPress={() => setQuery('')}
              />
            )
          }
        />
        <FilterBar filters={filters} onChange={setFilters} resultCount={results.length} />
      </View>
      {catalogue ? (
        <SearchResults
          sessions={results}
          query={deferredQuery}
          filters={filters}
          onClear={clearSearch}
        />
      ) : (
        <CataloguePlaceholder />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
  },
});
