import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import { hasAccess } from '../../domain/access';
import type { AuthResponse, TokenPair } from '../../domain/models';
import type { ApiError } from '../api/apiError';
import type { AppServices } from '../appServices';
import { ENTITLEMENT } from '../billing/billing';
import type { Collection, DocumentStore } from '../database/documentStore';
import { createEmitter, type Unsubscribe } from '../emitter';
import { cancelReminders } from '../planning/planScheduler';
import { openAccount, type Account, type AccountUser } from './account';
import { eraseAccountStorage } from './accountStorage';

const CURRENT_USER: Collection<AccountUser> = { name: 'currentUser', scope: 'device' };
/** Ids of users whose data is being erased, so that an interrupted erasure ends at the next start. */
const PENDING_ERASURES: Collection<string> = { name: 'pendingErasures', scope: 'device' };

type SignOutCause = 'signed_out' | 'session_expired' | 'account_deleted';

export interface AuthState {
  account: Account | null;
  /** What produced this state. */
  cause: 'launch' | 'signed_in' | 'signed_in_without_access' | SignOutCause;
}

export interface AuthManager {
  getState(): AuthState;
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the account from the reply to a sign-up, a sign-in or a password reset. */
  startSession(response: AuthResponse): Promise<void>;
  /** Erases the account's data from the phone, queued writes included. */
  signOut(): Promise<void>;
  /** Erases the account's data from the phone after DELETE /me has succeeded. */
  eraseDeletedAccount(): Promise<void>;
}

/** Restores the signed-in account from the phone's storage, without any request. */
export async function loadAuthManager(
  services: AppServices,
  publicClient: AxiosInstance,
  deviceDocuments: DocumentStore,
): Promise<AuthManager> {
  const changes = createEmitter();
  const mutex = new Mutex();
  let state: AuthState = { account: null, cause: 'launch' };

  function setState(nextState: AuthState) {
    state = nextState;
    void changes.emit();
  }

  function handleRevocation(account: Account, error: ApiError) {
    const cause = error.code === 'account_deleted' ? 'account_deleted' : 'session_expired';
    // The next start repeats an erasure that failed, and the next 401 a sign-out.
    endSession(account, cause).catch(() => undefined);
  }

  const openUserAccount = (user: AccountUser, tokens: TokenPair) =>
    openAccount({ services, publicClient, user, tokens, onRevoked: handleRevocation });

  async function clearSession() {
    await deviceDocuments.remove(CURRENT_USER);
    await services.tokenStorage.clear();
    await cancelReminders(services);
    services.fileSharing.eraseArchive();
  }

  async function finishErasures(userIds: string[]) {
    for (const userId of userIds) {
      await eraseAccountStorage(services, userId);
      await deviceDocuments.remove(PENDING_ERASURES, userId);
    }
  }

  function endSession(account: Account | null, cause: SignOutCause) {
    return mutex.runExclusive(async () => {
      if (account === null || account !== state.account) return;
      // An expired session keeps its database, so queued writes are sent at the next sign-in.
      const erasedUserIds = cause === 'session_expired' ? [] : [account.user.id];
      for (const userId of erasedUserIds) {
        await deviceDocuments.put(PENDING_ERASURES, userId, userId);
      }
      await account.close();
      try {
        await clearSession();
        await finishErasures(erasedUserIds);
      } finally {
        setState({ account: null, cause });
      }
    });
  }

  async function restoreSession() {
    const [user, tokens, erasedUserIds] = await Promise.all([
      deviceDocuments.get(CURRENT_USER),
      services.tokenStorage.load(),
      deviceDocuments.list(PENDING_ERASURES),
    ]);
    // A failed erasure stays pending, and must not keep the app from opening.
    await finishErasures(erasedUserIds).catch(() => undefined);
    if (user && tokens?.userId === user.id && !erasedUserIds.includes(user.id)) {
      setState({ account: await openUserAccount(user, tokens), cause: 'launch' });
    } else if (user || tokens) {
      // The iOS keychain outlives a reinstall, so tokens without their user are discarded.
      await clearSession();
    }
  }

  await restoreSession();

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    startSession: ({ user: { profile, stage, ...user }, entitlement, ...tokens }) =>
      mutex.runExclusive(async () => {
        if (await deviceDocuments.get(PENDING_ERASURES, user.id)) await finishErasures([user.id]);
        const account = await openUserAccount(user, tokens);
        await account.sync.adoptChanges({ profiles: [profile], stages: [stage] });
        await account.documents.put(ENTITLEMENT, entitlement);
        await services.tokenStorage.save({ ...tokens, userId: user.id });
        await deviceDocuments.put(CURRENT_USER, user);
        const cause = hasAccess(entitlement) ? 'signed_in' : 'signed_in_without_access';
        setState({ account, cause });
      }),
    async signOut() {
      const { account } = state;
      if (!account) return;
      try {
        await endSession(account, 'signed_out');
      } finally {
        // Offline, the refresh token cannot be revoked, but no copy of it remains on the phone.
        const { refreshToken } = account.credentials.getTokens();
        publicClient.post('/auth/signout', { refreshToken }).catch(() => undefined);
      }
    },
    eraseDeletedAccount: () => endSession(state.account, 'account_deleted'),
  };
}
