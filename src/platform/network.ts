export interface Network {
  /** Origin of the Pritchel API, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}
