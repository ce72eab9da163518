import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CataloguePlaceholder } from '../../components/CataloguePlaceholder';
import type { Session } from '../../domain/models';
import { EMPTY_FILTERS } from '../../domain/search';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { spacing } from '../../theme';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';
import { useSearchResults } from './useSearchResults';

const NO_SESSIONS: Session[] = [];

interface FilteredSessionsProps {
  query: string;
  onClearQuery: () => void;
}

/** The filter chips, and the sessions that match them and `query`. */
export const FilteredSessions = memo(function FilteredSessions({
  query,
  onClearQuery,
}: FilteredSessionsProps) {
  const catalogue = useCatalogueQuery().data;
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const results = useSearchResults(catalogue?.sessions ?? NO_SESSIONS, query, filters);

  function clearSearch() {
    onClearQuery();
    setFilters(EMPTY_FILTERS);
  }

  return (
    <>
      <View style={styles.filters}>
        <FilterBar filters={filters} onChange={setFilters} resultCount={results.length} />
      </View>
      {catalogue ? (
        <SearchResults sessions={results} query={query} filters={filters} onClear={clearSearch} />
      ) : (
        <CataloguePlaceholder />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingTop: 12, paddingBottom: spacing.xs },
});
