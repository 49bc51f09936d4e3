import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import { featureRoutes } from '../features.ts';
import { scheduleChores } from '../operations/chores.ts';
import { loggerOptions, logRequests } from './logging.ts';
import { mountEndpoints } from './mount.ts';
import { sendProblem } from './problems.ts';
import { serveReferencePage } from './reference-page.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { drainOnClose } from './shutdown.ts';
import { serveWebsite } from './website.ts';

const MAX_JSON_BYTES = 64 * 1024;
/** Time enough to send the largest photo at 50 kbit/s. */
const MAX_SENDING_MS = 15 * 60_000;

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendProblem,
    requestTimeout: MAX_SENDING_MS,
    return503OnClosing: false,
    trustProxy: context.settings.env.FELTBOG_TRUSTED_PROXIES || 'loopback',
    logController: new LogController({ disableRequestLogging: true }),
    logger: loggerOptions(context.settings),
  });
  app.setErrorHandler(sendProblem);
  logRequests(app);
  drainOnClose(app);
  scheduleChores(app, context);

  // Many clients name JSON as the type of a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );

  await addSecurityHeaders(app, context.settings);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(cookie);
  await app.register(multipart);
  await mountEndpoints(
    app,
    context,
    featureRoutes.flatMap((routes) => routes(context)),
  );
  await serveReferencePage(app);
  await serveWebsite(app, context.settings.websiteDir);
  return app;
}
