import { foldNames } from '@feltbog/core/species/name-folding';

const RANK_MARKERS = / (?:subsp|ssp|var|f)\.? /g;

/** One line, single spaces. */
export const tidyName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Two scientific names are the same name when their keys are equal. */
export function nameKey(name: string): string {
  if (/^[A-Z][a-z]+ [a-z]+$/.test(name)) return name.toLowerCase();
  return tidyName(name.replaceAll('×', ' x '))
    .toLowerCase()
    .replaceAll('ë', 'e')
    .replace(RANK_MARKERS, ' ')
    .replace(/^(x |(\S+ )x )/, '$2');
}

export const danishKey = (name: string) => foldNames(name).replaceAll(' ', '');

export const genusOf = (name: string) => nameKey(name).split(' ', 1)[0] as string;

/** The last epithet without gender ending and double letters, which is what stays when a species is moved to another genus. */
export const epithetStem = (name: string) =>
  nameKey(name)
    .replace(/^.* |(us|um|is|a|e|ii|i)$/g, '')
    .replace(/(.)\1/g, '$1');

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
