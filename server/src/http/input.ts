import { Problem, validate } from '@feltbog/core/api/problem';
import { namesIn, type Route } from '@feltbog/core/api/route';
import type { FastifyRequest } from 'fastify';
import { readUpload } from './upload.ts';

/** What social media and newsletters add to a link that is shared through them. */
const TRACKING = /^(utm_\w+|\w+clid|mc_[ce]id)$/;

const loosely = (name: string) => name.toLowerCase().replace(/[_-]/g, '');

const unknownNames = (given: unknown, known: string[]) =>
  Object.keys(given ?? {}).filter((name) => !known.includes(name));

/**
 * Ignoring a misspelt filter would give too much, and ignoring `hide_place` would publish a place. A body may hold
 * other fields, so that an object that was read can be sent back.
 */
function refuseMisspelt(route: Route, query: unknown, body: unknown) {
  const fields = namesIn(route.body);
  const looseFields = fields.map(loosely);
  const misspelt =
    unknownNames(query, namesIn(route.query)).find((name) => !TRACKING.test(name)) ??
    unknownNames(body, fields).find((name) => looseFields.includes(loosely(name)));
  if (misspelt !== undefined) throw new Problem('unknown_parameter', misspelt);
}

export async function readInput(route: Route, request: FastifyRequest) {
  const upload = route.upload ? await readUpload(request, route.upload) : undefined;
  const body = upload?.fields ?? request.body;
  refuseMisspelt(route, request.query, body);
  return {
    params: route.params && validate(route.params, request.params),
    query: route.query && validate(route.query, request.query),
    body: route.body && validate(route.body, body),
    file: upload?.file,
  };
}
