import type { AxiosInstance } from 'axios';

import type { SyncResponse, TokenPair, User } from '../../domain/models';
import type { ApiError } from '../api/apiError';
import { createAuthenticatedClient } from '../api/authenticatedClient';
import { createCredentials, type Credentials } from '../api/credentials';
import type { AppServices } from '../appServices';
import type { Billing } from '../billing/billing';
import { createDocumentStore, type DocumentStore } from '../database/documentStore';
import { createRecordStore, type RecordChange, type RecordStore } from '../database/recordStore';
import { createEmitter } from '../emitter';
import { createLiveConnection, type LiveConnection } from '../live/liveConnection';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { openAccountDatabase } from './accountStorage';

export type AccountUser = Pick<User, 'id' | 'email' | 'role' | 'createdAt'>;

/** Everything that belongs to one signed-in user. No part is shared with another account. */
export interface Account {
  user: AccountUser;
  credentials: Credentials;
  client: AxiosInstance;
  records: RecordStore;
  documents: DocumentStore;
  sync: SyncEngine;
  live: LiveConnection;
  billing: Billing;
  close(): Promise<void>;
}

interface AccountOptions {
  services: AppServices;
  publicClient: AxiosInstance;
  user: AccountUser;
  tokens: TokenPair;
  onRevoked(account: Account, error: ApiError): void;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { services, publicClient, user } = options;
  const database = await openAccountDatabase(services, user.id);
  const recordChanges = createEmitter<RecordChange>();
  let isClosed = false;

  const credentials = createCredentials({
    initialTokens: options.tokens,
    publicClient,
    async onRefreshed(tokens) {
      if (!isClosed) await services.tokenStorage.save({ ...tokens, userId: user.id });
    },
    onRevoked: (error) => options.onRevoked(account, error),
  });
  const { apiUrl, network } = services;
  const client = createAuthenticatedClient(apiUrl, network.httpAdapter, credentials);
  const live = createLiveConnection(apiUrl, network, credentials);

  const account: Account = {
    user,
    credentials,
    client,
    records: createRecordStore(database, recordChanges),
    documents: createDocumentStore(database),
    sync: createSyncEngine(
      database,
      recordChanges,
      async (request) => (await client.post<SyncResponse>('/sync', request)).data,
    ),
    live,
    billing: services.createBilling({ client, live }),
    async close() {
      isClosed = true;
      live.disconnect();
      await database.close();
    },
  };
  return account;
}
