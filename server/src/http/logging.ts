// Addresses of requests, headers, bodies and the details of database errors can all hold a token or a position.
// So a log line is made of chosen fields, and a request is named by its route's pattern.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';

const withoutCoordinates = (text = '') => text.replace(/\d+\.\d{3,}/g, '[number]');

function describeError({ name, message, stack, code, cause }: Error & { code?: unknown }) {
  return {
    type: name,
    code,
    message: withoutCoordinates(cause instanceof Error ? `${message} (${cause.message})` : message),
    stack: withoutCoordinates(stack),
  };
}

export const describeRequest = ({ method, routeOptions }: Pick<FastifyRequest, 'method' | 'routeOptions'>) => ({
  method,
  route: routeOptions?.url,
});

export const loggerOptions = ({ env }: Settings) => ({
  level: env.FELTBOG_LOG_LEVEL || 'warn',
  formatters: { level: (level: string) => ({ level }) },
  timestamp: () => `,"time":"${new Date().toISOString()}"`,
  serializers: { err: describeError, req: describeRequest },
});

export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.info({ ...describeRequest(request), status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}
