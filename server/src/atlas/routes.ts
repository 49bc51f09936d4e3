import { wholeList } from '@feltbog/core/api/schemas';
import { atlasApi } from '@feltbog/core/atlas/api';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { watchRankedSpecies } from '../species-pages/ranked-species.ts';
import { deleteProject, listProjects, saveProject } from './projects.ts';
import { watchSquareSpecies } from './square-species.ts';

export function atlasRoutes(context: Context) {
  const { db } = context;
  const speciesOfSquare = watchSquareSpecies(context);
  const rankedSpecies = watchRankedSpecies(context);
  return [
    handle(atlasApi.species, async ({ params, query: { list, groupId, date, cursor, limit } }) => {
      const [start] = readCursor(cursor) ?? [0];
      const lists = await speciesOfSquare(params.code, date ?? danishDate(Date.now()), groupId);
      const { items, nextCursor } = toPage(lists[list].slice(start), limit, ({ species }) => [
        start + limit,
        species.id,
      ]);
      const listed = await (await rankedSpecies()).listing(items.map(({ species }) => species));
      return {
        items: items.map((entry) => ({ ...lists.describe(entry), species: listed(entry.species) })),
        nextCursor,
        totals: { seen: lists.seen.length, missing: lists.missing.length },
      };
    }),

    handle(atlasApi.projects, async () => wholeList((await listProjects(db)).filter(({ active }) => active))),

    handle(atlasApi.allProjects, async () => wholeList(await listProjects(db))),

    handle(atlasApi.saveProject, async ({ params, body }) => {
      const project = { ...params, ...body };
      await saveProject(db, project);
      return project;
    }),

    handle(atlasApi.deleteProject, ({ params }) => deleteProject(db, params.id)),
  ];
}
