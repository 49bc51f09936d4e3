import { groupOf } from './groups.ts';
import type { NamedSpecies, Taxon } from './species.ts';
import list from './starter-list.json' with { type: 'json' };

type Entry = [id: number, scientificName: string, danishName: string, synonyms?: string[]];

const LINEAGE_RANKS = ['kingdom', 'phylum', 'class', 'order', 'family'];

/** Ids below this are the starter list's, and the same on every installation. */
export const FIRST_IMPORTED_SPECIES_ID = 100_000;

export const STARTER_VERSION = list.version;

export function starterSpecies(): (NamedSpecies & { classification: Taxon[] })[] {
  return list.families.flatMap(({ lineage, species }) => {
    const classification = LINEAGE_RANKS.flatMap((rank, index) =>
      lineage[index] ? [{ name: lineage[index], rank }] : [],
    );
    const groupId = groupOf(classification);
    return (species as Entry[]).map(([id, scientificName, danishName, synonyms = []]) => ({
      id: String(id),
      scientificName,
      danishName,
      synonyms,
      groupId,
      classification,
    }));
  });
}
