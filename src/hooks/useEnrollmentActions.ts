import { requireAccount, useAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import type { ProgramSummary } from '../domain/programSummary';
import { formatCount } from '../domain/text';
import { useAttemptSave } from './useAttemptSave';
import { useOfferProgramPlanRemoval } from './usePlanRemoval';

interface EnrollmentActions {
  /** Enrolls the user. With progress from before, she chooses to continue or to start over. */
  startProgram(summary: ProgramSummary): Promise<void>;
  leaveProgram(summary: ProgramSummary): Promise<void>;
}

export function useEnrollmentActions(): EnrollmentActions {
  const account = useAccount();
  const attemptSave = useAttemptSave();
  const offerPlanRemoval = useOfferProgramPlanRemoval();
  const { choose, confirm } = useDialog();
  const { showToast, showError } = useToast();

  /** Before the phone's first sync, a start could overwrite an enrollment that has progress. */
  async function canStart({ program, enrollment }: ProgramSummary): Promise<boolean> {
    const { sync, records } = requireAccount(account);
    try {
      if (enrollment || (await sync.hasSynced())) return true;
      await sync.synchronize();
      if (!(await records.get('enrollments', program.id))) return true;
      showToast({ kind: 'information', message: 'We’ve found your progress in this program' });
    } catch (error) {
      showError(error);
    }
    return false;
  }

  /** Resolves with the instant from which logs count, or with null when the user cancels. */
  async function chooseStartInstant({ enrollment, state, progress }: ProgramSummary) {
    if (state === 'completed') {
      const isConfirmed = await confirm({
        title: 'Start again?',
        message: 'The progress bar goes back to the beginning. Your history stays.',
        icon: 'refresh',
        confirmLabel: 'Start over',
      });
      if (!isConfirmed) return null;
    }
    if (state !== 'paused' || !enrollment) return new Date().toISOString();
    const choice = await choose({
      title: 'Welcome back',
      message: `You’ve done ${progress.completedCount} of ${formatCount(progress.sessionCount, 'session')}. Your history stays either way.`,
      icon: 'leaf-outline',
      choices: [
        { value: 'continue', label: 'Continue', variant: 'primary' },
        { value: 'restart', label: 'Start over', variant: 'secondary' },
      ],
    });
    if (choice === null) return null;
    return choice === 'continue' ? enrollment.startedAt : new Date().toISOString();
  }

  return {
    async startProgram(summary) {
      const { id, title } = summary.program;
      if (!(await canStart(summary))) return;
      const startedAt = await chooseStartInstant(summary);
      if (!startedAt) return;
      const isSaved = await attemptSave(() =>
        requireAccount(account).records.save('enrollments', [{ id, startedAt, status: 'active' }]),
      );
      if (isSaved) showToast({ message: `You’re following ${title}` });
    },

    async leaveProgram({ program: { id, title } }) {
      const isConfirmed = await confirm({
        title: `Leave ${title}?`,
        message: 'Your progress is kept, and you can come back whenever you like.',
        icon: 'exit-outline',
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const isSaved = await attemptSave(() =>
        requireAccount(account).records.update('enrollments', id, { status: 'left' }),
      );
      if (isSaved) await offerPlanRemoval(id);
    },
  };
}
