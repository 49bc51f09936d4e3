import * as v from 'valibot';
import { route } from '../api/route.ts';

export const Installation = v.object({
  id: v.pipe(v.string(), v.description('Devices keep their storage apart by this id.')),
  demo: v.pipe(v.boolean(), v.description('The data is made up.')),
  mapStyleUrl: v.pipe(v.nullable(v.string()), v.description('Null when the server runs offline.')),
  speciesList: v.object({ version: v.string(), count: v.number(), starterOnly: v.boolean() }),
});
export type Installation = v.InferOutput<typeof Installation>;

export const installationApi = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server and its database are ready',
    access: 'anyone',
    response: v.object({ status: v.literal('ok') }),
  }),
  describe: route({
    method: 'GET',
    path: '/installation',
    summary: 'What an app must know about this server',
    access: 'anyone',
    response: Installation,
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'anyone',
    response: v.unknown(),
  }),
};
