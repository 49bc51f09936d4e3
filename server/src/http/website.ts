import staticFiles from '@fastify/static';
import { Problem } from '@feltbog/core/api/problem';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the built app. Its own router draws every page, so any page address gets `index.html`. */
export async function serveWebsite(app: FastifyInstance, root: string) {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isPage) throw new Problem('not_found');
    return reply.sendFile('index.html');
  });
}
