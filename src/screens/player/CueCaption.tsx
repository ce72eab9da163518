import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { usePlayerPreferences } from '../../hooks/usePlayerPreferences';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { useExerciseIndex, usePlayer } from './PlayerContext';
import { useIsPlaybackBlocked } from './useDisplayedStatus';

export function CueCaption({ isCompact = false }: { isCompact?: boolean }) {
  const { exercises, isLandscape } = usePlayer();
  const { hasCaptions } = usePlayerPreferences();
  const cue = exercises[useExerciseIndex()]?.cue;
  const isBlocked = useIsPlaybackBlocked();
  if (!hasCaptions || !cue || isBlocked) return null;
  return (
    <AppText
      variant={isCompact ? 'caption' : 'body'}
      color={isLandscape ? 'text' : 'body'}
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={isLandscape ? styles.overVideo : styles.belowVideo}
    >
      “{cue}”
    </AppText>
  );
}

const styles = StyleSheet.create({
  belowVideo: { paddingTop: spacing.sm },
  overVideo: {
    alignSelf: 'center',
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.xs,
    overflow: 'hidden',
    backgroundColor: colors.imageOverlay,
  },
});
