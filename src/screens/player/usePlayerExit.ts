import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { formatTimer } from '../../domain/durations';
import type { LogDetails } from '../../domain/logForm';
import { isLoggable } from '../../domain/playback';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { SAVE_ERROR_MESSAGE, usePlaybackState } from '../../hooks/usePlayback';
import type { PlaybackController } from '../../services/playback/playbackController';

/** Decides what happens to the run on every way out of the Player, Android's back button included. */
export function usePlayerExit(controller: PlaybackController, isTouchLocked: boolean) {
  const navigation = useNavigation();
  const { choose, confirm } = useDialog();
  const { showToast } = useToast();
  const [hasUnsavedDetails, setHasUnsavedDetails] = useState(false);
  const confirmDiscard = useConfirmDiscard(hasUnsavedDetails);
  const isClosedRef = useRef(false);

  async function saveRun(details?: LogDetails) {
    await controller.close(details);
    isClosedRef.current = true;
    if (isLoggable(controller.getState().progress)) showToast({ message: 'Session saved' });
  }

  /** Resolves with false when the user stays. */
  async function prepareToLeave(): Promise<boolean> {
    if (!(await confirmDiscard())) return false;
    const { progress, hasLoaded, isPaused } = controller.getState();
    if (!hasLoaded) return true;
    if (progress.isCompleted || !isLoggable(progress)) {
      await saveRun();
      return true;
    }

    controller.pause();
    const choice = await choose({
      title: 'Stopping for now?',
      message: `You’ve done ${formatTimer(Math.round(progress.activeSec))}. Save it as it is, or pick up here later.`,
      icon: 'pause',
      cancelLabel: 'Keep going',
      choices: [
        { value: 'later', label: 'Continue later' },
        { value: 'save', label: 'Save' },
      ],
    });
    if (choice === 'later') await controller.suspend();
    else if (choice === 'save') await saveRun();
    else if (!isPaused) controller.play();
    return choice !== null;
  }

  usePreventRemove(true, async ({ data }) => {
    if (isTouchLocked) return;
    try {
      if (isClosedRef.current || (await prepareToLeave())) navigation.dispatch(data.action);
    } catch {
      const isLeaving = await confirm({
        title: SAVE_ERROR_MESSAGE,
        message: 'If you leave now, your latest progress may be lost.',
        icon: 'alert-circle-outline',
        confirmLabel: 'Leave anyway',
        isDestructive: true,
      });
      if (isLeaving) navigation.dispatch(data.action);
    }
  });

  /** The Player may have been opened from Home or a program, with no Session detail below it. */
  function showSessionDetail() {
    const { session, programId } = controller.getState().progress;
    const params = { sessionId: session.id, programId: programId ?? undefined };
    if (navigation.getState()?.routes.at(-2)?.name === 'SessionDetail') navigation.goBack();
    else navigation.dispatch(StackActions.replace('SessionDetail', params));
  }

  async function saveAndLeave(details: LogDetails) {
    try {
      await saveRun(details);
      showSessionDetail();
    } catch {
      showToast({ kind: 'error', message: SAVE_ERROR_MESSAGE });
    }
  }

  const explainTooShort = useEffectEvent(async () => {
    const hasEnded = controller.getState().status === 'ended';
    const isLeaving = await confirm({
      title: 'Too short to record',
      message: 'Sessions are saved once you’ve done a minute.',
      icon: 'timer-outline',
      confirmLabel: 'Leave',
      cancelLabel: hasEnded ? 'Stay' : 'Keep going',
    });
    controller.closePrompt();
    if (isLeaving) navigation.goBack();
    else if (!hasEnded) controller.play();
  });

  const isTooShort = usePlaybackState(controller, ({ prompt }) => prompt === 'tooShort');
  useEffect(() => {
    if (isTooShort && !isTouchLocked) void explainTooShort();
  }, [isTooShort, isTouchLocked]);

  return { saveAndLeave, setHasUnsavedDetails };
}
