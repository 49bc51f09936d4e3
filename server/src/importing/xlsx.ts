import { posix } from 'node:path';
import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import { OperatorError } from '../operator-error.ts';
import { MAX_ROWS_ABOVE_HEADER, type Part, type Row, tableBelow } from './table.ts';
import type { ByteSource } from './text.ts';
import { readXml, streamXml } from './xml.ts';

export const WORKBOOK = 'xl/workbook.xml';

/** A workbook's texts are stored apart from its rows, so they must be held in memory. */
const MAX_SHARED_TEXT_MB = 150;
const MAX_COLUMNS = 16_384;
const BUILT_IN_DATE_FORMATS = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47].map(String);

interface Workbook {
  texts: string[];
  /** By style number. */
  isDateStyle: boolean[];
  dayZero: number;
}

const unescapeText = (text: string) =>
  text.replace(/_x([0-9A-F]{4})_/g, (_, code) => String.fromCharCode(Number.parseInt(code, 16)));

async function readSharedTexts(source: ByteSource | undefined): Promise<string[]> {
  const texts: string[] = [];
  let item = '';
  let bytes = 0;
  if (!source) return texts;
  await readXml(source, {
    close(name, text) {
      if (name === 't') item += text;
      if (name !== 'si') return;
      texts.push(unescapeText(item));
      bytes += item.length + 32;
      item = '';
      if (bytes > MAX_SHARED_TEXT_MB * 1024 ** 2)
        throw new OperatorError(`The workbook has more than ${MAX_SHARED_TEXT_MB} MB of text. Save it as CSV.`);
    },
  });
  return texts;
}

async function readDateStyles(source: ByteSource | undefined): Promise<boolean[]> {
  const dateFormats = new Set<string | undefined>(BUILT_IN_DATE_FORMATS);
  const isDateStyle: boolean[] = [];
  let inCellStyles = false;
  if (!source) return isDateStyle;
  await readXml(source, {
    open(name, { numFmtId, formatCode = '' }) {
      const withoutLiterals = formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
      if (name === 'numFmt' && /[dyh]/i.test(withoutLiterals) && !/standard/i.test(withoutLiterals))
        dateFormats.add(numFmtId);
      if (name === 'cellXfs') inCellStyles = true;
      if (name === 'xf' && inCellStyles) isDateStyle.push(dateFormats.has(numFmtId));
    },
    close(name) {
      if (name === 'cellXfs') inCellStyles = false;
    },
  });
  return isDateStyle;
}

/** A date cell counts days. Below one day it is a time alone. */
function dateText(days: number, dayZero: number): string {
  const iso = new Date(dayZero + Math.round((days * DAY_MS) / 1000) * 1000).toJSON() ?? '';
  if (days >= 0 && days < 1) return iso.slice(11, 19);
  return iso.slice(0, Number.isInteger(days) ? 10 : 19);
}

function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return Math.min(column, MAX_COLUMNS) - 1;
}

async function* readSheet(source: ByteSource, { texts, isDateStyle, dayZero }: Workbook): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  let row: Row = { number: 0, cells: [] };
  let type: string | undefined;
  let style: string | undefined;
  let value = '';

  function cellText(): string {
    if (value === '') return '';
    if (type === 's') return texts[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'true' : 'false';
    if (type && type !== 'n') return unescapeText(value);
    return isDateStyle[Number(style ?? 0)] ? dateText(Number(value), dayZero) : value;
  }

  const chunks = streamXml(source, {
    open(name, { r: reference, t, s }) {
      if (name === 'row') row = { number: Number(reference ?? row.number + 1), cells: [] };
      if (name !== 'c') return;
      type = t;
      style = s;
      value = '';
      const column = reference ? columnOf(reference) : 0;
      while (row.cells.length < column) row.cells.push('');
    },
    close(name, text) {
      if (name === 'v' || name === 't') value += text;
      else if (name === 'c' && row.cells.length < MAX_COLUMNS) row.cells.push(cellText());
      else if (name === 'row') rows.push(row);
    },
  });
  for await (const _ of chunks) yield rows.splice(0);
}

const sheetPart = (name: string, read: () => AsyncIterable<Row[]>): Part => ({
  name,
  async findTable(isHeader) {
    for await (const rows of read()) {
      for (const row of rows) {
        if (row.number > MAX_ROWS_ABOVE_HEADER + 1) return undefined;
        if (isHeader(row.cells)) return tableBelow(row, name, read);
      }
    }
    return undefined;
  },
});

/** The sheets of an unzipped workbook. Dates come as ISO 8601, and formulas as their stored result. */
export async function readWorkbook(files: ByteSource[]): Promise<Part[]> {
  const file = (name: string) => files.find((file) => file.name.toLowerCase() === name.toLowerCase());
  const requireFile = (name: string) => {
    const found = file(name);
    if (!found) throw new OperatorError(`The workbook is damaged: it lacks ${name}.`);
    return found;
  };

  const paths = new Map<string | undefined, string>();
  await readXml(requireFile('xl/_rels/workbook.xml.rels'), {
    open: (_, { Id, Target = '' }) => paths.set(Id, posix.resolve('/xl', Target).slice(1)),
  });
  const workbook: Workbook = {
    texts: await readSharedTexts(file('xl/sharedStrings.xml')),
    isDateStyle: await readDateStyles(file('xl/styles.xml')),
    dayZero: Date.UTC(1899, 11, 30),
  };
  const sheets: Part[] = [];
  await readXml(requireFile(WORKBOOK), {
    open(name, attributes) {
      if (/^(1|true)$/.test(attributes.date1904 ?? '')) workbook.dayZero = Date.UTC(1904, 0, 1);
      if (name !== 'sheet') return;
      const link = Object.entries(attributes).find(([attribute]) => attribute.endsWith(':id'))?.[1];
      const sheet = requireFile(paths.get(link) ?? `the sheet ${attributes.name}`);
      sheets.push(sheetPart(`sheet "${attributes.name}"`, () => readSheet(sheet, workbook)));
    },
  });
  return sheets;
}
