import { useToast } from '../context/ToastContext';

/** Returns a function that runs a local write, shows a toast if it fails, and reports success. */
export function useAttemptSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { showToast } = useToast();
  return async (write) => {
    try {
      await write();
      return true;
    } catch {
      showToast({ kind: 'error', message: 'That couldn’t be saved. Please try again.' });
      return false;
    }
  };
}
