import type { GroupId } from '../species/groups.ts';
import type { NamedSpecies } from '../species/species.ts';

/**
 * A column for each property, with the species in alphabetical order: neighbours then share their genus, group and
 * much of their id, which is what makes the list compress well.
 */
export interface NameList {
  version: string;
  /** Each id less the one before it. */
  idSteps: number[];
  /** Each species' place in the order of search results. */
  ranks: number[];
  groupIds: GroupId[];
  /** The Danish name, or an empty text. */
  danishNames: string[];
  /** The scientific name and then the synonyms, with tabs between. */
  otherNames: string[];
}

export function encodeNameList(version: string, ranked: NamedSpecies[]): NameList {
  const rows = ranked
    .map((species, rank) => ({ ...species, rank }))
    .sort((a, b) => (a.scientificName < b.scientificName ? -1 : 1));
  return {
    version,
    idSteps: rows.map(({ id }, index) => Number(id) - Number(rows[index - 1]?.id ?? 0)),
    ranks: rows.map(({ rank }) => rank),
    groupIds: rows.map(({ groupId }) => groupId),
    danishNames: rows.map(({ danishName }) => danishName ?? ''),
    otherNames: rows.map(({ scientificName, synonyms }) => [scientificName, ...synonyms].join('\t')),
  };
}

/** The species in the order of search results. */
export function decodeNameList({ idSteps, ranks, groupIds, danishNames, otherNames }: NameList): NamedSpecies[] {
  const ranked = new Array<NamedSpecies>(ranks.length);
  let id = 0;
  ranks.forEach((rank, row) => {
    id += idSteps[row] as number;
    const synonyms = (otherNames[row] as string).split('\t');
    ranked[rank] = {
      id: String(id),
      scientificName: synonyms.shift() as string,
      danishName: danishNames[row] || null,
      groupId: groupIds[row] as GroupId,
      synonyms,
    };
  });
  return ranked;
}
