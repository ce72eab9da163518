import { ScrollView, StyleSheet } from 'react-native';

import { useBottomClearance } from '../hooks/useBottomClearance';
import { useCatalogueQuery } from '../hooks/useCatalogue';
import { useIsOnline } from '../hooks/useConnectivity';
import { getErrorMessage } from '../services/api/apiError';
import { spacing } from '../theme';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** Fills a Screen until the first catalogue is stored: a skeleton, or the failure with Retry. */
export function CataloguePlaceholder() {
  const { data, error, refresh, isRefreshing } = useCatalogueQuery();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {error && !data ? (
        <ErrorState
          title="The sessions didn’t load"
          message={
            isOnline
              ? getErrorMessage(error)
              : 'Connect once, and you can browse them offline from then on.'
          }
          onRetry={refresh}
          isRetrying={isRefreshing}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
