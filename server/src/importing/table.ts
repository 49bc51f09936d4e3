export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** The file or sheet, for messages. */
  name: string;
  headings: string[];
  /** Without empty rows. Each call reads from the start. */
  batches(): AsyncIterable<Row[]>;
}

/** For each field, the headings that it may have, the preferred one first. */
export type Layout<Field extends string> = Record<Field, string[]>;

/** Tells a header row from a title, a note or the header of some other table. */
export type HeaderTest = (headings: string[]) => boolean;

/** A file or sheet that may hold a table. */
export interface Part {
  name: string;
  /** What `meta.xml` says that its rows are, such as `Taxon`. */
  rowType?: string;
  findTable(isHeader: HeaderTest): Promise<Table | undefined>;
}

export const MAX_ROWS_ABOVE_HEADER = 50;

/** Headings match whatever their case, spacing, namespace or spelling of æ, ø and å. */
export const headingKey = (heading: string) =>
  heading
    .normalize('NFC')
    .toLowerCase()
    .replace(/^(https?:.*[/#]|(dwc|dc|dcterms|gbif):)/, '')
    .replaceAll('æ', 'ae')
    .replaceAll('ø', 'oe')
    .replaceAll('å', 'aa')
    .replace(/[^a-z0-9]/g, '');

function columnsOf(headings: string[], wanted: string[]): number[] {
  const keys = headings.map(headingKey);
  return wanted.map(headingKey).flatMap((name) => keys.flatMap((key, column) => (key === name ? column : [])));
}

export const hasColumn = (headings: string[], wanted: string[]) => columnsOf(headings, wanted).length > 0;

/** The preferred one of the wanted headings that the table has. */
export const firstHeading = (headings: string[], wanted: string[]) =>
  wanted.find((heading) => hasColumn(headings, [heading]));

const NO_VALUE = new Set(['NA', 'N/A', 'n/a', '#N/A', 'NULL', 'null', 'NaN', '\\N', '-']);

/**
 * Gives a row's fields, trimmed, each from the first of its columns that has a value, and otherwise empty. The words
 * that databases and R write for no value count as empty, except in `literal` fields.
 */
export function fieldReader<Field extends string>(
  headings: string[],
  layout: Layout<Field>,
  literal: NoInfer<Field>[] = [],
): (cells: string[]) => Record<Field, string> {
  const fields = Object.keys(layout) as Field[];
  const blank = Object.fromEntries(fields.map((field) => [field, ''])) as Record<Field, string>;
  const columns = fields.flatMap((field) =>
    columnsOf(headings, layout[field]).map((column) => ({ field, column, isLiteral: literal.includes(field) })),
  );
  return (cells) => {
    const values = { ...blank };
    for (const { field, column, isLiteral } of columns) {
      const cell = cells[column];
      if (!cell || values[field]) continue;
      const value = (cell.includes('\0') ? cell.replaceAll('\0', '') : cell).trim().toWellFormed();
      if (isLiteral || value.length > 4 || !NO_VALUE.has(value)) values[field] = value;
    }
    return values;
  };
}

export const isFilled = ({ cells }: Row) => cells.some((cell) => cell.trim() !== '');

/** Spreadsheets may drop empty cells at the end of a row, but a filled one past the header has been pushed there. */
export const isShifted = ({ cells }: Row, { headings }: Table) =>
  cells.length > headings.length && cells.slice(headings.length).some((cell) => cell.trim() !== '');

/** The rows below a header. A header that comes again, as in two files joined, is no row. */
export function tableBelow(header: Row, name: string, read: () => AsyncIterable<Row[]>): Table {
  const headings = header.cells;
  const repeatsHeader = ({ cells }: Row) => headings.every((heading, column) => cells[column] === heading);
  return {
    name,
    headings,
    async *batches() {
      for await (const rows of read())
        yield rows.filter((row) => row.number > header.number && isFilled(row) && !repeatsHeader(row));
    },
  };
}

/** The tables among the parts that have such a header and, where the archive says, such rows. */
export async function findTables(parts: Part[], rowType: string, isHeader: HeaderTest): Promise<Table[]> {
  const tables: Table[] = [];
  for (const part of parts.filter((part) => (part.rowType ?? rowType) === rowType)) {
    const table = await part.findTable(isHeader);
    if (table) tables.push(table);
  }
  return tables;
}
