import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { PinnedActions } from '../../components/PinnedActions';
import { PlanSessionSheet } from '../../components/PlanSessionSheet';
import { Touchable } from '../../components/Touchable';
import type { Session } from '../../domain/models';
import { formatCount } from '../../domain/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePlaySession } from '../../hooks/usePlaySession';
import { useResumeState } from '../../hooks/useResumeState';
import { useSessionAvailability } from '../../hooks/useSessionAvailability';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';

interface SessionActionsProps {
  session: Session;
  programId?: string;
  commentCount?: number;
}

export function SessionActions({ session, programId, commentCount }: SessionActionsProps) {
  const navigation = useNavigation();
  const playSession = usePlaySession();
  const { needsSubscription, unavailableReason } = useSessionAvailability(session);
  const resumeState = useResumeState(session.id);
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const playIcon = needsSubscription || unavailableReason ? 'lock-closed' : 'play';
  const [isPlanSheetVisible, setIsPlanSheetVisible] = useState(false);

  function openPlanSheet() {
    if (needsSubscription) navigation.navigate('Paywall');
    else setIsPlanSheetVisible(true);
  }

  return (
    <PinnedActions direction="row">
      <Button
        label={resumeState ? 'Continue' : 'Play'}
        icon={hasLargeText ? undefined : playIcon}
        size={hasLargeText ? 'small' : 'regular'}
        variant={unavailableReason ? 'secondary' : 'primary'}
        onPress={() => playSession(session, programId)}
        style={styles.playButton}
      />
      <SecondaryAction icon="calendar-outline" label="Plan" onPress={openPlanSheet} />
      <SecondaryAction
        icon="chatbubble-outline"
        label={commentCount ? formatCount(commentCount, 'comment') : 'Comments'}
        shortLabel={isNarrowScreen ? commentCount?.toString() : undefined}
        onPress={() => navigation.navigate('Comments', { sessionId: session.id })}
      />
      {!needsSubscription && (
        <PlanSessionSheet
          isVisible={isPlanSheetVisible}
          onClose={() => setIsPlanSheetVisible(false)}
          session={session}
          programId={programId}
        />
      )}
    </PinnedActions>
  );
}

interface SecondaryActionProps {
  icon: IconName;
  label: string;
  /** Replaces the visible `label` where there is little room. */
  shortLabel?: string;
  onPress: () => void;
}

function SecondaryAction({ icon, label, shortLabel = label, onPress }: SecondaryActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.secondaryAction}>
      <Icon name={icon} size={20} />
      <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {shortLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  playButton: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xxs, borderRadius: radii.md },
  secondaryAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.button,
    minHeight: sizes.button,
    paddingHorizontal: 8,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
