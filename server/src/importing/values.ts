/** Undefined when the cell says neither yes nor no. */
export function readYesNo(text: string): boolean | undefined {
  if (/^(ja|j|yes|y|true|t|sand|sandt|x|1([.,]0)?)$/i.test(text)) return true;
  return /^(nej|n|no|none|ingen|false|f|falsk|0([.,]0)?)$/i.test(text) ? false : undefined;
}

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`;

/** Data frames write a whole number as 12.0 when its column has gaps. */
export const withoutDecimalZero = (text: string) => (/^\d+[.,]0$/.test(text) ? text.slice(0, -2) : text);
