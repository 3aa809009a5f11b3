import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '@/platform/network';
import { ApiError, ConnectionError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

const DEFAULT_TIMEOUT_MS = 30_000;

interface ClientResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export interface Api {
  /** For transfers that bypass `request`, such as file uploads. */
  url: string;
  headers: Record<string, string>;
  /** Sends one request and returns its body. Throws `ApiError` or `ConnectionError`. */
  request<Data>(send: (client: Client<paths>) => Promise<ClientResult<Data>>, timeoutMs?: number): Promise<Data>;
}

export interface ApiSession {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onExpired(): void;
}

function toRequestError(status: number, body: unknown): ApiError | ConnectionError {
  const { code, message } = (body ?? {}) as { code?: unknown; message?: unknown };
  if (typeof code === 'string') return new ApiError(status, code, String(message));
  return new ConnectionError(`response with status ${status} has no error code`);
}

/** `session` is null for the routes that sign in. */
export function createApi(network: Network, session: ApiSession | null): Api {
  const headers: Record<string, string> = session ? { Authorization: `Bearer ${session.token}` } : {};

  return {
    url: network.apiUrl,
    headers,
    async request<Data>(send: (client: Client<paths>) => Promise<ClientResult<Data>>, timeoutMs = DEFAULT_TIMEOUT_MS) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      const client = createClient<paths>({
        baseUrl: network.apiUrl,
        fetch: (request) => network.fetch(request),
        headers,
        signal: controller.signal,
      });
      const { data, error, response } = await send(client)
        .catch((cause: unknown) => Promise.reject(new ConnectionError('request got no usable response', { cause })))
        .finally(() => clearTimeout(timer));
      if (response.ok) return data as Data;

      const requestError = toRequestError(response.status, error);
      if (requestError instanceof ApiError && requestError.code === 'unauthenticated') session?.onExpired();
      throw requestError;
    },
  };
}
