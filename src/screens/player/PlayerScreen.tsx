import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { listExercises } from '../../domain/exercises';
import type { Chapter, Session } from '../../domain/models';
import { useCatalogueQuery, useSessionDetailQuery } from '../../hooks/useCatalogue';
import { useCastConnection, usePlaybackController } from '../../hooks/usePlayback';
import type { StackScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { ExerciseFeedback } from './ExerciseFeedback';
import { LandscapeControls } from './LandscapeControls';
import { PlayerContext, usePlayerState } from './PlayerContext';
import { OptionsSheet, SymptomsSheet } from './PlayerSheets';
import { PortraitControls, PortraitHeader } from './PortraitControls';
import { SessionCompleteSheet } from './SessionCompleteSheet';
import { TouchLock } from './TouchLock';
import { usePlayerExit } from './usePlayerExit';
import { VideoStage } from './VideoStage';

export function PlayerScreen({ route }: StackScreenProps<'Player'>) {
  const { sessionId, programId } = route.params;
  const catalogue = useCatalogueQuery();
  const detail = useSessionDetailQuery(sessionId);
  const session = catalogue.data?.sessionsById.get(sessionId) ?? detail.data;
  const chapters = detail.data?.chapters;

  if (session) {
    return <Player key={sessionId} session={session} programId={programId} chapters={chapters} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      {detail.error ? <ErrorState onRetry={detail.refresh} /> : <SkeletonList />}
    </Screen>
  );
}

interface PlayerProps {
  session: Session;
  programId?: string;
  chapters?: Chapter[];
}

function Player({ session, programId, chapters }: PlayerProps) {
  const controller = usePlaybackController(session, programId);
  const castConnection = useCastConnection(controller);
  const [isTouchLocked, setTouchLocked] = useState(false);
  const [sheet, setSheet] = useState<'options' | 'symptoms' | null>(null);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const { saveAndLeave, setHasUnsavedDetails } = usePlayerExit(controller, isTouchLocked);
  useFreeRotation();

  const player = useMemo(
    () => ({
      controller,
      session,
      exercises: listExercises(chapters ?? [], session.durationSec),
      castConnection,
      isLandscape,
      isTouchLocked,
      setTouchLocked,
      openSheet: setSheet,
    }),
    [controller, session, chapters, castConnection, isLandscape, isTouchLocked],
  );

  const portraitPadding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <PlayerContext value={player}>
      <StatusBar style="light" hidden={isLandscape} />
      {/* VideoStage keeps its index among these children, so that rotation does not reload it. */}
      <View style={[styles.screen, !isLandscape && portraitPadding]}>
        {!isLandscape && <PortraitHeader />}
        <VideoStage />
        {isLandscape ? <LandscapeControls /> : <PortraitControls />}
        {isTouchLocked && <TouchLock />}
      </View>
      <KeepAwakeWhilePlaying />
      <ExerciseFeedback />
      <OptionsSheet isVisible={sheet === 'options'} onClose={() => setSheet(null)} />
      <SymptomsSheet isVisible={sheet === 'symptoms'} onClose={() => setSheet(null)} />
      <SessionCompleteSheet onSave={saveAndLeave} onDirtyChange={setHasUnsavedDetails} />
    </PlayerContext>
  );
}

/** The Player is the only screen that rotates. */
function useFreeRotation() {
  const { screenOrientation } = useServices();
  useEffect(() => {
    void screenOrientation.setLock('any');
    return () => void screenOrientation.setLock('portrait');
  }, [screenOrientation]);
}

function KeepAwakeWhilePlaying() {
  return usePlayerState(({ isPaused, source }) => !isPaused && source !== null) ? (
    <KeepAwake />
  ) : null;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundDeep },
});
