import { recognitionApi } from '@feltbog/core/recognition/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { watchRankedSpecies } from '../species-pages/ranked-species.ts';
import { createEncoder } from './encoder.ts';
import { isModelInstalled } from './model-files.ts';
import { watchReferences } from './references.ts';
import { coveredSpecies, suggest } from './suggestions.ts';

export function recognitionRoutes(context: Context) {
  const { db, settings, catalog } = context;
  const rankedSpecies = watchRankedSpecies(context);
  const encoder = createEncoder(settings);
  const references = watchReferences(db);
  return [
    handle(recognitionApi.describe, async ({ viewer }) => {
      if (viewer) encoder.prepare();
      const { catalog: current, listing } = await rankedSpecies();
      const species = coveredSpecies(current);
      return { available: isModelInstalled(settings), species: species.map(await listing(species)) };
    }),

    handle(recognitionApi.recognize, async ({ viewer, file, body: { allowedNames, focusX: x, focusY: y } }) => {
      const focus = x === undefined || y === undefined ? undefined : { x, y };
      const look = await encoder.look(file, { focus, memberId: viewer.id });
      return suggest(await catalog(), look, await references(), allowedNames);
    }),
  ];
}
