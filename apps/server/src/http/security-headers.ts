import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";
/** React Native for Web adds an empty style element, then fills it through the CSS object model. */
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";
/** Photos that are on the device. */
const LOCAL_BYTES = ['blob:', 'data:'];

/** Helmet's usual headers, and a policy under which only this server's own files run. */
export function addSecurityHeaders(app: FastifyInstance, { mapStyleUrl }: Settings): void {
  // A map style names the hosts of its own tiles and fonts.
  const mapSources = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  // Built once: @fastify/helmet would parse the policy again for every request.
  const setHeaders = helmet({
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        styleSrc: [SELF, EMPTY_STYLE],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        imgSrc: [SELF, ...LOCAL_BYTES],
        connectSrc: [SELF, ...LOCAL_BYTES, ...mapSources],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
