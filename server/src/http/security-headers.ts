import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

const SELF = "'self'";

function mapOrigins({ mapStyleUrl, env }: Settings): string[] {
  if (!mapStyleUrl) return [];
  const styleOrigin = URL.parse(mapStyleUrl)?.origin ?? [];
  return [styleOrigin, env.FELTBOG_MAP_ORIGINS?.match(/[^\s,]+/g) ?? []].flat();
}

/** Nothing here asks for HTTPS where it is not in use, so the website also works on a plain local address. */
export async function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  const pictures = [SELF, 'blob:', 'data:', ...mapOrigins(settings)];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [SELF],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        fontSrc: [SELF],
        // React Native for Web, the font loader and the toasts write their style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: pictures,
        connectSrc: pictures,
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // Page addresses can hold a position.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('permissions-policy', 'geolocation=(self), camera=(self), microphone=()');
    if (request.protocol === 'https')
      reply.headers({ 'strict-transport-security': 'max-age=31536000', 'cross-origin-opener-policy': 'same-origin' });
    done();
  });
}
