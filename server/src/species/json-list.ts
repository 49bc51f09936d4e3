import { readFile, stat } from 'node:fs/promises';
import * as v from 'valibot';
import { OperatorError } from '../operator-error.ts';
import type { SpeciesList } from './merge.ts';
import { tidyName } from './names.ts';

const MAX_FILE_MB = 200;

const Name = v.pipe(v.string(), v.transform(tidyName), v.nonEmpty(), v.maxLength(300));
const Rank = v.pipe(Name, v.toLowerCase());

const Entry = v.object({
  id: v.pipe(v.union([Name, v.number()]), v.transform(String)),
  name: v.object({ scientificName: Name, rank: v.optional(Rank, 'species') }),
  classification: v.optional(v.array(v.object({ name: Name, rank: Rank })), []),
  danishName: v.nullish(Name),
  synonyms: v.optional(v.array(Name), []),
});

const ListFile = v.pipe(
  v.string(),
  v.parseJson(),
  v.transform((json) => (Array.isArray(json) ? { species: json } : json)),
  v.object({ source: v.optional(Name, 'json'), species: v.pipe(v.array(Entry), v.nonEmpty('The list is empty')) }),
);

export async function readJsonList(path: string): Promise<SpeciesList> {
  if ((await stat(path)).size > MAX_FILE_MB * 1024 ** 2)
    throw new OperatorError(`A species list may be at most ${MAX_FILE_MB} MB.`);
  const file = v.safeParse(ListFile, new TextDecoder().decode(await readFile(path)), { abortEarly: true });
  if (!file.success)
    throw new OperatorError(
      `${path}, at ${v.getDotPath(file.issues[0]) ?? 'the top'}: ${file.issues[0].message}. Nothing was changed.`,
    );
  return {
    source: file.output.source,
    species: file.output.species.map(({ id, name, ...rest }) => ({ sourceId: id, ...name, ...rest })),
  };
}
