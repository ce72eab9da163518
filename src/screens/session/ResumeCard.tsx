import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useToast } from '../../context/ToastContext';
import { formatTimer } from '../../domain/durations';
import type { Session } from '../../domain/models';
import { getRemainingSec } from '../../domain/playback';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useCloseResumeStateMutation, useResumeState } from '../../hooks/useResumeState';
import { spacing } from '../../theme';

/** Shows how much of an unfinished session is left; renders nothing otherwise. */
export function ResumeCard({ session }: { session: Session }) {
  const resumeState = useResumeState(session.id);
  const closeResumeState = useCloseResumeStateMutation();
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();
  const hasLargeText = useHasLargeText();
  if (!resumeState || !session.published) return null;

  const startOver = async () => {
    const isSaved = await attemptSave(() => closeResumeState.mutateAsync(resumeState));
    if (isSaved) showToast({ message: 'Ready to play from the start' });
  };

  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      <View style={styles.progress}>
        <AppText variant="bodyStrong" isTabular>
          {formatTimer(getRemainingSec(resumeState))} left
        </AppText>
        <ProgressBar
          label="Played so far"
          progress={resumeState.positionSec / session.durationSec}
        />
      </View>
      <Button
        variant="secondary"
        size="small"
        label="Start over"
        onPress={startOver}
        isLoading={closeResumeState.isPending}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  progress: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
