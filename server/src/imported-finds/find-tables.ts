import type { DataFile } from '../importing/data-file.ts';
import { fieldReader, findTables, hasColumn, type Table } from '../importing/table.ts';
import { OperatorError } from '../operator-error.ts';
import { COLUMNS } from './columns.ts';
import type { Events } from './events.ts';

const EVENT_KEYS = { id: ['id', 'eventID'], eventId: ['eventID'], parentId: ['parentEventID'] };
const MAX_EVENT_DEPTH = 10;

/** A row of data may have the rank "species" in it, but a header has no coordinates. */
const isFindHeader = (headings: string[]) =>
  hasColumn(headings, COLUMNS.name) && !headings.some((cell) => /^\d+[.,]\d+$/.test(cell));

const isEventHeader = (headings: string[]) => hasColumn(headings, EVENT_KEYS.id) && !hasColumn(headings, COLUMNS.name);

/** An event's cells, and for those that are empty, the cells of the events that it is part of. */
function eventCells(events: Events, id: string): string[] {
  let event = events.get(id);
  let cells = event?.cells ?? [];
  for (let depth = 0; event?.parentId && depth < MAX_EVENT_DEPTH; depth++) {
    event = events.get(event.parentId);
    cells = cells.map((cell, column) => (cell.trim() ? cell : (event?.cells[column] ?? '')));
  }
  return cells;
}

const padded = (cells: string[], { headings }: Table) => headings.map((_, column) => cells[column] ?? '');

/** Gives each occurrence the columns of its event after its own, so that its own values come first. */
async function joinEvents(occurrences: Table[], eventTable: Table, events: Events): Promise<Table[]> {
  const readKeys = fieldReader(eventTable.headings, EVENT_KEYS);
  for await (const rows of eventTable.batches())
    events.add(rows.map(({ cells }) => ({ ...readKeys(cells), cells: padded(cells, eventTable) })));

  return occurrences.map((table) => {
    const readLink = fieldReader(table.headings, { eventId: ['coreid', 'eventID'] });
    let last = { id: '', cells: [] as string[] };
    const withEvent = (cells: string[]) => {
      const { eventId } = readLink(cells);
      if (eventId !== last.id) last = { id: eventId, cells: eventCells(events, eventId) };
      return [...padded(cells, table), ...last.cells];
    };
    return {
      name: table.name,
      headings: [...table.headings, ...eventTable.headings.map((heading) => (heading === 'id' ? 'eventID' : heading))],
      async *batches() {
        for await (const rows of table.batches()) yield rows.map((row) => ({ ...row, cells: withEvent(row.cells) }));
      },
    };
  });
}

function lacking({ headings }: Table): string[] {
  const needs = {
    'position (decimalLatitude and decimalLongitude)':
      hasColumn(headings, COLUMNS.lat) && hasColumn(headings, COLUMNS.lon),
    'date (eventDate or year)': hasColumn(headings, [...COLUMNS.date, ...COLUMNS.year]),
  };
  return Object.entries(needs).flatMap(([what, isThere]) => (isThere ? [] : what));
}

/** The tables of finds in a file, each with a species, a position and a date. */
export async function findTablesOfFinds(file: DataFile, fileName: string, events: Events): Promise<Table[]> {
  const refuse = (reason: string) => new OperatorError(`${fileName} ${reason}`);
  let tables = await findTables(file.parts, 'Occurrence', isFindHeader);
  if (tables.length === 0) {
    if (file.parts[0]?.rowType === 'Taxon') throw refuse('is a species list. Use "import species".');
    throw refuse('has no column of scientific names. It must be headed scientificName or "Taxon latinsk navn".');
  }
  if (file.parts[0]?.rowType === 'Event' || tables.every((table) => lacking(table).length > 0)) {
    const others = file.parts.filter(({ name }) => !tables.some((table) => table.name === name));
    const [eventTable] = await findTables(others, 'Event', isEventHeader);
    if (eventTable) tables = await joinEvents(tables, eventTable, events);
  }
  const whole = tables.filter((table) => lacking(table).length === 0);
  if (whole.length === 0)
    throw refuse(`has no columns for ${lacking(tables[0] as Table).join(' or ')}, so it has no usable finds.`);
  return whole;
}
