import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabTitle } from '../../components/TabTitle';
import { spacing } from '../../theme';
import { FilteredSessions } from './FilteredSessions';

export function SearchScreen() {
  return (
    <Screen header={<TabTitle title="Search" />}>
      <SearchContent />
    </Screen>
  );
}

/** A keystroke renders the field first; the rows follow in an interruptible render. */
function SearchContent() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);

  return (
    <>
      <SearchField label="Search sessions" query={query} onChange={setQuery} style={styles.field} />
      <FilteredSessions query={deferredQuery} onClearQuery={clearQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginTop: spacing.xxs },
});
