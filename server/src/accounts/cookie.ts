import type { FastifyReply, FastifyRequest } from 'fastify';
import { SIGN_IN_LIFETIME_MS } from './sign-ins.ts';

const NAME = 'feltbog_token';
export const cookieOptions = { httpOnly: true, sameSite: 'lax', secure: 'auto', path: '/api' } as const;

export const readTokenCookie = (request: FastifyRequest) => request.cookies[NAME];

export function setTokenCookie(reply: FastifyReply, token: string) {
  reply.setCookie(NAME, token, { ...cookieOptions, maxAge: SIGN_IN_LIFETIME_MS / 1000 });
}

export function clearTokenCookie(reply: FastifyReply) {
  reply.clearCookie(NAME, cookieOptions);
}

/** Browsers say where a request comes from; other clients say nothing, and have no cookie to be misused. */
export function comesFromAnotherSite({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
}
