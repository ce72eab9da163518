import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatShortDate } from '../../domain/dateFormats';
import { describeEffort } from '../../domain/logSummary';
import type { Session } from '../../domain/models';
import { useNow } from '../../hooks/useNow';
import { useProfileQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import { useSheetMount } from '../../hooks/useSheetMount';
import { sizes, spacing } from '../../theme';
import { NoteSheet } from './NoteSheet';
import { useSessionLogs } from './useSessionLogs';

/** The session's personal note, and what the user recorded the last time she did it. */
export function NotesCard({ session }: { session: Session }) {
  const { data: notes } = useRecordsQuery('sessionNotes');
  const [lastLog] = useSessionLogs(session.id);
  const units = useProfileQuery().data?.units ?? 'metric';
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const editor = useSheetMount(isEditing);
  if (!notes) return null;

  const noteText = notes.find(({ id }) => id === session.id)?.text ?? '';
  return (
    <Card variant="hero" style={styles.card}>
      <AppText variant="overline" color="accent" role="heading">
        Your notes
      </AppText>
      {noteText ? <AppText color="text">{noteText}</AppText> : null}
      {!noteText && !lastLog && <AppText>Anything to remember? Only you can see it.</AppText>}
      {lastLog && (
        <View style={styles.lastTime}>
          <AppText variant="bodyStrong">
            Last time: {describeEffort(lastLog, units) || formatShortDate(lastLog.startedAt, now)}
          </AppText>
          {lastLog.rework ? <AppText variant="caption">To rework: {lastLog.rework}</AppText> : null}
          {lastLog.note ? <AppText variant="caption">“{lastLog.note}”</AppText> : null}
        </View>
      )}
      <IconButton
        icon="create-outline"
        label={noteText ? 'Edit my note' : 'Add a note'}
        variant="plain"
        color="accent"
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
      {editor.isMounted && (
        <NoteSheet
          session={session}
          storedText={noteText}
          isVisible={isEditing}
          onClose={() => setIsEditing(false)}
          onDismissed={editor.unmount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingRight: sizes.touchTarget },
  lastTime: { gap: spacing.xxs },
  editButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
