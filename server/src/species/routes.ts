import { wholeList } from '@feltbog/core/api/schemas';
import { speciesApi } from '@feltbog/core/species/api';
import { speciesGroups } from '@feltbog/core/species/groups';
import { summarize } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';

export const speciesRoutes = ({ catalog }: Context) => [
  handle(speciesApi.groups, async () => wholeList(speciesGroups)),

  handle(speciesApi.search, async ({ query: { q, groupId, limit } }) =>
    wholeList((await catalog()).search({ text: q, groupId, limit }).map(summarize)),
  ),
];
