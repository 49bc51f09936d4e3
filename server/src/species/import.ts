import type { Context } from '../context.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import type { Progress } from '../importing/progress.ts';
import { plural } from '../importing/values.ts';
import { countFinds, moveFinds, noteFindsToMove } from './following-finds.ts';
import { readSpeciesRecords, reviseSpeciesList } from './generations.ts';
import type { SpeciesList } from './list.ts';
import { type Merge, mergeSpeciesList } from './merge.ts';

const MAX_NAMED_CHANGES = 20;

const HEADLINES = {
  renamed: 'Renamed',
  merged: 'Merged into another species, with their finds',
  split: 'Split; their finds stay where they are',
  dropped: 'On an earlier list of this kind but not on this one; kept with their finds',
};

async function summarize({ reader }: Context, { added, matched, changes }: Merge, { skipped }: SpeciesList) {
  const lines = [`${plural(added, 'new species', 'new species')}, ${matched.toLocaleString('en-GB')} already known.`];
  for (const [reason, rows] of skipped) lines.push(`Left out ${plural(rows, 'row')}: ${reason}.`);
  for (const kind of Object.keys(HEADLINES) as (keyof typeof HEADLINES)[]) {
    if (changes[kind].length === 0) continue;
    const counts = await countFinds(
      reader,
      changes[kind].map(({ species }) => species.id),
    );
    const inUse = changes[kind]
      .map((change) => ({ ...change, finds: counts.get(change.species.id) ?? 0 }))
      .filter(({ finds }) => finds > 0)
      .sort((a, b) => b.finds - a.finds);
    const total = inUse.reduce((sum, { finds }) => sum + finds, 0);
    lines.push(
      `${HEADLINES[kind]}: ${plural(changes[kind].length, 'species', 'species')}, ${plural(total, 'find')} affected.`,
    );
    for (const { species, becomes, finds } of inUse.slice(0, MAX_NAMED_CHANGES))
      lines.push(
        `  ${[species.scientificName, becomes.join(', ')].filter(Boolean).join(' → ')}: ${plural(finds, 'find')}`,
      );
    if (inUse.length > MAX_NAMED_CHANGES) lines.push(`  and ${inUse.length - MAX_NAMED_CHANGES} more with finds`);
  }
  return lines.join('\n');
}

export async function previewSpeciesList(context: Context, list: SpeciesList): Promise<string> {
  return summarize(context, mergeSpeciesList(await readSpeciesRecords(context.db), list), list);
}

/** Publishes a list, all or nothing, and gives a summary. */
export async function importSpeciesList(context: Context, list: SpeciesList, progress: Progress): Promise<string> {
  progress('Matching species');
  const merge = await reviseSpeciesList(
    context,
    async (current) => {
      const merge = mergeSpeciesList(current, list);
      await noteFindsToMove(context.db, current, merge.records);
      return merge;
    },
    progress,
  );
  await hideFindsOfSensitiveSpecies(context);
  const summary = await summarize(context, merge, list);
  progress('Updating finds');
  await moveFinds(context, context.catalog);
  return summary;
}
