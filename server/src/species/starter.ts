import { readFile } from 'node:fs/promises';
import type { Localized } from '@feltbog/core/language';
import { STARTER_VERSION, starterSpecies } from '@feltbog/core/species/starter';
import type { Database } from '../database/database.ts';
import { readValue, writeValue } from '../installation/values.ts';
import { reviseSpeciesList } from './generations.ts';
import { nameKey } from './names.ts';
import { blankRecord, type SpeciesRecord } from './record.ts';

/** Adds the starter species that the list lacks. One that an import has brought already gets a redirect. */
function withStarterSpecies(current: SpeciesRecord[], descriptions: Record<string, Localized>): SpeciesRecord[] {
  const ids = new Set(current.map(({ id }) => String(id)));
  const idByName = new Map(
    current.map(({ id, scientificName, mergedInto }) => [nameKey(scientificName), mergedInto ?? id]),
  );
  const missing = starterSpecies().filter(({ id }) => !ids.has(id));
  return current.concat(
    missing.map(({ id, ...species }) => {
      const text = descriptions[species.scientificName];
      return {
        ...blankRecord(Number(id), species.scientificName),
        ...species,
        mergedInto: idByName.get(nameKey(species.scientificName)) ?? null,
        description: text ? { ...text, source: 'Feltbog', modelWritten: true } : null,
      };
    }),
  );
}

export async function installStarterList(database: Database) {
  const { db } = database;
  if ((await readValue(db, 'starterVersion')) === STARTER_VERSION) return;
  const descriptions = JSON.parse(await readFile(new URL('./starter-descriptions.json', import.meta.url), 'utf8'));
  await reviseSpeciesList(database, (current) => ({ records: withStarterSpecies(current, descriptions) }));
  await writeValue(db, 'starterVersion', STARTER_VERSION);
}
