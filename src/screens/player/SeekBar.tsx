import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatTimer } from '../../domain/durations';
import { SKIP_SEC } from '../../domain/exercises';
import { colors, radii, sizes, spacing } from '../../theme';
import { useElapsedSec, usePlayer } from './PlayerContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const BAR_HEIGHT = 6;
const THUMB_SIZE = 16;
const BUBBLE_WIDTH = 64;

/** One segment per exercise. Dragging previews a position, and releasing seeks to it. */
export function SeekBar({ isDisabled = false }: { isDisabled?: boolean }) {
  const { controller, session, exercises } = usePlayer();
  const { durationSec } = session;
  const elapsedSec = useElapsedSec();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const boundsRef = useRef({ pageX: 0, width: 1 });
  const shownSec = draggedSec ?? elapsedSec;
  const left = `${(shownSec / durationSec) * 100}%` as const;
  const segments = exercises.length > 0 ? exercises : [{ startSec: 0, endSec: durationSec }];

  function getTouchedSec({ nativeEvent }: GestureResponderEvent) {
    const { pageX, width } = boundsRef.current;
    const ratio = Math.min(Math.max((nativeEvent.pageX - pageX) / width, 0), 1);
    return Math.round(ratio * durationSec);
  }

  function startDrag(event: GestureResponderEvent) {
    boundsRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSec(getTouchedSec(event));
  }

  function endDrag(event: GestureResponderEvent) {
    controller.seek(getTouchedSec(event));
    setDraggedSec(null);
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={elapsedSec}
      aria-valuetext={`${formatTimer(elapsedSec)} of ${formatTimer(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        controller.seek(elapsedSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * SKIP_SEC)
      }
      onLayout={({ nativeEvent }) => (boundsRef.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => setDraggedSec(null)}
      style={[styles.touchArea, isDisabled && styles.disabled]}
    >
      <View style={styles.bar}>
        {segments.map(({ startSec, endSec }) => {
          const ratio = Math.min(Math.max((shownSec - startSec) / (endSec - startSec), 0), 1);
          return (
            <View key={startSec} style={[styles.segment, { flex: endSec - startSec }]}>
              <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
            </View>
          );
        })}
        {draggedSec !== null && (
          <>
            <View style={[styles.thumb, { left }]} />
            <View style={[styles.bubble, { left }]}>
              <AppText variant="control" align="center" isTabular maxFontSizeMultiplier={1}>
                {formatTimer(draggedSec)}
              </AppText>
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the thin bar a full touch target without taking that height.
  touchArea: {
    zIndex: 1,
    justifyContent: 'center',
    height: sizes.touchTarget,
    marginVertical: -spacing.sm,
    userSelect: 'none',
  },
  disabled: { pointerEvents: 'none' },
  bar: { flexDirection: 'row', gap: 3, height: BAR_HEIGHT, pointerEvents: 'none' },
  segment: { borderRadius: radii.pill, backgroundColor: colors.switchTrack, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    top: (BAR_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  bubble: {
    position: 'absolute',
    bottom: spacing.xl,
    width: BUBBLE_WIDTH,
    marginLeft: -BUBBLE_WIDTH / 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.xs,
    backgroundColor: colors.surfacePressed,
  },
});
