import type { Readable } from 'node:stream';
import type { User } from '@feltbog/core/accounts/user';
import type { Route, RouteResponse, ValidatedInput } from '@feltbog/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface Member extends User {
  signInId: string;
}

/** Null for a visitor. */
export type Viewer = Member | null;

export type Call<R extends Route> = ValidatedInput<R> & {
  viewer: R['access'] extends 'anyone' ? Viewer : Member;
  request: FastifyRequest;
  reply: FastifyReply;
} & (R extends { upload: string } ? { file: Buffer } : unknown);

type Answer<R extends Route> = R extends { download: string }
  ? Readable | Buffer
  : R extends { creates: true }
    ? { created: boolean; value: RouteResponse<R> }
    : R extends { response: unknown }
      ? RouteResponse<R>
      : unknown;

export interface Endpoint {
  route: Route;
  handler(call: never): Promise<unknown>;
}

/** Gives a declared route its handler. Access is checked and input validated before the handler runs. */
export const handle = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Promise<Answer<NoInfer<R>>>,
): Endpoint => ({ route, handler });
