import { useMutation } from '@tanstack/react-query';

import { useRequiredAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { toCalendarDate } from '../domain/calendarDates';
import { formatCount } from '../domain/text';
import type { Account } from '../services/account/account';
import { deleteAccount, fetchUser, type AccountDeletionRequest } from '../services/api/accountApi';
import type { AppServices } from '../services/appServices';
import { countQueuedPhotos, uploadQueuedPhotos } from '../services/photos/photoQueue';
import { logResumeState, RESUME_STATES } from '../services/playback/resumeStates';

/** Sends the photos also when the records fail, and rejects when either does. */
async function sendQueuedWrites(services: AppServices, account: Account): Promise<void> {
  try {
    await account.sync.synchronize();
  } finally {
    await uploadQueuedPhotos(services, account);
  }
}

async function countUnsentWrites(account: Account): Promise<number> {
  const { queuedCount, rejections } = await account.sync.getQueueSummary();
  return queuedCount + rejections.length + (await countQueuedPhotos(account));
}

/** Logs unfinished sessions and sends queued writes first, and asks before discarding any. */
export function useSignOutMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  const { confirm } = useDialog();
  const { showError } = useToast();

  const confirmSignOut = () =>
    confirm({
      title: 'Sign out?',
      message: "We'll save everything to your account, then remove it from this phone.",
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
      // A failure to send shows in the count below.
      await sendQueuedWrites(services, account).catch(() => undefined);
      const unsentCount = await countUnsentWrites(account);
      if (unsentCount === 0 || (await confirmLoss(unsentCount))) await services.auth.signOut();
    },
    onError: showError,
  });
}

export function useExportMutation() {
  const services = useServices();
  const account = useRequiredAccount();
  const { showError } = useToast();
  return useMutation({
    async mutationFn() {
      await sendQueuedWrites(services, account);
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
