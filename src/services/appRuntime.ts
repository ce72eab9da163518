import type { AxiosInstance } from 'axios';

import { loadAuthManager, type AuthManager } from './account/authManager';
import { createHttpClient } from './api/httpClient';
import type { AppServices } from './appServices';
import { openDatabase } from './database/database';
import { createDocumentStore, type DocumentStore } from './database/documentStore';
import { DEVICE_MIGRATIONS } from './database/migrations';

/** The injected services, and the objects built on them that live as long as the app. */
export interface AppRuntime extends AppServices {
  publicClient: AxiosInstance;
  deviceDocuments: DocumentStore;
  auth: AuthManager;
}

export async function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  // SQLite opens on another thread while this one loads axios.
  const pendingDatabase = openDatabase(services.sqlDriver, 'device.db', DEVICE_MIGRATIONS);
  const publicClient = createHttpClient(services.apiUrl, services.network.httpAdapter);
  const deviceDocuments = createDocumentStore(await pendingDatabase);
  const auth = await loadAuthManager(services, publicClient, deviceDocuments);
  return { ...services, publicClient, deviceDocuments, auth };
}
