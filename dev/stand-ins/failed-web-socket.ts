const CLOSED_READY_STATE = 3;
const ABNORMAL_CLOSURE_CODE = 1006;

/** Returns a WebSocket that emits `error` and then `close`, as one does when its server is unreachable. */
export function createFailedWebSocket(): WebSocket {
  const socket = Object.assign(new EventTarget(), {
    readyState: CLOSED_READY_STATE,
    onerror: null as ((event: Event) => void) | null,
    onclose: null as ((event: Event) => void) | null,
    send: () => undefined,
    close: () => undefined,
  });
  socket.addEventListener('error', (event) => socket.onerror?.(event));
  socket.addEventListener('close', (event) => socket.onclose?.(event));
  void Promise.resolve().then(() => {
    socket.dispatchEvent(new Event('error'));
    socket.dispatchEvent(Object.assign(new Event('close'), { code: ABNORMAL_CLOSURE_CODE }));
  });
  return socket as unknown as WebSocket;
}
