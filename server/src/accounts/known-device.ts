// Wrong passwords are counted by network address, so that a stranger cannot lock an account. A browser that has signed
// in before is counted by itself instead, so that someone behind the same address cannot either.
import { randomUUID } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Identity } from '../installation/identity.ts';
import { cookieOptions } from './cookie.ts';

const NAME = 'feltbog_device';
const LIFETIME_SECONDS = 365 * 86_400;

export async function rememberDevice({ signingKey }: Identity, userId: string, reply: FastifyReply) {
  const token = await new SignJWT({ device: randomUUID() })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(userId)
    .sign(signingKey);
  reply.setCookie(NAME, token, { ...cookieOptions, maxAge: LIFETIME_SECONDS });
}

/** The browser's id, if this user was the last to sign in on it. */
export async function knownDevice({ signingKey }: Identity, userId: string, request: FastifyRequest) {
  const options = { algorithms: ['HS256'], audience: userId };
  const verified = await jwtVerify<{ device: string }>(request.cookies[NAME] ?? '', signingKey, options).catch(
    () => undefined,
  );
  return verified?.payload.device;
}
