import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { PinnedActions } from '../../components/PinnedActions';
import { PlanProgramSheet } from '../../components/PlanProgramSheet';
import { ProgramCelebration } from '../../components/ProgramCelebration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StageDateSheet } from '../../components/StageDateSheet';
import type { ProgramSummary } from '../../domain/programSummary';
import type { StageFormValues } from '../../domain/stageForm';
import { canFollowProgram, getRequiredStage } from '../../domain/weekLocks';
import { useEnrollmentActions } from '../../hooks/useEnrollmentActions';
import { useHasAccess } from '../../hooks/useEntitlement';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { usePlaySession } from '../../hooks/usePlaySession';
import type { ProgramsData } from '../../hooks/usePrograms';
import { useSaveStage } from '../../hooks/useSaveStage';
import { radii, sizes } from '../../theme';
import { ProgramSessionList } from './ProgramSessionList';

const START_LABELS = {
  new: 'Start program',
  paused: 'Return to program',
  completed: 'Start again',
};

const STAGE_SHEET_TEXT = {
  pregnant: {
    title: 'When are you due?',
    subtitle: 'This program follows your pregnancy week by week. Your stage changes to pregnant.',
  },
  postpartum: {
    title: 'When did you give birth?',
    subtitle: 'This program follows the weeks after the birth. Your stage changes to postpartum.',
  },
};

export function ProgramDetail({ data, summary }: { data: ProgramsData; summary: ProgramSummary }) {
  const { program, sessions, state, nextStep } = summary;
  const { stage } = data.context;
  const navigation = useNavigation();
  const hasAccess = useHasAccess();
  const playSession = usePlaySession();
  const saveStage = useSaveStage();
  const { startProgram, leaveProgram } = useEnrollmentActions();
  const { isPastHero, scrollProps } = useHeroScroll();
  const [openSheet, setOpenSheet] = useState<'menu' | 'plan' | 'stage' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const requiredStage = getRequiredStage(program);

  function handleStart() {
    if (!stage || !hasAccess) navigation.navigate('Paywall');
    else if (!canFollowProgram(program, stage.stage)) setOpenSheet('stage');
    else void startProgram(summary);
  }

  function saveStageAndStart(values: StageFormValues) {
    return saveStage(values, () => {
      closeSheet();
      return startProgram(summary);
    });
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Program options"
      variant="overlay"
      onPress={() => setOpenSheet('menu')}
    />
  );

  const actions =
    state === 'active' ? (
      <>
        <IconButton
          icon="calendar-outline"
          label="Plan my program"
          size={sizes.button}
          onPress={() => (hasAccess ? setOpenSheet('plan') : navigation.navigate('Paywall'))}
          style={styles.planButton}
        />
        <Button
          label={nextStep?.type === 'repeat' ? 'Repeat a session' : 'Next session'}
          icon={hasAccess ? 'play' : 'lock-closed'}
          isDisabled={!nextStep}
          onPress={() => nextStep && playSession(nextStep.session, program.id)}
          style={styles.mainButton}
        />
      </>
    ) : (
      <Button
        label={START_LABELS[state]}
        icon={hasAccess ? undefined : 'lock-closed'}
        variant={state === 'completed' ? 'secondary' : 'primary'}
        isDisabled={sessions.length === 0}
        onPress={handleStart}
        style={styles.mainButton}
      />
    );

  return (
    <Screen
      isFullBleed
      isHeaderOpaque={isPastHero}
      header={
        <ScreenHeader isOverImage title={program.title} right={state === 'active' && menuButton} />
      }
      footer={<PinnedActions direction="row">{actions}</PinnedActions>}
    >
      <ProgramSessionList summary={summary} context={data.context} {...scrollProps} />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={program.title}
        subtitle={program.description}
        items={[
          {
            label: 'Leave program',
            icon: 'exit-outline',
            description: 'Your progress is kept',
            isDestructive: true,
            onPress: () => leaveProgram(summary),
          },
        ]}
      />
      {state === 'active' && (
        <PlanProgramSheet program={program} isVisible={openSheet === 'plan'} onClose={closeSheet} />
      )}
      {requiredStage && (
        <StageDateSheet
          {...STAGE_SHEET_TEXT[requiredStage]}
          stageName={requiredStage}
          submitLabel="Save and start"
          isVisible={openSheet === 'stage'}
          onClose={closeSheet}
          onSubmit={saveStageAndStart}
        />
      )}
      <ProgramCelebration data={data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  planButton: { height: 'auto', borderRadius: radii.md },
  mainButton: { flex: 1 },
});
