import { Problem } from '@feltbog/core/api/problem';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { storageFault } from '../database/storage-faults.ts';
import { LimitReached } from '../operations/allowances.ts';
import { describeRequest } from './logging.ts';

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 404) return new Problem('not_found');
  if (statusCode === 413) return new Problem('body_too_large');
  if (statusCode === 415) return new Problem('unsupported_media_type');
  return new Problem(statusCode < 500 ? 'malformed_request' : (storageFault(error) ?? 'internal_error'));
}

/** Answers any failure as an RFC 9457 problem. */
export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const problem = asProblem(error);
  if (problem.status >= 500)
    request.log.error({ ...describeRequest(request), code: problem.code, err: error }, 'request failed');
  if (problem instanceof LimitReached) reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(problem.status)
    .removeHeader('content-disposition')
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(problem.toBody());
}
