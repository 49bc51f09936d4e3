import { plural } from '../importing/values.ts';
import type { FindImport } from './import.ts';
import { UNKNOWN_SPECIES } from './species-names.ts';

export function summarizeImport(outcome: FindImport) {
  const { added, hidden, known, usable, rejected, newSpecies, unknownSpecies, rejectsPath } = outcome;
  const repeated = usable - added - known;
  const unusable = rejected.values().reduce((sum, rows) => sum + rows, 0);
  const lines = [
    `${plural(added, 'new find')} (${hidden.toLocaleString('en-GB')} hidden), ${known.toLocaleString('en-GB')} already known.`,
  ];
  if (newSpecies > 0) lines.push(`${plural(newSpecies, 'species', 'species')} added to the starter list.`);
  if (repeated > 0) lines.push(`${plural(repeated, 'row')} repeated another row of the file.`);
  if (unusable > 0)
    lines.push(`${plural(unusable, 'row')} could not be used, and ${unusable === 1 ? 'is' : 'are'} in ${rejectsPath}:`);
  for (const [reason, rows] of [...rejected].sort(([, a], [, b]) => b - a)) {
    const examples = reason === UNKNOWN_SPECIES ? `, such as ${[...unknownSpecies].join(', ')}` : '';
    lines.push(`  ${rows.toLocaleString('en-GB')}: ${reason}${examples}`);
  }
  if (unknownSpecies.size > 0) lines.push('Run "fetch species" or "import species", and then import this file again.');
  return lines.join('\n');
}
