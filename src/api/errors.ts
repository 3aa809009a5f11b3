/** The server answered with its `{code, message}` error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No answer from the Pritchel server: no network, a timeout, or a reply from a proxy or captive portal. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
