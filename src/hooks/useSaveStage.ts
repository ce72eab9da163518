import { requireAccount, useAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { applyStageForm, parseStageForm, type StageFormValues } from '../domain/stageForm';
import { leaveEndedPrograms } from '../services/account/enrollments';
import { useAttemptSave } from './useAttemptSave';
import { useEnrollmentActions } from './useEnrollmentActions';
import { useOfferProgramPlanRemoval } from './usePlanRemoval';
import { useProfileQuery, useStageQuery } from './useProfile';
import { useProgramsQuery } from './usePrograms';

/**
 * Returns a function that saves the stage form and calls `onSaved`. When the stage has changed, it
 * then ends the previous stage's programs and, after a birth, offers the postpartum program.
 */
export function useSaveStage(): (values: StageFormValues, onSaved: () => unknown) => Promise<void> {
  const account = useAccount();
  const storedStage = useStageQuery().data;
  const profile = useProfileQuery().data;
  const programs = useProgramsQuery().data;
  const attemptSave = useAttemptSave();
  const offerPlanRemoval = useOfferProgramPlanRemoval();
  const { startProgram } = useEnrollmentActions();
  const { confirm } = useDialog();

  async function offerPostpartumProgram() {
    const summary = [...(programs?.summaries.values() ?? [])].find(
      ({ program }) => program.schedule === 'postpartum',
    );
    if (!summary) return;
    const enrollment = await account?.records.get('enrollments', summary.program.id);
    if (enrollment?.status === 'active') return;
    const isAccepted = await confirm({
      title: `Start ${summary.program.title}?`,
      message:
        'Our postpartum program begins with rest and follows you week by week. There’s no hurry.',
      icon: 'heart-outline',
      confirmLabel: 'Start program',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await startProgram(summary);
  }

  return async (values, onSaved) => {
    if (!storedStage || !profile) return;
    const member = requireAccount(account);
    const { stage, level, preferredAudience } = parseStageForm(values);
    const hasStageChanged = stage !== storedStage.stage;
    let endedProgramIds: string[] = [];

    const isSaved = await attemptSave(async () => {
      await member.records.update('stages', storedStage.id, applyStageForm(storedStage, values));
      if (level !== profile.level || preferredAudience !== profile.preferredAudience) {
        await member.records.update('profiles', profile.id, { level, preferredAudience });
      }
      if (hasStageChanged) {
        endedProgramIds = await leaveEndedPrograms(member, programs?.context.catalogue, stage);
      }
    });
    if (!isSaved) return;

    await onSaved();
    for (const programId of endedProgramIds) await offerPlanRemoval(programId);
    if (hasStageChanged && stage === 'postpartum') await offerPostpartumProgram();
  };
}
