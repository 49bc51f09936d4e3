import type * as v from 'valibot';
import type { Role } from '../accounts/user.ts';

export const API_PREFIX = '/api/v1';

/** Names the account that a queued write belongs to, so that it is never stored under another. */
export const ACCOUNT_HEADER = 'feltbog-account';

export type Access = 'anyone' | 'member' | Role;

type ObjectSchema = v.GenericSchema & { entries: v.ObjectEntries };

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under API_PREFIX, with `:name` for each entry of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: v.GenericSchema;
  query?: ObjectSchema;
  /** JSON, or the text fields of the multipart form when `upload` is set. */
  body?: ObjectSchema;
  /** The name of the multipart field that carries a file. */
  upload?: string;
  /** The JSON answer. A route with neither this nor `download` answers 204. */
  response?: v.GenericSchema;
  /** The media type of an answer that is not JSON. */
  download?: string;
  /** Answers 201, or 200 when the same thing has been sent before. */
  creates?: true;
}

export const route = <const R extends Route>(declaration: R): R => declaration;

export const namesIn = (schema: ObjectSchema | undefined) => Object.keys(schema?.entries ?? {});

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: R[P] extends v.GenericSchema ? v.InferInput<R[P]> : never;
};

/** What a handler receives, after validation. */
export type ValidatedInput<R extends Route> = {
  [P in Part & keyof R]: R[P] extends v.GenericSchema ? v.InferOutput<R[P]> : never;
};

export type RouteResponse<R extends Route> = R['response'] extends v.GenericSchema
  ? v.InferOutput<R['response']>
  : undefined;
