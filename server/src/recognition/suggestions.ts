import { MAX_SUGGESTIONS, SURE_CONFIDENCE, type Suggestion } from '@feltbog/core/recognition/api';
import type { Catalog } from '../species/catalog.ts';
import { nameKey } from '../species/names.ts';
import type { Look } from './looking.ts';
import { confidences, type References } from './scoring.ts';
import { MODEL_SPECIES } from './vectors.ts';

/** When the model has had to search for the butterfly, only half of its sure answers are right. */
const MAX_CONFIDENCE_AFTER_SEARCH = SURE_CONFIDENCE - 0.01;

/** Two names give the same key when they lead to the same species. */
export const speciesKey = (catalog: Catalog, name: string) => catalog.byName(name)?.id ?? nameKey(name);

export const coveredSpecies = (catalog: Catalog) => [
  ...new Set(MODEL_SPECIES.flatMap(({ scientificName }) => catalog.byName(scientificName) ?? [])),
];

/** Every species is scored before the allowed ones are picked, so a short list cannot raise a confidence. */
export function suggest(
  catalog: Catalog,
  { vector, searched }: Look,
  references?: References,
  allowedNames?: string[],
): Suggestion[] {
  const names = allowedNames ?? coveredSpecies(catalog).map(({ scientificName }) => scientificName);
  const allowed = new Map(names.map((name) => [speciesKey(catalog, name), name]));
  const ranked = confidences(vector, references)
    .map((confidence, index) => ({
      confidence,
      scientificName: allowed.get(speciesKey(catalog, MODEL_SPECIES[index]?.scientificName ?? '')),
    }))
    .sort((a, b) => b.confidence - a.confidence);

  const suggestions = new Map<string, Suggestion>();
  for (const { scientificName, confidence } of ranked) {
    if (!scientificName || suggestions.has(scientificName)) continue;
    const shown = Math.min(confidence, searched ? MAX_CONFIDENCE_AFTER_SEARCH : 1);
    suggestions.set(scientificName, { scientificName, confidence: Math.floor(shown * 1000) / 1000 });
  }
  return [...suggestions.values()].slice(0, MAX_SUGGESTIONS);
}
