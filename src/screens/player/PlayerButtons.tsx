import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { getNextPositionSec, getPreviousPositionSec, SKIP_SEC } from '../../domain/exercises';
import { usePlayerPreferences } from '../../hooks/usePlayerPreferences';
import { useWarningSymptomsKind } from '../../hooks/useSafety';
import { colors, radii, sizes, spacing } from '../../theme';
import { useExerciseIndex, usePlayer, usePlayerState } from './PlayerContext';
import { useIsPlaybackBlocked } from './useDisplayedStatus';

export function CloseButton() {
  const navigation = useNavigation();
  return <IconButton icon="close" label="Close player" onPress={navigation.goBack} />;
}

export function ToolButtons() {
  const { castConnection, openSheet, controller } = usePlayer();
  const { cast } = useServices();
  const { isMuted, setMuted } = usePlayerPreferences();
  const hasSymptoms = useWarningSymptomsKind() !== null;

  function showSymptoms() {
    controller.pause();
    openSheet('symptoms');
  }

  return (
    <View style={styles.tools}>
      {hasSymptoms && (
        <IconButton icon="medkit-outline" label="When to stop" onPress={showSymptoms} />
      )}
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={isMuted ? 'Unmute' : 'Mute'}
        color={isMuted ? 'accent' : 'text'}
        onPress={() => setMuted(!isMuted)}
      />
      {castConnection && castConnection.status !== 'unavailable' && (
        <View style={styles.roundButton}>
          <cast.Button />
        </View>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="Player options"
        onPress={() => openSheet('options')}
      />
    </View>
  );
}

export function TransportButtons({ playButtonSize }: { playButtonSize: number }) {
  const { controller, isLandscape, setTouchLocked } = usePlayer();
  const { screenOrientation } = useServices();
  const isBlocked = useIsPlaybackBlocked();
  const hasEnded = usePlayerState(({ status }) => status === 'ended');
  const isPaused = usePlayerState((state) => state.isPaused) || isBlocked;
  const edgeVariant = isLandscape ? 'surface' : 'plain';

  return (
    <View style={styles.transport}>
      <IconButton
        icon="lock-open-outline"
        label="Lock the screen"
        variant={edgeVariant}
        onPress={() => setTouchLocked(true)}
      />
      <SkipButton direction="back" />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        variant="accent"
        size={playButtonSize}
        isDisabled={isBlocked || hasEnded}
        onPress={isPaused ? controller.play : controller.pause}
      />
      <SkipButton direction="forward" />
      <IconButton
        icon={isLandscape ? 'contract' : 'expand'}
        label={isLandscape ? 'Exit full screen' : 'Full screen'}
        variant={edgeVariant}
        onPress={() => screenOrientation.setLock(isLandscape ? 'portrait' : 'landscape')}
      />
    </View>
  );
}

/** Skips by one exercise, or by SKIP_SEC in a session without chapters. */
function SkipButton({ direction }: { direction: 'back' | 'forward' }) {
  const { controller, exercises } = usePlayer();
  const isLastExercise = useExerciseIndex() === exercises.length - 1;
  const isBack = direction === 'back';

  function skip() {
    const getTargetSec = isBack ? getPreviousPositionSec : getNextPositionSec;
    const targetSec = getTargetSec(exercises, controller.getState().progress.positionSec);
    if (targetSec !== null) controller.seek(targetSec);
  }

  if (exercises.length > 0) {
    return (
      <IconButton
        icon={isBack ? 'play-skip-back' : 'play-skip-forward'}
        label={isBack ? 'Previous exercise' : 'Next exercise'}
        isDisabled={!isBack && isLastExercise}
        onPress={skip}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${isBack ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      onPress={skip}
      style={styles.roundButton}
    >
      <AppText variant="control" maxFontSizeMultiplier={1}>
        {isBack ? '−' : '+'}
        {SKIP_SEC}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.xs },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  roundButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
