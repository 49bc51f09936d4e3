import type { Doubt } from '@feltbog/core/plausibility/doubt';
import { SURE_CONFIDENCE } from '@feltbog/core/recognition/api';
import type { Context } from '../context.ts';
import type { ObservationRow } from '../observations/tables.ts';

/** What a stored find's suggestions say against its species. */
export async function doubtsFromSuggestions(context: Context, find: ObservationRow): Promise<Doubt[]> {
  const catalog = await context.catalog();
  const species = catalog.byId(find.speciesId);
  if (!species) return [];
  const suggestions = await context.db
    .selectFrom('suggestions')
    .select(['speciesId', 'source', 'confidence'])
    .where('observationId', '=', find.id)
    .orderBy('createdAt')
    .execute();
  const agreeing = suggestions.filter(({ speciesId }) => catalog.byId(speciesId) === species);
  const dissent = suggestions.find((suggestion) => suggestion.source === 'member' && !agreeing.includes(suggestion));
  const other = dissent && catalog.byId(dissent.speciesId);

  const doubts: Doubt[] = [];
  if (agreeing.length > 0 && agreeing.every(({ confidence }) => confidence !== null && confidence < SURE_CONFIDENCE))
    doubts.push({ kind: 'recognition' });
  if (other) doubts.push({ kind: 'disputed', suggestedName: other.danishName ?? other.scientificName });
  return doubts;
}
