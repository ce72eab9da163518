import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { TextField } from '../../components/TextField';
import { MAX_QUERY_LENGTH } from '../../domain/search';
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
              onPress={clearQuery}
            />
          )
        }
        style={styles.field}
      />
      <FilteredSessions query={deferredQuery} onClearQuery={clearQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginTop: spacing.xxs },
});
