import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { StageDateSheet } from '../../components/StageDateSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useDialog } from '../../context/DialogContext';
import { formatLongDate } from '../../domain/dateFormats';
import type { Stage } from '../../domain/models';
import { getPostnatalCheckWeeks, getSafetyPeriod } from '../../domain/safety';
import { useNow } from '../../hooks/useNow';
import { useWarningSymptomsKind } from '../../hooks/useSafety';
import { useSaveStage } from '../../hooks/useSaveStage';
import { useStageActions } from '../../hooks/useStageActions';
import { MemberRecords, type MemberRecordsProps } from './MemberRecords';
import { GentleModeCard, StageCard } from './StageCards';

const TITLE = 'My stage';
const EDIT_LABELS = {
  pregnant: 'Change due date or stage',
  postpartum: 'Change birth date or stage',
  general: 'Change my stage',
};

export function StageScreen() {
  return <MemberRecords title={TITLE}>{(records) => <StageOverview {...records} />}</MemberRecords>;
}

function describePostnatalCheck(stage: Stage): string {
  return stage.medicalClearanceDate
    ? `Recorded on ${formatLongDate(stage.medicalClearanceDate)}`
    : `Usually around ${getPostnatalCheckWeeks(stage)} weeks after the birth`;
}

function StageOverview({ profile, stage }: MemberRecordsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const hasWarningSymptoms = useWarningSymptomsKind() !== null;
  const saveStage = useSaveStage();
  const { setPostnatalCheck, recordLoss, turnOffGentleMode } = useStageActions();
  const { confirm } = useDialog();
  const [isBirthSheetVisible, setIsBirthSheetVisible] = useState(false);
  const closeBirthSheet = () => setIsBirthSheetVisible(false);

  // The dialog asks nothing; it only guards the irreversible removals against a stray tap.
  async function handleLoss() {
    const isConfirmed = await confirm({
      title: 'We’re so sorry',
      message:
        'We’ll take away your due date, the pregnancy program and its reminders, and keep suggestions gentle. You don’t need to tell us anything.',
      icon: 'heart-outline',
      tone: 'muted',
      confirmLabel: 'Continue',
      cancelLabel: 'Go back',
    });
    if (isConfirmed) await recordLoss();
  }

  return (
    <ScrollScreen header={<ScreenHeader title={TITLE} />}>
      {getSafetyPeriod(stage, now) === 'gentle' ? (
        <GentleModeCard stage={stage} onTurnOff={turnOffGentleMode} />
      ) : (
        <StageCard profile={profile} stage={stage} now={now} />
      )}
      {stage.stage === 'pregnant' && (
        <SettingsGroup title="When something changes">
          <SettingsRow
            icon="happy"
            label="My baby is here"
            onPress={() => setIsBirthSheetVisible(true)}
          />
          <SettingsRow icon="heart" label="I’ve had a loss" onPress={handleLoss} />
        </SettingsGroup>
      )}
      {stage.stage === 'postpartum' && (
        <SettingsGroup>
          <SwitchRow
            icon="shield-checkmark"
            label="I’ve had my postnatal check"
            description={describePostnatalCheck(stage)}
            value={stage.medicalClearanceDate !== null}
            onChange={setPostnatalCheck}
          />
        </SettingsGroup>
      )}
      <SettingsGroup>
        <SettingsRow
          icon="create"
          label={EDIT_LABELS[stage.stage]}
          onPress={() => navigation.navigate('EditStage')}
        />
        {hasWarningSymptoms && (
          <SettingsRow
            icon="medkit"
            label="When to stop and call"
            onPress={() => navigation.navigate('HealthInformation')}
          />
        )}
      </SettingsGroup>
      <StageDateSheet
        stageName="postpartum"
        title="Congratulations"
        subtitle="Tell us the day, and your sessions will follow your recovery."
        submitLabel="Save"
        isVisible={isBirthSheetVisible}
        onClose={closeBirthSheet}
        onSubmit={(values) => saveStage(values, closeBirthSheet)}
      />
    </ScrollScreen>
  );
}
