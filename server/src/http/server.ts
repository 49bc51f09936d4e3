import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import { featureRoutes } from '../features.ts';
import { mountEndpoints } from './mount.ts';
import { sendProblem } from './problems.ts';
import { serveReferencePage } from './reference-page.ts';
import { serveWebsite } from './website.ts';

const MAX_JSON_BYTES = 64 * 1024;

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendProblem,
    // Request lines are left out because query strings hold positions.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: context.settings.env.FELTBOG_LOG_LEVEL || 'warn' },
  });
  app.setErrorHandler(sendProblem);

  // Many clients name JSON as the type of a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );

  await app.register(cookie);
  await app.register(multipart);
  mountEndpoints(
    app,
    context,
    featureRoutes.flatMap((routes) => routes(context)),
  );
  await serveReferencePage(app);
  await serveWebsite(app, context.settings.websiteDir);
  return app;
}
