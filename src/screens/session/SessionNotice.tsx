import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { UnlockCard } from '../../components/UnlockCard';
import { formatLongDate } from '../../domain/dateFormats';
import type { Session } from '../../domain/models';
import { useSessionLocks } from '../../hooks/useSessionLocks';
import { spacing } from '../../theme';

/** Explains why `session` cannot be played; renders nothing when it can. */
export function SessionNotice({ session }: { session: Session }) {
  const openingDate = useSessionLocks().get(session.id);
  if (!session.published) {
    return (
      <Card style={styles.card}>
        <IconCircle icon="archive-outline" tone="muted" />
        <AppText style={styles.text}>
          This session is no longer available. Your notes and history are kept.
        </AppText>
      </Card>
    );
  }
  if (!openingDate) return <UnlockCard />;
  return (
    <Card style={styles.card}>
      <IconCircle icon="lock-closed" tone="information" />
      <AppText style={styles.text}>
        This session opens on {formatLongDate(openingDate)}, when you reach its week.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
