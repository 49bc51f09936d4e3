import { capitalize, tidyName } from './names.ts';

export interface ParsedName {
  /** Without author, year and subgenus. */
  name: string;
  rank: string;
}

const MAX_NAME_LENGTH = 300;
const WORD = /^\p{L}[\p{L}\d-]+$/u;
const EPITHET = /^\p{Ll}[\p{Ll}\d-]+$/u;
const HYBRID = /^[x×]$/i;
const AGGREGATE = /^(agg|aggr|coll|gr|s\.l|s\.lat)\.?$/;
const UNDETERMINED = /^(sp\d*|spp|spec|indet|cf|aff|sect|subg|subgen)$/;
const AUTHOR_WORDS = new Set(
  'auct auctt bis da de degli del della den der des di do dos du emend et ex fil hort in la le nec nom non sensu ten ter van von zu zur'.split(
    ' ',
  ),
);
const MARKERS = new Map<string, { marker: string; rank: string }>([
  ...['subsp', 'ssp', 'nothosubsp'].map((word) => [word, { marker: 'subsp.', rank: 'subspecies' }] as const),
  ...['var', 'nm', 'nothovar'].map((word) => [word, { marker: 'var.', rank: 'variety' }] as const),
  ...['f', 'fo', 'forma'].map((word) => [word, { marker: 'f.', rank: 'form' }] as const),
]);

const markerOf = (word = '') => MARKERS.get(word.replace(/\.$/, ''));
const isEpithet = (word = '') =>
  EPITHET.test(word) && !AUTHOR_WORDS.has(word) && !UNDETERMINED.test(word) && !MARKERS.has(word);

/** A name in capitals throughout is read as if it had none. */
function wordsOf(text: string): string[] {
  const tidy = tidyName(text.replaceAll('×', ' × '));
  const isMiscased = tidy === tidy.toUpperCase() && /^[\p{L}\s×-]+$/u.test(tidy);
  return (isMiscased ? tidy.toLowerCase() : tidy).replace(/\bs\. (l|lat)\./, 's.l.').split(' ');
}

/** Gives nothing for a genus or a higher taxon, or for a name that is in doubt (`Carex sp.`, `Carex cf. flava`). */
export function parseScientificName(text: string): ParsedName | undefined {
  if (/^[A-Z][a-z]+ [a-z]{7,}$/.test(text) && text.length <= MAX_NAME_LENGTH) return { name: text, rank: 'species' };
  if (text.length > MAX_NAME_LENGTH) return undefined;
  const words = wordsOf(text);
  const name: string[] = [];
  let rank = 'species';
  const takeHybridSign = () => {
    if (!HYBRID.test(words[0] ?? '')) return false;
    words.shift();
    name.push('×');
    rank = 'hybrid';
    return true;
  };

  takeHybridSign();
  if (!WORD.test(words[0] ?? '')) return undefined;
  name.push(capitalize((words.shift() as string).toLowerCase()));
  if (/^\(\p{Lu}\p{Ll}+\)$/u.test(words[0] ?? '')) words.shift();
  takeHybridSign();
  if (!isEpithet(words[0])) return undefined;
  name.push(words.shift() as string);
  if (isEpithet(words[0]) && words[1] !== 'de') {
    name.push(words.shift() as string);
    if (rank === 'species') rank = 'subspecies';
  }

  while (words.length > 0) {
    if (words[0] !== 'X' && takeHybridSign()) {
      if (/^\p{Lu}[\p{Ll}.]*$/u.test(words[0] ?? '')) name.push(words.shift() as string);
      if (isEpithet(words[0])) name.push(words.shift() as string);
      continue;
    }
    const word = words.shift() as string;
    const below = markerOf(word);
    if (below && isEpithet(words[0])) {
      name.push(below.marker, words.shift() as string);
      if (rank !== 'hybrid') rank = below.rank;
    } else if (AGGREGATE.test(word)) return { name: [...name, 'agg.'].join(' '), rank: 'aggregate' };
  }
  return { name: name.join(' '), rank };
}
