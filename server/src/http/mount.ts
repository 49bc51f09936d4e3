import { allRoutes } from '@feltbog/core/api/declaration';
import { API_PREFIX, type Route } from '@feltbog/core/api/route';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { identify, requireAccess } from '../accounts/access.ts';
import type { Context } from '../context.ts';
import type { Endpoint, Viewer } from './endpoint.ts';
import { readInput } from './input.ts';
import { createRequestLimit } from './request-limit.ts';

function send(route: Route, reply: FastifyReply, answer: unknown) {
  if (route.download) return reply.type(String(reply.getHeader('content-type') ?? route.download)).send(answer);
  if (!route.response) return reply.code(204).send();
  if (!route.creates) return reply.send(answer);
  const { created, value } = answer as { created: boolean; value: unknown };
  return reply.code(created ? 201 : 200).send(value);
}

export async function mountEndpoints(app: FastifyInstance, context: Context, endpoints: Endpoint[]) {
  const served = new Set(endpoints.map(({ route }) => route));
  const declared = new Set(allRoutes.map(({ route }) => route));
  for (const { method, path } of served.symmetricDifference(declared)) {
    throw new Error(`${method} ${path} must be both declared and served`);
  }

  app.decorateRequest('viewer', null);
  const limitRequests = await createRequestLimit(app, context.settings);
  for (const { route, handler } of endpoints) {
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      // Before the body is read, so that a stranger's upload is refused at once.
      async onRequest(request, reply) {
        reply.header('cache-control', 'private, no-store');
        const viewer = await identify(context, request, reply);
        request.setDecorator('viewer', viewer);
        await limitRequests(request);
        requireAccess(route.access, viewer, request);
      },
      async handler(request, reply) {
        const call = {
          ...(await readInput(route, request)),
          viewer: request.getDecorator<Viewer>('viewer'),
          request,
          reply,
        };
        return send(route, reply, await handler(call as never));
      },
    });
  }
}
