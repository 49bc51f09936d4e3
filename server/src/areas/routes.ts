import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { areasApi } from '@feltbog/core/areas/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { askAreas } from './area-index.ts';
import { areasAt } from './areas-at.ts';
import { findArea, municipalityAt } from './lookup.ts';
import { outlineOf, toBbox } from './outline.ts';

export const areasRoutes = (context: Context) => [
  handle(areasApi.at, ({ query }) => askAreas(context, (index) => areasAt(index, query))),

  handle(areasApi.municipalityAt, async ({ query }) => ({
    municipality: await askAreas(context, (index) => municipalityAt(index, query)),
  })),

  handle(areasApi.search, async ({ query }) => wholeList(await askAreas(context, ({ search }) => search(query)))),

  handle(areasApi.outline, async ({ params }) => {
    const area = await findArea(context, params.id);
    if (!area) throw new Problem('not_found');
    const { id, kind, name, bounds, shape } = area;
    return { id, kind, name, bbox: toBbox(bounds), polygon: outlineOf(shape) };
  }),
];
