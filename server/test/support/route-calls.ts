// Makes calls to any declared route from its schemas, so that a test of all routes covers new ones too.
import { toJsonSchema } from '@valibot/to-json-schema';
import { startSignIn } from '../../src/accounts/sign-ins.ts';
import { apiClient, plainPhoto } from './client.ts';

const PARTS = ['params', 'query', 'body'];
const photo = new Blob([await plainPhoto()]);

/** What `:id` stands for: `observations` in `/observations/:id/history`. */
export const resourceOf = ({ path }) => path.match(/([\w-]+)\/:id\b/)?.[1];

function readFields(route) {
  return PARTS.filter((part) => route[part]).flatMap((part) => {
    const { properties = {}, required = [] } = toJsonSchema(route[part], { errorMode: 'ignore', typeMode: 'input' });
    return Object.entries(properties).map(([name, schema]) => ({
      part,
      name,
      schema,
      required: required.includes(name),
    }));
  });
}

const knownFields = new Map();

function fieldsOf(route) {
  if (!knownFields.has(route)) knownFields.set(route, readFields(route));
  return knownFields.get(route);
}

function anyValue({ enum: choices, type, format, minimum = 1 }) {
  if (format === 'uuid') return '00000000-0000-4000-8000-000000000000';
  return choices?.[0] ?? { boolean: true, string: 'text', array: [], object: {} }[type] ?? minimum;
}

/**
 * The inputs to try on a route: first only what it requires, then every sample at once, then each sample and each
 * choice alone. `samples` holds values by parameter name, and `samples.ids` holds those of `:id` by resource.
 */
export function inputsFor(route, samples) {
  const fields = fieldsOf(route);
  const sampleOf = ({ part, name, schema }) => {
    const sample = part === 'params' && name === 'id' ? samples.ids[resourceOf(route)] : samples[name];
    return !schema.enum || schema.enum.includes(sample) ? sample : undefined;
  };
  const required = fields
    .filter(({ required }) => required)
    .map((field) => [field, sampleOf(field) ?? anyValue(field.schema)]);
  const sampled = fields.map((field) => [field, sampleOf(field)]).filter(([, value]) => value !== undefined);
  const choices = fields.flatMap((field) => (field.schema.enum ?? []).map((value) => [field, value]));

  return [[], sampled, ...[...sampled, ...choices].map((given) => [given])].map((given) => {
    const input = { params: {}, query: {}, body: {} };
    for (const [{ part, name }, value] of [...required, ...given]) input[part][name] = value;
    return input;
  });
}

export const pathOf = (route, { params, query }) =>
  `${route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}?${new URLSearchParams(query)}`;

export function callRoute(client, route, input) {
  if (!route.upload) return client.send(route.method, pathOf(route, input), route.body && input.body);
  const form = new FormData();
  for (const [name, value] of Object.entries(input.body)) form.append(name, value);
  form.append(route.upload, photo, 'photo.jpg');
  return client.send(route.method, pathOf(route, input), form);
}

/** A client with a sign-in of its own, which a route is free to end. Without a member, a visitor. */
export async function signInAgain({ address, context }, member) {
  return apiClient(address, member && (await startSignIn(context, member.user)));
}
