import * as v from 'valibot';
import { type ErrorCode, isErrorCode } from './errors.ts';
import { Problem, ProblemBody } from './problem.ts';
import type { Route, RouteInput, RouteResponse } from './route.ts';
import { routeUrl } from './url.ts';

export const CALL_TIMEOUT_MS = 10_000;

/** No answer came, so the server may or may not have carried the call out. */
export class Unreachable extends Error {}

export interface HttpRequest {
  method: string;
  /** Path and query; the transport knows the server's address and the credentials. */
  url: string;
  json?: string;
  upload?: { field: string; file: Blob; fields: Record<string, string> };
  /** How long the exchange may make no progress. */
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Rejects when no answer comes. */
export type Transport = (request: HttpRequest) => Promise<{ status: number; text: string }>;

export type CallInput<R extends Route> = RouteInput<R> &
  (R extends { upload: string } ? { file: Blob } : unknown) & { timeoutMs?: number; signal?: AbortSignal };

export type ApiClient = <R extends Route>(route: R, input: CallInput<R>) => Promise<RouteResponse<R>>;

const ProblemJson = v.pipe(v.string(), v.parseJson(), ProblemBody);

/** Proxies answer with pages of their own, and a newer server with codes that this client lacks. */
function codeForStatus(status: number): ErrorCode {
  if (status === 413) return 'body_too_large';
  if (status === 429) return 'rate_limited';
  if (status >= 502) return 'unavailable';
  return status >= 500 ? 'internal_error' : 'malformed_request';
}

function readProblem(status: number, text: string): Problem {
  const body = v.safeParse(ProblemJson, text);
  if (!body.success || !isErrorCode(body.output.code)) return new Problem(codeForStatus(status));
  const further = (body.output.errors ?? [])
    .slice(1)
    .flatMap(({ code, field }) => (isErrorCode(code) ? [{ code, field }] : []));
  return new Problem(body.output.code, body.output.field, further);
}

export function createApiClient(transport: Transport): ApiClient {
  return async (route, input) => {
    const {
      body,
      file,
      signal,
      timeoutMs = CALL_TIMEOUT_MS,
    } = input as CallInput<Route> & { body?: Record<string, string>; file?: Blob };
    const content =
      route.upload && file
        ? { upload: { field: route.upload, file, fields: body ?? {} } }
        : { json: JSON.stringify(body) };
    const { status, text } = await transport({
      method: route.method,
      url: routeUrl(route, input),
      timeoutMs,
      signal,
      ...content,
    }).catch((cause) => {
      throw new Unreachable('The server did not answer', { cause });
    });
    if (status >= 400) throw readProblem(status, text);
    // A captive portal answers 200 with a page of its own, which must not pass for a receipt.
    const answer = route.response
      ? v.safeParse(v.pipe(v.string(), v.parseJson()), text)
      : { success: status === 204, output: undefined };
    if (!answer.success) throw new Unreachable('The answer did not come from the server');
    return answer.output as RouteResponse<typeof route>;
  };
}
