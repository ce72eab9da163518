import { useState } from 'react';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PlanSessionSheet } from '../../components/PlanSessionSheet';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SessionRow } from '../../components/SessionRow';
import type { Session } from '../../domain/models';
import type { SessionChoices } from '../../domain/planChoices';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { usePlanEntriesQuery } from '../../hooks/usePlans';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PendingState } from './PendingState';
import { useSessionChoices } from './useSessionChoices';

interface Selection {
  session: Session;
  programId: string | undefined;
}

export function ChooseSessionScreen({ navigation, route }: StackScreenProps<'ChooseSession'>) {
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sections = useSessionChoices(query);
  const { error, refetch } = usePlanEntriesQuery();
  const paddingBottom = useBottomClearance();
  const refreshAll = useRefreshAll();

  function selectSession(session: Session, programId: string | undefined) {
    Keyboard.dismiss();
    setSelection({ session, programId });
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<ScreenHeader title="Choose a session" />}>
      <SearchField label="Find a session" query={query} onChange={setQuery} style={styles.search} />
      {sections ? (
        <SectionList<Session, SessionChoices>
          sections={sections}
          keyExtractor={(session) => session.id}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={<PullToRefresh onRefresh={refreshAll} />}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          renderSectionHeader={({ section }) => (
            <View style={styles.heading}>
              <AppText variant="overline" role="heading">
                {section.title}
              </AppText>
            </View>
          )}
          renderItem={({ item, section }) => (
            <SessionRow
              session={item}
              trailing={null}
              onPress={(session) => selectSession(session, section.programId)}
            />
          )}
          ListEmptyComponent={<NoChoices query={query} onClear={() => setQuery('')} />}
        />
      ) : (
        <PendingState error={error} onRetry={refetch} />
      )}
      {selection && (
        <PlanSessionSheet
          key={selection.session.id}
          {...selection}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          initialDate={route.params.date}
          onSaved={(date) => navigation.popTo('Planner', { date })}
        />
      )}
    </Screen>
  );
}

function NoChoices({ query, onClear }: { query: string; onClear: () => void }) {
  if (query.trim() === '') {
    return <EmptyState title="Find a session" message="Search by title, coach or activity." />;
  }
  return (
    <EmptyState
      title="No session matches"
      message="Try a shorter word, or an activity such as yoga."
      action={{ label: 'See suggestions', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
