import { recognitionApi } from '@feltbog/core/recognition/api';
import { summarize } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { createEncoder } from './encoder.ts';
import { isModelInstalled } from './model-files.ts';
import { watchReferences } from './references.ts';
import { coveredSpecies, suggest } from './suggestions.ts';

export function recognitionRoutes({ db, settings, catalog }: Context) {
  const encoder = createEncoder(settings);
  const references = watchReferences(db);
  return [
    handle(recognitionApi.describe, async ({ viewer }) => {
      if (viewer) encoder.prepare();
      return { available: isModelInstalled(settings), species: coveredSpecies(await catalog()).map(summarize) };
    }),

    handle(recognitionApi.recognize, async ({ viewer, file, body: { allowedNames, focusX: x, focusY: y } }) => {
      const focus = x === undefined || y === undefined ? undefined : { x, y };
      const look = await encoder.look(file, { focus, memberId: viewer.id });
      return suggest(await catalog(), look, await references(), allowedNames);
    }),
  ];
}
