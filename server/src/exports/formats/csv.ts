// Danish Excel splits at semicolons, reads a decimal comma, and takes a file for UTF-8 only if it has a BOM.
// The fields are written here because csv-stringify alone needs longer than the rest of an export together.
import { type Cell, HEADINGS } from '../columns.ts';
import type { Writer } from './writer.ts';

const NEEDS_QUOTES = /[;"\r\n]/;
const MIGHT_BE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

function toField(value: Cell): string {
  if (value === null) return '';
  if (typeof value === 'number') return Number.isInteger(value) ? `${value}` : `${value}`.replace('.', ',');
  const text = MIGHT_BE_FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export const writeCsv: Writer = async function* (batches) {
  yield `\uFEFF${HEADINGS.join(';')}\r\n`;
  for await (const records of batches) {
    yield records.map((record) => `${HEADINGS.map((heading) => toField(record[heading])).join(';')}\r\n`).join('');
  }
};
