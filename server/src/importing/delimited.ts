import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { OperatorError } from '../operator-error.ts';
import { MAX_ROWS_ABOVE_HEADER, type Part, type Row, tableBelow } from './table.ts';
import { type ByteSource, readStart, readText } from './text.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_ROW_MB = 2;
const SAMPLE_LENGTH = 100_000;

export interface Dialect {
  delimiter: string;
  /** Empty when quotation marks are ordinary letters. */
  quote: string;
  encoding?: string;
}

const parserOptions = ({ delimiter, quote }: Dialect, sample: string) =>
  ({
    delimiter,
    // A carriage return before the line feed is trimmed from its cell, so the two kinds of line end can be mixed.
    newline: sample.includes('\r') && !/\r\n|^[^\r]*\n/.test(sample) ? '\r' : '\n',
    ...(quote ? { quoteChar: quote, escapeChar: quote } : { fastMode: true }),
  }) as const;

export async function* readDelimited(source: ByteSource, dialect: Dialect): AsyncGenerator<Row[]> {
  const options = parserOptions(dialect, await readStart(source, SAMPLE_LENGTH));
  const text = Readable.from(readText(source, dialect.encoding), { highWaterMark: 1 });
  const batches = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  let rowCount = 0;
  let unendedLength = 0;
  const refuse = (row: number, reason: string) =>
    batches.destroy(new OperatorError(`${source.name}, row ${rowCount + row + 1}: ${reason}. Nothing was changed.`));

  text.on('data', (chunk: string) => {
    unendedLength += chunk.length;
    if (unendedLength > MAX_ROW_MB * 1024 ** 2)
      refuse(0, `it is longer than ${MAX_ROW_MB} MB, or a quotation mark is never closed`);
  });
  Papa.parse<string[]>(text, {
    ...options,
    chunk({ data, errors }) {
      // An error past the last whole row may be no more than the end of a chunk.
      const error = errors.find(({ row = 0 }) => row < data.length);
      if (error) return void refuse(error.row ?? 0, 'a quotation mark is never closed, or is followed by more text');
      if (data.length > 0) unendedLength = 0;
      if (!batches.push(data.map((cells) => ({ number: ++rowCount, cells })))) text.pause();
    },
    complete: () => batches.push(null),
    error: (error: Error) => batches.destroy(error),
  });
  try {
    yield* batches;
  } finally {
    text.destroy();
  }
}

/** Tab-separated files from GBIF quote nothing, and spreadsheets quote only a cell that needs it. */
const quotesCells = (sample: string, delimiter: string) =>
  delimiter !== '\t' || /(^|\t)"[^"]*(""[^"]*)*"(\t|\r|$)/m.test(sample);

/** The separator is the one that brings out the header. */
export const delimitedPart = (source: ByteSource): Part => ({
  name: source.name,
  async findTable(isHeader) {
    const sample = await readStart(source, SAMPLE_LENGTH);
    const [best] = DELIMITERS.flatMap((delimiter) => {
      const dialect = { delimiter, quote: quotesCells(sample, delimiter) ? '"' : '' };
      const { data } = Papa.parse<string[]>(sample, {
        ...parserOptions(dialect, sample),
        preview: MAX_ROWS_ABOVE_HEADER + 1,
      });
      const header = data.map((cells, index) => ({ number: index + 1, cells })).find(({ cells }) => isHeader(cells));
      return header ? { dialect, header } : [];
    }).sort((a, b) => b.header.cells.length - a.header.cells.length);
    return best && tableBelow(best.header, source.name, () => readDelimited(source, best.dialect));
  },
});
