import { useDialog } from '../../../context/DialogContext';
import type { Profile } from '../../../domain/models';
import { formatQuantity, WEIGHT_UNITS } from '../../../domain/units';
import { useAttemptSave } from '../../../hooks/useAttemptSave';
import { useUpdateRecordMutation } from '../../../hooks/useRecords';

/** Returns a function that asks whether `weightKg` should become the weight used for calories. */
export function useWeightOffer(profile: Profile): (weightKg: number) => Promise<void> {
  const { confirm } = useDialog();
  const attemptSave = useAttemptSave();
  const updateProfile = useUpdateRecordMutation('profiles');

  return async (weightKg) => {
    const isAccepted = await confirm({
      title: `Use ${formatQuantity(weightKg, WEIGHT_UNITS[profile.units])} for calories?`,
      message: 'Your next sessions will use this weight. Past sessions stay as they are.',
      icon: 'flame-outline',
      confirmLabel: 'Use this weight',
      cancelLabel: 'Not now',
    });
    if (isAccepted)
      await attemptSave(() => updateProfile.mutateAsync({ id: profile.id, weightKg }));
  };
}
