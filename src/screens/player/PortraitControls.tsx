import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import { CueCaption } from './CueCaption';
import { CurrentExercise } from './CurrentExercise';
import { FadingControls } from './FadingControls';
import { CloseButton, ToolButtons, TransportButtons } from './PlayerButtons';
import { usePlayer } from './PlayerContext';
import { SeekBar } from './SeekBar';
import { SessionTimer } from './SessionTimer';

const MIN_REGULAR_HEIGHT = 740;

export function PortraitHeader() {
  const { isTouchLocked } = usePlayer();
  return (
    <View style={styles.headerArea}>
      <FadingControls isVisible={!isTouchLocked} style={styles.header}>
        <CloseButton />
        <ToolButtons />
      </FadingControls>
    </View>
  );
}

/** These controls do not cover the picture, so they fade only under the touch lock. */
export function PortraitControls() {
  const { controller, isTouchLocked } = usePlayer();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const gap = isCompact ? spacing.xs : spacing.md;

  return (
    <View style={[styles.controls, { gap }]}>
      <View style={styles.caption}>
        <CueCaption isCompact={isCompact} />
      </View>
      <CurrentExercise isCompact={isCompact} />
      <SeekBar isDisabled={isTouchLocked} />
      <View style={styles.timers}>
        <SessionTimer kind="elapsed" />
        <SessionTimer kind="remaining" />
      </View>
      <FadingControls isVisible={!isTouchLocked} style={{ gap }}>
        <TransportButtons playButtonSize={isCompact ? 52 : 72} />
        <Button
          label="Finish"
          variant="secondary"
          size={isCompact ? 'small' : 'regular'}
          onPress={controller.finish}
        />
      </FadingControls>
    </View>
  );
}

const styles = StyleSheet.create({
  headerArea: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  controls: { flexGrow: 2, paddingHorizontal: spacing.gutter },
  caption: { flexGrow: 1 },
  timers: { flexDirection: 'row', justifyContent: 'space-between' },
});
