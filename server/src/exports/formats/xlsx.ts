import type { FindRecord } from '../columns.ts';
import type { FileFacts } from './writer.ts';
import { sheetPath, workbookEntries } from './xlsx-package.ts';
import { rowXml, SHEET_START, sheetEnd } from './xlsx-sheet.ts';
import { type ZipEntry, zipOf } from './zip.ts';

const EXCEL_ROW_LIMIT = 1_048_576;

/** When a sheet is full, the finds go on in another. */
async function* entriesOf(batches: AsyncIterable<FindRecord[]>, rowLimit: number): AsyncGenerator<ZipEntry> {
  const source = batches[Symbol.asyncIterator]();
  const nextBatch = async (): Promise<FindRecord[]> => (await source.next()).value ?? [];
  let waiting = await nextBatch();

  async function* sheet() {
    let lastRow = 1;
    yield SHEET_START;
    while (waiting.length > 0 && lastRow < rowLimit) {
      yield waiting
        .splice(0, rowLimit - lastRow)
        .map((record) => rowXml(record, ++lastRow))
        .join('');
      if (waiting.length === 0) waiting = await nextBatch();
    }
    yield sheetEnd(lastRow);
  }

  let sheetCount = 0;
  do yield { name: `xl/${sheetPath(++sheetCount)}`, content: sheet() };
  while (waiting.length > 0);
  yield* workbookEntries(sheetCount);
}

export const writeXlsx = (batches: AsyncIterable<FindRecord[]>, { date }: FileFacts, rowLimit = EXCEL_ROW_LIMIT) =>
  zipOf(entriesOf(batches, rowLimit), date);
