import { socketCloseCodes, type SocketHello, type SocketMessage } from '@core/api/events';
import { onOnlineChange } from '@data/connectivity';
import { probeServer } from '@features/api/watchServer';

interface Options {
  origin: string;
  hello: SocketHello;
  /** `ready` arrives after every connection: refetch then, since events may have been missed. */
  onMessage: (message: SocketMessage) => void;
  /** The session or the link has ended, and there will be no reconnection. */
  onEnded?: () => void;
}

const heartbeatMs = 25_000;
const longestWaitMs = 15_000;
const finalCodes: number[] = Object.values(socketCloseCodes);

/** Keeps a connection to `/socket` until the returned function is called. */
export function openSocket({ origin, hello, onMessage, onEnded }: Options): () => void {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  let failures = 0;

  function drop() {
    clearTimeout(retry);
    clearInterval(heartbeat);
    if (socket) socket.onopen = socket.onclose = socket.onmessage = null;
    socket?.close();
    socket = undefined;
  }

  function connect() {
    drop();
    const opened = new WebSocket(`${origin.replace(/^http/, 'ws')}/socket`);
    socket = opened;
    let heard = true;
    opened.onopen = () => opened.send(JSON.stringify(hello));
    opened.onmessage = ({ data }) => {
      heard = true;
      const message: SocketMessage = JSON.parse(data);
      if (message.type === 'ready') failures = 0;
      if (message.type !== 'pong') onMessage(message);
    };
    opened.onclose = ({ code }) => {
      if (finalCodes.includes(code)) {
        close();
        onEnded?.();
        return;
      }
      drop();
      probeServer();
      // The jitter keeps clients from returning all at once after a restart.
      retry = setTimeout(connect, Math.min(longestWaitMs, 500 * 2 ** failures++) * (0.5 + Math.random() / 2));
    };
    // A connection that a sleeping phone or a changed network has cut gives no close event.
    heartbeat = setInterval(() => {
      if (!heard || opened.readyState !== WebSocket.OPEN) return connect();
      heard = false;
      opened.send('ping');
    }, heartbeatMs);
  }

  const stopWatching = onOnlineChange((online) => online && connect());
  function close() {
    stopWatching();
    drop();
  }

  connect();
  return close;
}
