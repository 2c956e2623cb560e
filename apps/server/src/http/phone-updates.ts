import { sign } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { parseInput } from '@timesheet/core/api/parse-input';
import type { FastifyInstance } from 'fastify';
import Negotiator from 'negotiator';
import * as v from 'valibot';
import type { PhoneUpdates } from '../settings';

const MANIFEST_TYPES = ['application/expo+json', 'application/json'];

const PROTOCOL_HEADERS = {
  'expo-protocol-version': '1',
  'expo-sfv-version': '0',
  'cache-control': 'private, max-age=0',
};

const AskingApp = v.object({
  'expo-platform': v.picklist(['ios', 'android']),
  // It names a folder.
  'expo-runtime-version': v.pipe(v.string(), v.regex(/^\w[\w.+-]{0,99}$/)),
});

function readIfThere(path: string): Promise<Buffer | null> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** The Expo Updates protocol, version 1, over the folder that `npm run build:phones` fills. */
export async function servePhoneUpdates(
  app: FastifyInstance,
  { folder, signingKey }: PhoneUpdates,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(folder, 'assets'),
    prefix: '/updates/assets/',
    decorateReply: false,
    preCompressed: true,
    immutable: true,
    maxAge: '365d',
  });

  app.get('/updates/manifest', async (request, reply) => {
    const type = new Negotiator(request).mediaType(MANIFEST_TYPES);
    if (!type || request.headers['expo-protocol-version'] !== '1') return reply.code(406).send();
    const asking = parseInput(AskingApp, request.headers);
    const manifest = await readIfThere(
      join(folder, asking['expo-runtime-version'], `${asking['expo-platform']}.json`),
    );
    reply.headers(PROTOCOL_HEADERS);
    if (!manifest) return reply.code(204).send();

    const signature = sign('sha256', manifest, signingKey).toString('base64');
    return reply
      .header('expo-signature', `sig="${signature}", keyid="main", alg="rsa-v1_5-sha256"`)
      .type(type)
      .send(manifest);
  });
}
