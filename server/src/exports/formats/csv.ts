import { stringify } from 'csv-stringify/sync';
import { HEADINGS } from '../columns.ts';
import type { Writer } from './writer.ts';

// Danish Excel splits at semicolons, reads a decimal comma, and takes a file for UTF-8 only if it has a BOM.
const danishExcel = {
  delimiter: ';',
  record_delimiter: '\r\n',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { number: (value: number) => String(value).replace('.', ',') },
};

export const writeCsv: Writer = async function* (batches) {
  yield stringify([HEADINGS], { ...danishExcel, bom: true });
  for await (const records of batches) {
    yield stringify(
      records.map((record) => HEADINGS.map((heading) => record[heading])),
      danishExcel,
    );
  }
};
