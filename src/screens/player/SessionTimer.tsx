import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatTimer } from '../../domain/durations';
import { COMPACT_FONT_SCALE, typography } from '../../theme';
import { useElapsedSec, usePlayer } from './PlayerContext';

/** The digits grow with the screen, to be read from a mat two metres away. */
const FONT_SIZE_TO_WIDTH = { portrait: 0.12, landscape: 0.066 };
const MAX_FONT_SIZE = typography.display.fontSize * 2;

export function SessionTimer({ kind }: { kind: 'elapsed' | 'remaining' }) {
  const { session, isLandscape } = usePlayer();
  const elapsedSec = useElapsedSec();
  const { width } = useWindowDimensions();
  const time = formatTimer(kind === 'elapsed' ? elapsedSec : session.durationSec - elapsedSec);
  const ratio = FONT_SIZE_TO_WIDTH[isLandscape ? 'landscape' : 'portrait'];
  const fontSize = Math.round(Math.min(width * ratio, MAX_FONT_SIZE));

  return (
    <View
      accessible
      role="timer"
      aria-label={`${time} ${kind}`}
      style={kind === 'remaining' && styles.alignedRight}
    >
      <AppText
        variant="display"
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.12) }}
      >
        {time}
      </AppText>
      <AppText
        variant="caption"
        color={isLandscape ? 'text' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {kind}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alignedRight: { alignItems: 'flex-end' },
});
