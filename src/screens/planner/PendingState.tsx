import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { spacing } from '../../theme';

interface PendingStateProps {
  error: Error | null;
  onRetry: () => void;
}

/** Takes a list's place while its data is loading, and after loading has failed. */
export function PendingState({ error, onRetry }: PendingStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error ? <ErrorState onRetry={onRetry} /> : <SkeletonList rowCount={3} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
});
