import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;

/** Requests under way may finish. Node closes only the connections that are idle at the moment of `close`. */
export function drainOnClose(app: FastifyInstance) {
  app.addHook('preClose', async () => {
    const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const closingAll = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.server.once('close', () => {
      clearInterval(closingIdle);
      clearTimeout(closingAll);
    });
  });
}
