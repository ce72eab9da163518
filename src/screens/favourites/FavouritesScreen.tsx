import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, type ListRenderItem } from 'react-native';

import { AppText } from '../../components/AppText';
import { CataloguePlaceholder } from '../../components/CataloguePlaceholder';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FavouriteButton } from '../../components/FavouriteButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SessionList } from '../../components/SessionList';
import { SessionRow } from '../../components/SessionRow';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import { listFavouriteSessions } from '../../domain/favourites';
import type { Session } from '../../domain/models';
import { formatCount } from '../../domain/text';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useRecordsQuery } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const renderRow: ListRenderItem<Session> = ({ item }) => (
  <SessionRow session={item} trailing={<FavouriteButton session={item} hasUndo />} />
);

export function FavouritesScreen() {
  const header = <ScreenHeader title="Favourites" />;
  if (useAccount()) {
    return (
      <Screen header={header}>
        <FavouriteList />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <VisitorState
        title="Keep the sessions you love"
        message="With an account, your favourites are always one tap away."
      />
    </ScrollScreen>
  );
}

function FavouriteList() {
  const navigation = useNavigation<StackScreenProps<'Favourites'>['navigation']>();
  const catalogue = useCatalogueQuery().data;
  const { data: favourites, isError, refetch } = useRecordsQuery('favourites');
  const sessions = useMemo(
    () => catalogue && favourites && listFavouriteSessions(favourites, catalogue),
    [catalogue, favourites],
  );

  if (isError) return <ErrorState message="Please try again." onRetry={refetch} />;
  if (!sessions) return <CataloguePlaceholder />;
  return (
    <SessionList
      sessions={sessions}
      renderRow={renderRow}
      header={
        sessions.length > 0 ? (
          <AppText variant="caption" style={styles.count}>
            {formatCount(sessions.length, 'session')}
          </AppText>
        ) : undefined
      }
      emptyState={
        <EmptyState
          illustration="balance"
          title="No favourites yet"
          message="Tap the heart on a session to keep it here."
          action={{
            label: 'Find a session',
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.xs },
});
