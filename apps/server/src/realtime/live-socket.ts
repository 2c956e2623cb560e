import { once } from 'node:events';
import fastifyWebsocket from '@fastify/websocket';
import { LIVE_PATH, TOPICS, type LiveHello, type Topic } from '@timesheet/core/api/topics';
import { ROLES } from '@timesheet/core/roles';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { withActor } from '../http/authenticate';
import type { Actor, Services } from '../http/context';
import { assertSameOrigin, tokenOf } from '../http/credentials';
import { Viewer } from './viewer';
import { Viewers } from './viewers';

const HELLO_MS = 10_000;
const HEARTBEAT_MS = 30_000;
/** Close code: sign in again, or reconnect to be known by the present role. */
const NOT_ALLOWED = 4401;

/** Changes to these can alter which sites a client user has, or shut them out. */
const CLIENT_ACCESS_TOPICS: Topic[] = ['sites', 'clients', 'company'];

const scopeOf = ({ role, siteIds }: Actor): string => `${role} ${String(siteIds?.toSorted())}`;

async function helloToken(socket: WebSocket): Promise<string> {
  const [hello] = (await once(socket, 'message', { signal: AbortSignal.timeout(HELLO_MS) })) as [
    Buffer,
  ];
  return (JSON.parse(hello.toString()) as LiveHello).token;
}

export async function serveLiveSocket(app: FastifyInstance, services: Services): Promise<void> {
  const viewers = new Viewers();
  const silent = new WeakSet<WebSocket>();

  const identify = (socket: WebSocket, token: string): Promise<Viewer> =>
    withActor(services, token, { roles: ROLES }, ({ company, actor }) =>
      Promise.resolve(new Viewer(socket, token, company.id, actor)),
    );

  async function admit(socket: WebSocket, token: string | undefined): Promise<void> {
    const viewer = await identify(socket, token ?? (await helloToken(socket)));
    if (socket.readyState !== socket.OPEN) return;
    viewers.add(viewer);
    socket.on('close', () => viewers.remove(viewer));
    socket.on('pong', () => silent.delete(socket));
    viewer.send({ type: 'ready' });
  }

  function dismiss(viewer: Viewer): void {
    viewers.remove(viewer);
    viewer.send({ type: 'changed', topics: ['account'] });
    viewer.socket.close(NOT_ALLOWED);
  }

  /** One at a time, so that thousands of sockets do not crowd requests out of the pool. */
  async function checkAgain(doubtful: Viewer[]): Promise<void> {
    for (const viewer of doubtful) {
      const present = await identify(viewer.socket, viewer.token).catch(() => null);
      if (!present || scopeOf(present.actor) !== scopeOf(viewer.actor)) dismiss(viewer);
    }
  }

  async function beat(): Promise<void> {
    for (const viewer of viewers.all) {
      if (silent.has(viewer.socket)) viewer.socket.terminate();
      else viewer.socket.ping();
      silent.add(viewer.socket);
      if (!(await services.tokens.verify(viewer.token))) dismiss(viewer);
    }
  }

  services.hints.events.on('hint', (hint) => {
    for (const viewer of viewers.audienceOf(hint)) viewer.notify(hint.topic);
    if (hint.topic === 'account') void checkAgain(viewers.among(hint.companyId, hint.userIds));
    if (CLIENT_ACCESS_TOPICS.includes(hint.topic)) {
      void checkAgain(viewers.among(hint.companyId, ['client']));
    }
  });
  services.hints.events.on('gap', () => {
    for (const viewer of viewers.all) viewer.send({ type: 'changed', topics: [...TOPICS] });
    void checkAgain([...viewers.all]);
  });

  const heartbeat = setInterval(() => void beat(), HEARTBEAT_MS);
  app.addHook('onClose', () => clearInterval(heartbeat));

  await app.register(fastifyWebsocket, { options: { maxPayload: 4096 } });
  app.get(
    LIVE_PATH,
    {
      websocket: true,
      preValidation(request, _reply, done) {
        assertSameOrigin(request, services.settings);
        done();
      },
    },
    (socket, request) =>
      admit(socket, tokenOf(request, services.settings)).catch(() => socket.close(NOT_ALLOWED)),
  );
}
