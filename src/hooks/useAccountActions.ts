import { useMutation } from '@tanstack/react-query';

import { useRequiredAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { toCalendarDate } from '../domain/calendarDates';
import { formatCount } from '../domain/text';
import { describeUnsentCounts, sumUnsentCounts, type UnsentCounts } from '../domain/unsentChanges';
import { flushQueuedWrites } from '../services/account/queuedWrites';
import { deleteAccount, fetchUser, type AccountDeletionRequest } from '../services/api/accountApi';
import { logResumeState, RESUME_STATES } from '../services/playback/resumeStates';

/** Logs unfinished sessions and sends queued writes first, and asks before discarding any. */
export function useSignOutMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  const { confirm } = useDialog();
  const { showError } = useToast();

  const confirmSignOut = () =>
    confirm({
      title: 'Sign out?',
      message: 'We’ll save everything to your account, then remove it from this phone.',
      icon: 'log-out-outline',
      confirmLabel: 'Sign out',
    });

  const confirmLoss = (unsentCount: number) =>
    confirm({
      title: 'Some changes would be lost',
      message: `This phone has ${formatCount(unsentCount, 'change')} not yet saved to your account. Stay signed in and connect to keep everything.`,
      icon: 'cloud-offline-outline',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });

  return useMutation({
    async mutationFn() {
      if (!(await confirmSignOut())) return;
      for (const progress of await account.documents.list(RESUME_STATES)) {
        await logResumeState(account, progress);
      }
      const unsentCount = sumUnsentCounts(await flushQueuedWrites(services, account));
      if (unsentCount === 0 || (await confirmLoss(unsentCount))) await services.auth.signOut();
    },
    onError: showError,
  });
}

/** Sends queued writes first. The archive is the server's, so it lacks any that remain unsent. */
export function useExportMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  const { confirm } = useDialog();
  const { showError } = useToast();

  async function confirmIncompleteExport(unsentCounts: UnsentCounts) {
    // An unreachable server fails here, before the user is offered an export that cannot start.
    await fetchUser(account.client);
    return confirm({
      title: 'Your copy won’t be complete',
      message: `It will leave out what hasn’t reached your account yet: ${describeUnsentCounts(unsentCounts)}. Nothing is removed from this phone.`,
      icon: 'cloud-offline-outline',
      tone: 'warning',
      confirmLabel: 'Export the rest',
      cancelLabel: 'Not now',
    });
  }

  return useMutation({
    async mutationFn() {
      const unsentCounts = await flushQueuedWrites(services, account);
      const isComplete = sumUnsentCounts(unsentCounts) === 0;
      if (!isComplete && !(await confirmIncompleteExport(unsentCounts))) return;
      // The download bypasses axios, so this request refreshes an expired access token first.
      await fetchUser(account.client);
      await services.fileSharing.shareArchive({
        url: `${services.apiUrl}/me/export`,
        headers: { Authorization: `Bearer ${account.credentials.getTokens().accessToken}` },
        fileName: `fernwell-${toCalendarDate(new Date())}.zip`,
      });
    },
    onError: showError,
  });
}

export function useDeleteAccountMutation() {
  const { auth } = useServices();
  const { client } = useRequiredAccount();
  const { showToast } = useToast();
  return useMutation({
    async mutationFn(request: AccountDeletionRequest) {
      await deleteAccount(client, request);
      await auth.eraseDeletedAccount();
      showToast({ message: 'Your account has been deleted. Take care.' });
    },
  });
}
