import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Tone } from '../theme';
import type { IconName } from '../theme/icons';

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to "Cancel"; `null` removes the button. */
  cancelLabel?: string | null;
}

interface ChooseOptions<Value> extends DialogContent {
  choices: readonly {
    value: Value;
    label: string;
    variant?: 'primary' | 'secondary' | 'destructive';
  }[];
}

interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogControls {
  /** Resolves with the chosen value, or with null when the dialog is cancelled. */
  choose: <Value extends string>(options: ChooseOptions<Value>) => Promise<Value | null>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Removes every dialog. Their promises never settle, so no caller acts on an answer. */
  discardAll: () => void;
}

export interface Dialog extends ChooseOptions<string> {
  close: (value: string | null) => void;
}

const DialogControlsContext = createContext<DialogControls | null>(null);
const VisibleDialogContext = createContext<Dialog | null>(null);

/** Shows one dialog at a time, in the order requested. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<Dialog[]>([]);

  const controls = useMemo(() => {
    function choose<Value extends string>(options: ChooseOptions<Value>) {
      Keyboard.dismiss();
      return new Promise<Value | null>((resolve) => {
        const dialog: Dialog = {
          ...options,
          close(value) {
            setQueue((dialogs) => dialogs.filter((queuedDialog) => queuedDialog !== dialog));
            resolve(options.choices.find((choice) => choice.value === value)?.value ?? null);
          },
        };
        setQueue((dialogs) => [...dialogs, dialog]);
      });
    }

    async function confirm({ confirmLabel, isDestructive, ...content }: ConfirmOptions) {
      const value = await choose({
        tone: isDestructive ? 'error' : 'accent',
        ...content,
        choices: [
          {
            value: 'confirm',
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
          },
        ],
      });
      return value !== null;
    }

    return { choose, confirm, discardAll: () => setQueue([]) };
  }, []);

  return (
    <DialogControlsContext value={controls}>
      <VisibleDialogContext value={queue[0] ?? null}>{children}</VisibleDialogContext>
    </DialogControlsContext>
  );
}

export function useDialog(): DialogControls {
  const controls = useContext(DialogControlsContext);
  if (!controls) throw new Error('useDialog must be called inside DialogProvider.');
  return controls;
}

/** Discards the dialogs when the caller unmounts, so that none outlives a forced sign-out. */
export function useDialogCleanup(): void {
  const { discardAll } = useDialog();
  useEffect(() => discardAll, [discardAll]);
}

export function useVisibleDialog(): Dialog | null {
  return useContext(VisibleDialogContext);
}
