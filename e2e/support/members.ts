import { randomUUID } from 'node:crypto';

import type {
  Catalogue,
  AuthResponse,
  Session,
  SignUpRequest,
  SyncChanges,
  SyncResponse,
} from '../../src/domain/models';
import { API_URL } from './environment';

export const PASSWORD = 'fernwell-demo';

export interface Member extends AuthResponse {
  email: string;
}

interface CallOptions {
  member?: Pick<Member, 'accessToken'>;
  body?: unknown;
}

/** Calls the real API, and throws unless the status is 2xx. */
export async function callApi<Reply>(
  route: string,
  { member, body }: CallOptions = {},
): Promise<Reply> {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(member && { Authorization: `Bearer ${member.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Reply;
}

export const createEmail = () => `${randomUUID()}@example.com`;

/** Signs up a new general member, in her trial unless `hasTrial` is false. */
export async function createMember({
  hasTrial = true,
  ...fields
}: Partial<SignUpRequest> & { hasTrial?: boolean } = {}): Promise<Member> {
  const body = {
    email: createEmail(),
    password: PASSWORD,
    stage: 'general',
    level: 'beginner',
    displayName: 'Léa',
    healthDataConsent: true,
    ...fields,
  };
  const member = {
    ...(await callApi<AuthResponse>('POST /auth/signup', { body })),
    email: body.email,
  };
  if (hasTrial) member.entitlement = await callApi('POST /billing/trial', { member });
  return member;
}

/** Signs in to a seeded account, such as "pregnant". Tests share these and must not change them. */
export async function getDemoMember(name: string): Promise<Member> {
  const body = { email: `${name}@fernwell.example`, password: PASSWORD };
  return { ...(await callApi<AuthResponse>('POST /auth/signin', { body })), email: body.email };
}

/** Writes `changes` as another phone would, and returns the first page of the member's records. */
export async function syncRecords(member: Member, changes: SyncChanges = {}): Promise<SyncChanges> {
  const body = { cursor: 0, changes };
  const response = await callApi<SyncResponse>('POST /sync', { member, body });
  if (response.rejectedRecords.length > 0) {
    throw new Error(`POST /sync rejected ${JSON.stringify(response.rejectedRecords)}`);
  }
  return response.changes;
}

export const getCatalogue = () => callApi<Catalogue>('GET /catalogue');

export async function findSession(title: string): Promise<Session> {
  const session = (await getCatalogue()).sessions.find((candidate) => candidate.title === title);
  if (!session) throw new Error(`The catalogue has no session with title "${title}"`);
  return session;
}
