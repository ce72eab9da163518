import { createFakeServer } from '../dev/fakeServer/fakeServer';
import { FAKE_API_URL, FAKE_EMAIL } from '../dev/fakeServer/fixtures';
import { createObservable } from '../dev/standIns/observable';
import { createSharedStandIns } from '../dev/standIns/sharedStandIns';
import { createMemoryStorage } from '../dev/standIns/standInStorage';
import { createSwitchableNetwork } from '../dev/standIns/switchableNetwork';
import type {
  Chapter,
  Entitlement,
  Profile,
  Program,
  Session,
  Stage,
  SyncChanges,
  User,
} from '../src/domain/models';
import type { Account } from '../src/services/account/account';
import { loadAppRuntime } from '../src/services/appRuntime';
import type { AppServices } from '../src/services/appServices';
import { createApiBilling } from '../src/services/billing/apiBilling';
import { buildEntitlement, buildProfile, buildStage } from './builders';
import { createTestPhotoFiles } from './photoFiles';
import { createTestPhotoPicker } from './photoPicker';
import { createSqlJsDriver } from './sqlJsDriver';
import { testDateTimePicker } from './testDateTimePicker';

export interface TestPhoneOptions {
  sessions?: Session[];
  programs?: Program[];
  chaptersBySessionId?: Record<string, Chapter[]>;
  records?: SyncChanges;
  profile?: Partial<Profile>;
  stage?: Partial<Stage>;
  role?: User['role'];
  /** Overrides an active subscription. */
  entitlement?: Partial<Entitlement>;
  createBilling?: AppServices['createBilling'];
}

/** A signed-out phone with stand-in services, and the fake server that it talks to. */
export function createTestPhone(options: TestPhoneOptions = {}) {
  const profile = buildProfile(options.profile);
  const server = createFakeServer({
    user: {
      id: profile.id,
      email: FAKE_EMAIL,
      role: options.role ?? 'member',
      createdAt: profile.updatedAt,
      profile,
      stage: buildStage(options.stage),
    },
    entitlement: buildEntitlement({ status: 'active', ...options.entitlement }),
    catalogue: { sessions: options.sessions ?? [], programs: options.programs ?? [] },
    chaptersBySessionId: options.chaptersBySessionId ?? {},
  });
  server.records.storeChanges(options.records ?? {});

  const isOffline = createObservable(false);
  const services = {
    ...createSharedStandIns(createMemoryStorage()),
    apiUrl: FAKE_API_URL,
    network: createSwitchableNetwork(server.network, isOffline),
    sqlDriver: createSqlJsDriver(),
    createBilling: options.createBilling ?? createApiBilling,
    photoFiles: createTestPhotoFiles(),
    photoPicker: createTestPhotoPicker(),
    fileSharing: { shareArchive: jest.fn(), eraseArchive: jest.fn() },
    dateTimePicker: testDateTimePicker,
    openSettings: jest.fn(async () => undefined),
  } satisfies AppServices;

  /** Signs in and syncs without rendering; a later `renderApp` finds the account in storage. */
  async function signIn(): Promise<Account> {
    const { auth } = await loadAppRuntime(services);
    await auth.startSession(server.getAuthResponse());
    const { account } = auth.getState();
    if (!account) throw new Error('startSession left the account null');
    await account.sync.synchronize();
    return account;
  }

  return { server, services, isOffline, signIn };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
