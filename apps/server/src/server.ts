import '@timesheet/core/time/zone-data';
import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import { notFound } from '@timesheet/core/api/error';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { FEATURES } from './features/all';
import { parseBodies } from './http/bodies';
import type { Services } from './http/context';
import { sendError } from './http/errors';
import { mount } from './http/mount';
import { servePhoneUpdates } from './http/phone-updates';
import { loggerOptions, logRequests } from './http/request-log';
import { addSecurityHeaders } from './http/security-headers';
import { createTokens } from './http/tokens';
import { serveWebApp } from './http/web-app';
import { sendMail } from './jobs/mail';
import { startJobs } from './jobs/runner';
import { openHintBus } from './realtime/hint-bus';
import { serveLiveSocket } from './realtime/live-socket';

export type Server = FastifyInstance;
export type ServerOptions = Pick<
  Services,
  'database' | 'mailer' | 'geocoder' | 'scripts' | 'now' | 'settings'
>;

const MAX_BODY_BYTES = 1024 * 1024;

/** The API, the live socket, the web app and the jobs. Closing it leaves the database open. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { database, now, settings } = options;
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const services: Services = {
    ...options,
    log: app.log,
    tokens: await createTokens(settings.jwtSecret, now),
    hints: await openHintBus(database.systemPool, app.log),
  };

  logRequests(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => notFound());
  parseBodies(app);
  await app.register(fastifyCookie);
  addSecurityHeaders(app, settings);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  await serveLiveSocket(app, services);
  for (const handler of FEATURES.flatMap(({ handlers }) => handlers)) mount(app, services, handler);
  if (settings.phoneUpdates) await servePhoneUpdates(app, settings.phoneUpdates);
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);

  const runner = await startJobs(services, [
    sendMail,
    ...FEATURES.flatMap(({ jobs = [] }) => jobs),
  ]);
  app.addHook('onClose', async () => {
    await runner.stop();
    await services.hints.close();
  });
  return app;
}
