import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LimitReached } from '../operations/allowances.ts';
import type { Settings } from '../settings.ts';
import { limitsApply } from '../settings.ts';
import type { Viewer } from './endpoint.ts';

const PER_MINUTE = { member: 3000, address: 6000 };

/** One subscriber has a whole IPv6 /64, so that counts as one address. */
export const clientAddress = (request: FastifyRequest) => rateLimit.normalizeIP(request.ip);

/** Members are counted one by one, so a class behind one address does not share a limit. Each server counts alone. */
export async function createRequestLimit(app: FastifyInstance, settings: Settings) {
  await app.register(rateLimit, { global: false });
  const memberId = (request: FastifyRequest) => request.getDecorator<Viewer>('viewer')?.id;
  const count = app.createRateLimit({
    timeWindow: 60_000,
    max: (request) => (memberId(request) ? PER_MINUTE.member : PER_MINUTE.address),
    keyGenerator: (request) => memberId(request) ?? clientAddress(request),
  });
  const applies = limitsApply(settings);
  return async (request: FastifyRequest) => {
    if (!applies) return;
    const counted = await count(request);
    if (!counted.isAllowed && counted.isExceeded) throw new LimitReached('rate_limited', counted.ttl);
  };
}
