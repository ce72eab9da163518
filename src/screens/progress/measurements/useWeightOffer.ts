import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import type { Profile } from '../../../domain/models';
import { formatQuantity, WEIGHT_UNITS } from '../../../domain/units';
import { useUpdateRecordMutation } from '../../../hooks/useRecords';

/** Returns a function that asks whether `weightKg` should become the weight used for calories. */
export function useWeightOffer(profile: Profile): (weightKg: number) => Promise<void> {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const updateProfile = useUpdateRecordMutation('profiles');

  return async (weightKg) => {
    const isAccepted = await confirm({
      title: `Use ${formatQuantity(weightKg, WEIGHT_UNITS[profile.units])} for calories?`,
      message: 'Your next sessions will use this weight. Past sessions stay as they are.',
      icon: 'flame-outline',
      confirmLabel: 'Use this weight',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    try {
      await updateProfile.mutateAsync({ id: profile.id, weightKg });
    } catch {
      showToast({ kind: 'error', message: 'We couldn’t update your weight. Try it in Profile.' });
    }
  };
}
