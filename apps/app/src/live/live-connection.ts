import {
  LIVE_PATH,
  TOPICS,
  type LiveFrame,
  type LiveHello,
  type Topic,
} from '@timesheet/core/api/topics';
import type { LiveSocket, ServerLink } from '../platform/server';

const POLL_EVERY_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface LiveOptions {
  server: Pick<ServerLink, 'url' | 'openSocket'>;
  token: () => string | null;
  onChange: (topics: readonly Topic[]) => void;
}

/**
 * Reports the topics that change on the server. While the socket is down everything may have
 * changed, so it reports every topic each 30 s, and once more on reconnecting.
 * Returns the way to stop.
 */
export function followChanges({ server, token, onChange }: LiveOptions): () => void {
  let socket: LiveSocket;
  let state: 'down' | 'live' | 'stopped' = 'down';
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onFrame(frame: LiveFrame): void {
    if (state === 'stopped') return;
    if (frame.type === 'changed') onChange(frame.topics);
    if (frame.type !== 'ready') return;
    state = 'live';
    retryMs = FIRST_RETRY_MS;
    onChange(TOPICS);
  }

  function onClose(): void {
    if (state === 'stopped') return;
    // The server hangs up on an account that has lost its rights.
    if (state === 'live') onChange(['account']);
    state = 'down';
    // Jitter keeps a restarted server from meeting every device at once.
    retry = setTimeout(connect, retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function connect(): void {
    socket = server.openSocket(server.url.replace(/^http/, 'ws') + LIVE_PATH);
    socket.addEventListener('open', () => {
      const bearer = token();
      if (bearer) socket.send(JSON.stringify({ token: bearer } satisfies LiveHello));
    });
    socket.addEventListener('message', ({ data }) =>
      onFrame(JSON.parse(String(data)) as LiveFrame),
    );
    socket.addEventListener('close', onClose);
  }

  const polling = setInterval(() => {
    if (state === 'down') onChange(TOPICS);
  }, POLL_EVERY_MS);
  connect();

  return () => {
    state = 'stopped';
    clearInterval(polling);
    clearTimeout(retry);
    socket.close();
  };
}
