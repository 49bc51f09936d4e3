import { type Cell, type FindRecord, HEADINGS } from '../columns.ts';
import { BOLD_STYLE, SPREADSHEET_NAMESPACE } from './xlsx-package.ts';
import { escapeXml, XML_DECLARATION } from './xml.ts';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const COLUMN_NAMES = HEADINGS.map((_, index) => LETTERS.charAt(Math.floor(index / 26) - 1) + LETTERS[index % 26]);
const MIN_COLUMN_WIDTH = 12;
const MAX_CELL_LENGTH = 32_767;

/** Excel writes what XML cannot hold as _xHHHH_, so text that looks like that must be escaped too. */
const NEEDS_CODE = /(?![\t\n])[\p{Cc}\uFFFE\uFFFF]|_(?=x[\da-fA-F]{4}_)/gu;
const toCode = (character: string) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/** Text is stored as a string, which is never taken for a formula. */
function cellXml(value: Cell, reference: string, style = '') {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  const text = escapeXml(value.slice(0, MAX_CELL_LENGTH).replace(NEEDS_CODE, toCode));
  const space = value.trim() === value ? '' : ' xml:space="preserve"';
  return `<c r="${reference}" t="inlineStr"${style}><is><t${space}>${text}</t></is></c>`;
}

export function rowXml(record: FindRecord, rowNumber: number) {
  let cells = '';
  HEADINGS.forEach((heading, index) => {
    cells += cellXml(record[heading], `${COLUMN_NAMES[index]}${rowNumber}`);
  });
  return `<row r="${rowNumber}">${cells}</row>`;
}

const widths = HEADINGS.map((heading, index) => {
  const width = Math.max(MIN_COLUMN_WIDTH, heading.endsWith('Name') ? 28 : heading.length + 5);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
});
const headings = HEADINGS.map((heading, index) => cellXml(heading, `${COLUMN_NAMES[index]}1`, ` s="${BOLD_STYLE}"`));

export const SHEET_START = `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${widths.join('')}</cols>
<sheetData><row r="1">${headings.join('')}</row>`;

export const sheetEnd = (lastRow: number) =>
  `</sheetData><autoFilter ref="A1:${COLUMN_NAMES.at(-1)}${lastRow}"/></worksheet>`;
