import * as v from 'valibot';
import { flag } from '../database/columns.ts';
import { type ByteSource, readStart } from '../importing/text.ts';
import { OperatorError } from '../operator-error.ts';
import { describe } from './descriptions.ts';
import { tidyName } from './names.ts';
import { readRedList } from './statuses.ts';
import { MAX_USAGES, type Usage } from './usages.ts';

const MAX_JSON_MB = 200;

const Text = v.pipe(v.string(), v.transform(tidyName), v.maxLength(300));
const Name = v.pipe(Text, v.nonEmpty());
const Id = v.pipe(v.union([Name, v.number()]), v.transform(String));
const Status = v.nullish(v.pipe(v.boolean(), v.transform(flag)));

const Entry = v.object({
  id: Id,
  name: v.object({ scientificName: Name, rank: v.nullish(Text, '') }),
  classification: v.nullish(v.array(v.object({ name: Name, rank: v.nullish(Text, '') })), []),
  status: v.nullish(Text, ''),
  acceptedId: v.nullish(Id),
  danishName: v.nullish(Text, ''),
  synonyms: v.nullish(v.array(Name), []),
  description: v.nullish(
    v.pipe(
      v.string(),
      v.transform((text) => text.replaceAll('\0', '')),
    ),
    '',
  ),
  redList: v.nullish(Text, ''),
  isProtected: Status,
  isInvasive: Status,
});

const isEntry = (json: unknown) => v.is(v.object({ id: v.unknown(), name: v.object({}) }), json);

/** One object on each line reads as an array of them. */
const linesAsArray = (text: string) =>
  /^\s*\{.*\}\s*\n\s*\{/.test(text) ? `[${text.trim().replace(/\}\s*\n\s*\{/g, '},{')}]` : text;

const ListFile = v.pipe(
  v.string(),
  v.transform(linesAsArray),
  v.parseJson(),
  v.transform((json) => (Array.isArray(json) || isEntry(json) ? { species: [json].flat() } : json)),
  v.object({
    source: v.optional(Name, 'json'),
    species: v.pipe(v.array(Entry), v.nonEmpty('The list is empty'), v.maxLength(MAX_USAGES)),
  }),
);

export const isJson = async (file: ByteSource) => /^\s*(\{|\[\s*[{\]])/.test(await readStart(file, 1000));

export async function readJsonList(file: ByteSource) {
  const text = await readStart(file, MAX_JSON_MB * 1024 ** 2);
  if (text.length >= MAX_JSON_MB * 1024 ** 2) throw new OperatorError(`A JSON list may be at most ${MAX_JSON_MB} MB.`);
  const list = v.safeParse(ListFile, text, { abortEarly: true });
  if (!list.success) {
    const [issue] = list.issues;
    const problem = issue.received === 'undefined' ? 'it is missing' : issue.message.slice(0, 300);
    throw new OperatorError(`${file.name}, at ${v.getDotPath(issue) ?? 'the top'}: ${problem}. Nothing was changed.`);
  }
  const { source, species } = list.output;
  const usages = species.map(
    (entry): Usage => ({
      id: entry.id,
      name: entry.name.scientificName,
      rank: entry.name.rank,
      status: entry.status,
      acceptedId: entry.acceptedId ?? '',
      acceptedName: '',
      parentId: '',
      higher: Object.fromEntries(entry.classification.map(({ name, rank }) => [rank.toLowerCase(), name])),
      synonyms: entry.synonyms,
      aliases: [],
      danishNames: [entry.danishName],
      description: describe(undefined, entry.description, 'da', source === 'json' ? file.name : source),
      redList: readRedList(entry.redList),
      isProtected: entry.isProtected ?? undefined,
      isInvasive: entry.isInvasive ?? undefined,
    }),
  );
  return { source, isNational: false, usages };
}
