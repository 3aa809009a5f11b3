import type { Network } from '@/platform/network';
import { getRetryDelayMs } from './backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;

export interface Signal {
  /** The change sequence of the commit that caused the signal. Null if there may be changes of unknown sequence. */
  changeSequence: number | null;
}

export interface LiveUpdates {
  /** Replaces the connection at once. A socket can die unnoticed while the app is suspended or changes network. */
  reconnect(): void;
  disconnect(): void;
}

/** Holds a WebSocket over which the server says when to pull, and reopens it with backoff. */
export function createLiveUpdates(network: Network, token: string, onSignal: (signal: Signal) => void): LiveUpdates {
  let socket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  function reconnect(): void {
    disconnect();
    const newSocket = network.openWebSocket(`${network.apiUrl.replace(/^http/, 'ws')}/sync/live`);
    socket = newSocket;
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));
    newSocket.onmessage = ({ data }) => {
      failureCount = 0;
      onSignal(JSON.parse(data as string) as Signal);
    };
    newSocket.onclose = ({ code }) => {
      if (socket !== newSocket) return;
      // The sync that follows gets a 401, which ends the session.
      if (code === SESSION_ENDED_CLOSE_CODE) onSignal({ changeSequence: null });
      failureCount += 1;
      retryTimer = setTimeout(reconnect, getRetryDelayMs(failureCount));
    };
  }

  return { reconnect, disconnect };
}
