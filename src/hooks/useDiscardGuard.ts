import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDialog } from '../context/DialogContext';

/** Returns a function that resolves with true when there is nothing to lose or the user discards it. */
export function useConfirmDiscard(hasUnsavedChanges: boolean): () => Promise<boolean> {
  const { confirm } = useDialog();
  return async () =>
    !hasUnsavedChanges ||
    confirm({
      title: 'Discard your changes?',
      message: 'What you’ve entered hasn’t been saved.',
      icon: 'create-outline',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before the screen is removed. Call `allowLeaving` before navigating away after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasUnsavedChanges);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving };
}
