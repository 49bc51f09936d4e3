import type { Flag } from '../database/columns.ts';
import { flag } from '../database/columns.ts';
import { readYesNo } from '../importing/values.ts';

const RED_LIST_NAMES = {
  EX: 'extinct',
  RE: 'regionally extinct|regionalt uddød|forsvundet',
  CR: 'critically endangered|kritisk truet',
  EN: 'endangered|truet|moderat truet',
  VU: 'vulnerable|sårbar',
  NT: 'near threatened|næsten truet',
  LC: 'least concern|livskraftig|ikke truet',
  DD: 'data deficient|utilstrækkelige data',
  NA: 'not applicable|ikke relevant',
  NE: 'not evaluated|ikke vurderet',
};
const codesByName = new Map(
  Object.entries(RED_LIST_NAMES).flatMap(([code, names]) =>
    [code.toLowerCase(), ...names.split('|')].map((name) => [name, code]),
  ),
);

/** The IUCN code. The categories of the Danish list of 1997 (Ex, E, V, R) have no equal, and give nothing. */
export function readRedList(text: string): string | undefined {
  if (text === '' || text === 'Ex') return undefined;
  const words =
    text
      .toLowerCase()
      .replaceAll('_', ' ')
      .match(/^[\p{L} ]*/u)?.[0] ?? '';
  return codesByName.get(words.trim());
}

/** Danish lists name the annex of the protection order. */
export const readProtected = (text: string): Flag | undefined =>
  text ? flag(readYesNo(text) ?? !/^(ikke|not)\b/i.test(text)) : undefined;

export function readInvasive(texts: string[]): Flag | undefined {
  const answers = texts.flatMap((text) => {
    if (text === '' || /evalu|vurderet|ukendt|unknown/i.test(text)) return [];
    return readYesNo(text) ?? !/^(ikke|not?|poten)/i.test(text);
  });
  return answers.length > 0 ? flag(answers.includes(true)) : undefined;
}
