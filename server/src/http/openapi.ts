import { allRoutes } from '@feltbog/core/api/declaration';
import { errorCatalogue } from '@feltbog/core/api/errors';
import { ProblemBody } from '@feltbog/core/api/problem';
import { API_PREFIX, type Route } from '@feltbog/core/api/route';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import manifest from '../../../package.json' with { type: 'json' };

function jsonSchema(schema: v.GenericSchema) {
  const { $schema: _, ...converted } = toJsonSchema(schema, { errorMode: 'ignore', typeMode: 'input' });
  return converted;
}

function parameters(schema: v.GenericSchema | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

const content = (mediaType: string, schema: object) => ({ content: { [mediaType]: { schema } } });
const binary = { type: 'string', format: 'binary' };

function requestBody({ body, upload }: Route) {
  if (!upload) return body && { required: true, ...content('application/json', jsonSchema(body)) };
  const { properties = {}, required = [] } = body ? jsonSchema(body) : {};
  const form = { type: 'object', properties: { ...properties, [upload]: binary }, required: [...required, upload] };
  return { required: true, ...content('multipart/form-data', form) };
}

function successes({ response, download, creates }: Route) {
  if (download) return { 200: { description: 'The file', ...content(download, binary) } };
  if (!response) return { 204: { description: 'Done' } };
  const json = content('application/json', jsonSchema(response));
  return creates
    ? { 200: { description: 'Sent before', ...json }, 201: { description: 'Created', ...json } }
    : { 200: { description: 'OK', ...json } };
}

const errorRows = Object.entries(errorCatalogue).map(([code, { status, en }]) => `| \`${code}\` | ${status} | ${en} |`);

const description = `Send the token from sign-up or sign-in as \`Authorization: Bearer TOKEN\`.
A list is \`{items, nextCursor}\`; continue it with \`?cursor=\`.
An error is an RFC 9457 problem with a stable \`code\`, and \`field\` where it concerns one. A query parameter that a call does not have is refused.

<details><summary>Error codes</summary>

| Code | Status | Meaning |
| --- | --- | --- |
${errorRows.join('\n')}

</details>`;

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const { feature, name, route } of allRoutes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: {
        operationId: `${feature}.${name}`,
        tags: [feature],
        summary: route.summary,
        description: `Who may call it: ${route.access}.`,
        security: route.access === 'anyone' ? [{}, { token: [] }] : [{ token: [] }],
        parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
        requestBody: requestBody(route),
        responses: { ...successes(route), default: { $ref: '#/components/responses/Problem' } },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Feltbog API', version: manifest.version, description },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Problem: { description: 'A refusal', ...content('application/problem+json', jsonSchema(ProblemBody)) },
      },
    },
  };
}
