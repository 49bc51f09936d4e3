import { hasRole } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { ACCOUNT_HEADER, type Access } from '@feltbog/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import type { Viewer } from '../http/endpoint.ts';
import { comesFromAnotherSite, readTokenCookie, setTokenCookie } from './cookie.ts';
import { resumeSignIn } from './sign-ins.ts';

export async function identify(context: Context, request: FastifyRequest, reply: FastifyReply): Promise<Viewer> {
  const bearer = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (bearer) return (await resumeSignIn(context, bearer))?.member ?? null;

  const token = readTokenCookie(request);
  if (!token) return null;
  if (!['GET', 'HEAD'].includes(request.method) && comesFromAnotherSite(request))
    throw new Problem('cross_site_request');
  const signIn = await resumeSignIn(context, token);
  if (signIn?.renewed) setTokenCookie(reply, token);
  return signIn?.member ?? null;
}

/** Refuses the caller unless the route is for them. */
export function requireAccess(access: Access, viewer: Viewer, request: FastifyRequest) {
  const expectedAccount = request.headers[ACCOUNT_HEADER];
  if (expectedAccount && expectedAccount !== viewer?.id) throw new Problem('sign_in_required');
  if (access === 'anyone') return;
  if (!viewer) throw new Problem('sign_in_required');
  if (access !== 'member' && !hasRole(viewer, access)) throw new Problem('forbidden');
}
