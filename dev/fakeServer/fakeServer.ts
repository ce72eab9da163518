import { addDays } from 'date-fns/addDays';

import { hasAccess } from '../../src/domain/access';
import type {
  AuthResponse,
  Catalogue,
  Chapter,
  Entitlement,
  SyncRequest,
  User,
} from '../../src/domain/models';
import type { Network, SocketHandlers } from '../../src/services/device/network';
import type { LiveEvent } from '../../src/services/live/liveConnection';
import { createFakeRecords } from './fakeRecords';
import { FAKE_API_URL, FAKE_OFFER, FAKE_PASSWORD, FAKE_RESET_CODE, FAKE_TOKENS } from './fixtures';
import { buildErrorReply, createRouter, type FakeHandler } from './router';

export interface FakeServerState {
  user: User;
  entitlement: Entitlement;
  catalogue: Catalogue;
  chaptersBySessionId: Record<string, Chapter[]>;
}

/** An in-process API with one fixed user and fixed tokens, for app tests. */
export function createFakeServer(state: FakeServerState) {
  const { adapter, addRoute, requests } = createRouter();
  const records = createFakeRecords();
  const sockets = new Set<SocketHandlers>();
  records.storeChanges({ profiles: [state.user.profile], stages: [state.user.stage] });

  const getAuthResponse = (): AuthResponse => ({
    ...FAKE_TOKENS,
    user: state.user,
    entitlement: state.entitlement,
  });

  const addMemberRoute = (route: string, handler: FakeHandler) =>
    addRoute(route, (request) =>
      request.accessToken === FAKE_TOKENS.accessToken
        ? handler(request)
        : buildErrorReply(401, 'token_invalid'),
    );

  addRoute('POST /auth/signup', () => ({ status: 201, body: getAuthResponse() }));
  addRoute('POST /auth/signin', ({ body }) => {
    const { email, password } = body as { email: string; password: string };
    return email.toLowerCase() === state.user.email && password === FAKE_PASSWORD
      ? { body: getAuthResponse() }
      : buildErrorReply(401, 'invalid_credentials', 'That email and password do not match.');
  });
  addRoute('POST /auth/refresh', () => ({ body: FAKE_TOKENS }));
  addRoute('POST /auth/signout', () => ({ status: 204 }));
  addRoute('POST /auth/password-reset', () => ({ status: 202 }));
  addRoute('POST /auth/password-reset/confirm', ({ body }) =>
    (body as { code: string }).code === FAKE_RESET_CODE
      ? { body: getAuthResponse() }
      : buildErrorReply(400, 'invalid_code', 'That code is wrong or has expired.'),
  );

  addRoute('GET /billing/offer', () => ({ body: FAKE_OFFER }));
  addMemberRoute('GET /billing/entitlement', () => ({ body: state.entitlement }));
  addMemberRoute('POST /billing/trial', () => {
    const trialEndsAt = addDays(new Date(), FAKE_OFFER.trialDays).toISOString();
    state.entitlement = {
      ...state.entitlement,
      status: 'trial',
      trialEndsAt,
      accessEndsAt: trialEndsAt,
      isTrialAvailable: false,
    };
    return { body: state.entitlement };
  });

  addRoute('GET /catalogue', () => ({ body: state.catalogue }));
  addRoute('GET /sessions/:id', ({ params }) => {
    const session = state.catalogue.sessions.find(({ id }) => id === params.id);
    if (!session) return buildErrorReply(404, 'not_found');
    const chapters = state.chaptersBySessionId[session.id] ?? [];
    return { body: { ...session, chapters, commentCount: 0 } };
  });
  addMemberRoute('GET /sessions/:id/playback', ({ params }) => {
    if (!hasAccess(state.entitlement)) return buildErrorReply(403, 'entitlement_required');
    const videoUrl = `${FAKE_API_URL}/videos/${params.id}/index.m3u8`;
    return { body: { videoUrl, expiresAt: addDays(new Date(), 1).toISOString() } };
  });

  addMemberRoute('POST /sync', ({ body }) => ({ body: records.handleSync(body as SyncRequest) }));
  addMemberRoute('GET /photos', () => ({ body: [] }));
  addMemberRoute('GET /user-blocks', () => ({ body: [] }));

  const network: Network = {
    httpAdapter: adapter,
    openSocket(_url, handlers) {
      sockets.add(handlers);
      return { send: () => undefined, close: () => void sockets.delete(handlers) };
    },
    watchConnectivity(listener) {
      listener(true);
      return () => undefined;
    },
  };

  function publishEvent(event: LiveEvent) {
    for (const socket of sockets) socket.onMessage(JSON.stringify(event));
  }

  return { state, records, network, requests, addRoute, getAuthResponse, publishEvent };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
