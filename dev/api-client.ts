/** HTTP calls to the development API, shared by the seed, the panel and the tests. */
import { v4 as createUuid } from 'uuid';
import type { components } from '@/api/schema';
import { DAY_MS, toInstant, type Instant } from '@/domain/dates';
import { devClock, getDevTime } from './clock';
import { TEST_PASSWORD } from './seed/logins';

const MAX_PUSH_OP_COUNT = 500;

type PullResponse = components['schemas']['PullResponse'];

export interface Account {
  apiUrl: string;
  email: string;
  password: string;
  farrierId: string;
  token: string;
}

export interface RecordedEmail {
  to: string;
  subject: string;
  text: string;
}

/** A record to push. `versionId` is the version that it replaces, and is absent or null for a new record. */
export interface PushableRecord {
  id: string;
  versionId?: string | null;
}

/** Records by entity name, such as `{ client: [...], horse: [...] }`. List parents before their children. */
export type RecordsByEntity = Record<string, readonly PushableRecord[]>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Sends `body` as JSON, unless it is `FormData`. Throws `HttpError` for a status other than 2xx. */
export async function requestJson<Result>(
  { apiUrl, token }: { apiUrl: string; token?: string },
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new HttpError(response.status, `${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

async function openSession(apiUrl: string, path: string, body: { email: string; password: string }): Promise<Account> {
  const { token, farrier } = await requestJson<{ token: string; farrier: { id: string } }>(
    { apiUrl },
    'POST',
    path,
    body,
  );
  return { apiUrl, email: body.email, password: body.password, farrierId: farrier.id, token };
}

export function logIn(apiUrl: string, email: string, password: string): Promise<Account> {
  return openSession(apiUrl, '/auth/login', { email, password });
}

/** Creates an account in London with a unique email, unless `overrides` says otherwise. */
export function createAccount(
  apiUrl: string,
  overrides: Partial<Record<'email' | 'password' | 'displayName' | 'timeZone' | 'regionCode', string>> = {},
): Promise<Account> {
  const defaults = {
    email: `farrier-${createUuid().slice(0, 8)}@example.com`,
    password: TEST_PASSWORD,
    displayName: 'Tom Hartley',
    timeZone: 'Europe/London',
    regionCode: 'GB',
  };
  return openSession(apiUrl, '/auth/signup', { ...defaults, ...overrides });
}

/** Upserts `recordsByEntity` as another device would. Throws unless the server applies every op. */
export async function pushRecords<Records extends RecordsByEntity>(
  account: Account,
  recordsByEntity: Records,
): Promise<void> {
  const createdAt = getDevTime();
  const ops = Object.entries(recordsByEntity).flatMap(([entity, records]) =>
    records.map((record) => ({
      id: createUuid(),
      entity,
      entityId: record.id,
      op: 'upsert',
      payload: { ...record, updatedAt: createdAt },
      baseVersionId: record.versionId ?? null,
      createdAt,
    })),
  );
  for (let startIndex = 0; startIndex < ops.length; startIndex += MAX_PUSH_OP_COUNT) {
    const batch = ops.slice(startIndex, startIndex + MAX_PUSH_OP_COUNT);
    const { results } = await requestJson<{ results: { status: string }[] }>(account, 'POST', '/sync/push', {
      ops: batch,
    });
    const failedIndex = results.findIndex((result) => result.status !== 'applied');
    if (failedIndex >= 0) {
      throw new Error(`Push of ${JSON.stringify(batch[failedIndex])} gave ${JSON.stringify(results[failedIndex])}`);
    }
  }
}

/** Returns every record that the server holds for `account`, tombstones included. */
export async function pullRecords(account: Account): Promise<PullResponse['changes']> {
  let page = await requestJson<PullResponse>(account, 'GET', '/sync/pull');
  const changes: Record<string, unknown[]> = page.changes;
  while (page.hasMore) {
    page = await requestJson<PullResponse>(account, 'GET', `/sync/pull?since=${encodeURIComponent(page.cursor)}`);
    for (const [key, records] of Object.entries(page.changes)) changes[key]?.push(...records);
  }
  return changes as PullResponse['changes'];
}

export async function uploadPhoto(
  account: Account,
  photoId: string,
  jpegBytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const form = new FormData();
  form.append('file', new Blob([jpegBytes], { type: 'image/jpeg' }), `${photoId}.jpg`);
  await requestJson(account, 'PUT', `/photos/${photoId}/original`, form);
}

export async function setEntitlement(
  { apiUrl, email }: Account,
  dates: { trialEndsAt: Instant; entitlementExpiresAt: Instant | null },
): Promise<void> {
  await requestJson({ apiUrl }, 'POST', '/dev/entitlement', { email, ...dates });
}

export function expireEntitlement(account: Account): Promise<void> {
  return setEntitlement(account, { trialEndsAt: toInstant(devClock.now() - 30 * DAY_MS), entitlementExpiresAt: null });
}

/** Returns the emails that the fake sender recorded for `address`, oldest first. */
export function listEmails(apiUrl: string, address: string): Promise<RecordedEmail[]> {
  return requestJson({ apiUrl }, 'GET', `/dev/emails?to=${encodeURIComponent(address)}`);
}

/** Returns the texts that the fake sender recorded for `phone`, oldest first. */
export async function listTexts(apiUrl: string, phone: string): Promise<string[]> {
  const path = `/dev/texts?to=${encodeURIComponent(phone)}`;
  return (await requestJson<{ text: string }[]>({ apiUrl }, 'GET', path)).map(({ text }) => text);
}

/** Sets how the fake sender treats texts to `phone`. */
export async function setTextMode(
  apiUrl: string,
  phone: string,
  mode: 'deliver' | 'refuse' | 'fail_later' | 'timeout' | 'unconfigured',
): Promise<void> {
  await requestJson({ apiUrl }, 'PUT', '/dev/texts/mode', { mode, to: phone });
}
