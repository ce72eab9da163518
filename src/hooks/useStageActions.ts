import { useRequiredAccount } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';
import { toCalendarDate } from '../domain/calendarDates';
import type { StageFields } from '../domain/stageForm';
import { saveLoss } from '../services/account/pregnancyLoss';
import { useAttemptSave } from './useAttemptSave';
import { useCatalogueQuery } from './useCatalogue';
import { useStageQuery } from './useProfile';

interface StageActions {
  setPostnatalCheck(isDone: boolean): Promise<void>;
  /** Writes only to the phone, so it works offline. */
  recordLoss(): Promise<void>;
  turnOffGentleMode(): Promise<void>;
}

export function useStageActions(): StageActions {
  const account = useRequiredAccount();
  const catalogue = useCatalogueQuery().data;
  const stage = useStageQuery().data;
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();

  const updateStage = (fields: Partial<StageFields>) =>
    account.records.update('stages', account.user.id, fields);

  return {
    async setPostnatalCheck(isDone) {
      const medicalClearanceDate = isDone ? toCalendarDate(new Date()) : null;
      const isSaved = await attemptSave(() => updateStage({ medicalClearanceDate }));
      if (isSaved && isDone) showToast({ message: 'Postnatal check recorded' });
    },

    async recordLoss() {
      await attemptSave(() => saveLoss(account, catalogue));
    },

    async turnOffGentleMode() {
      const pregnancyEndedDate = stage?.pregnancyEndedDate ?? null;
      if (!(await attemptSave(() => updateStage({ pregnancyEndedDate: null })))) return;
      const undo = () => attemptSave(() => updateStage({ pregnancyEndedDate }));
      showToast({
        message: 'Gentle suggestions are off',
        action: { label: 'Undo', onPress: undo },
      });
    },
  };
}
