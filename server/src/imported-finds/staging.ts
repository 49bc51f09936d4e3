// A file is read whole into a scratch database before anything is stored. So a damaged file changes nothing, memory
// stays flat, and the finds can be stored in the order that the indexes like.
import { cellOf } from '@feltbog/core/nearby/cells';
import Sqlite from 'better-sqlite3';
import type { ImportedFind } from './rows.ts';

interface StagedEvent {
  id: string;
  eventId: string;
  parentId: string;
  cells: string[];
}

export type Staging = ReturnType<typeof openStaging>;

/**
 * A write costs by the index pages that it touches. Ids are random, so no order suits both their index and those by
 * place. Going through the country once for each first digit of the id keeps a batch close together in all of them.
 */
const turnOf = (find: ImportedFind) => Number.parseInt(find.id.charAt(0), 16) * 1e7 + cellOf(find);

function* inBatches<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

export function openStaging() {
  // Without a name, the database is a temporary file that is gone even if the process is killed.
  const scratch = new Sqlite('');
  scratch.exec(`
    pragma journal_mode = off;
    create table events (id text primary key, parentId text, cells text) without rowid;
    create table finds (turn integer, find text);
    create table keys (id text, hidePlace integer);
    create table aliases (id text);
    begin;
  `);
  const insertEvent = scratch.prepare('insert or ignore into events values (?, ?, ?)');
  const selectEvent = scratch.prepare<[string], { parentId: string; cells: string }>(
    'select * from events where id = ?',
  );
  const insertFind = scratch.prepare('insert into finds values (?, ?)');
  const insertKey = scratch.prepare('insert into keys values (?, ?)');
  const insertAlias = scratch.prepare('insert into aliases values (?)');

  return {
    addEvents(events: StagedEvent[]) {
      for (const { id, eventId, parentId, cells } of events)
        for (const key of new Set([id, eventId || id])) insertEvent.run(key, parentId, JSON.stringify(cells));
    },
    event(id: string) {
      const event = selectEvent.get(id);
      return event && { parentId: event.parentId, cells: JSON.parse(event.cells) as string[] };
    },
    addFind(find: ImportedFind) {
      insertFind.run(turnOf(find), JSON.stringify(find));
      insertKey.run(find.id, find.hidePlace);
      for (const alias of find.aliases) insertAlias.run(alias);
    },
    clearFinds: () => void scratch.exec('delete from finds; delete from keys; delete from aliases'),
    /** Of the rows with one id, an obscured one is given, and otherwise the first. */
    *distinctFinds(size: number): Generator<ImportedFind[]> {
      const sorted = scratch.prepare<[], string>(`
        with ranked as (select rowid, row_number() over (partition by id order by hidePlace desc, rowid) as place from keys)
        select find from finds where rowid not in (select rowid from ranked where place > 1) order by turn
      `);
      for (const batch of inBatches(sorted.pluck().iterate(), size)) yield batch.map((json) => JSON.parse(json));
    },
    aliases: (size: number) =>
      inBatches(scratch.prepare<[], { id: string }>('select id from aliases order by id').iterate(), size),
    [Symbol.dispose]: () => void scratch.close(),
  };
}
