// A file is read whole into a scratch database before anything is stored. So a damaged file changes nothing, memory
// stays flat, and the finds can be stored in the order that the indexes like.
import Sqlite from 'better-sqlite3';
import type { ImportedFind } from './rows.ts';

interface StagedEvent {
  id: string;
  eventId: string;
  parentId: string;
  cells: string[];
}

export type Staging = ReturnType<typeof openStaging>;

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
    create table finds (id text, hidePlace integer, find text);
    create table aliases (id text);
    begin;
  `);
  const insertEvent = scratch.prepare('insert or ignore into events values (?, ?, ?)');
  const selectEvent = scratch.prepare<[string], { parentId: string; cells: string }>(
    'select * from events where id = ?',
  );
  const insertFind = scratch.prepare('insert into finds values (?, ?, ?)');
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
      insertFind.run(find.id, find.hidePlace, JSON.stringify(find));
      for (const alias of find.aliases) insertAlias.run(alias);
    },
    clearFinds: () => void scratch.exec('delete from finds; delete from aliases'),
    /** Of the rows with one id, an obscured one is given, and otherwise the first. */
    *distinctFinds(size: number): Generator<ImportedFind[]> {
      const sorted = scratch.prepare<[], string>('select find from finds order by id, hidePlace desc, rowid').pluck();
      let lastId = '';
      for (const batch of inBatches(sorted.iterate(), size)) {
        yield batch.flatMap((json) => {
          const find: ImportedFind = JSON.parse(json);
          const isRepeat = find.id === lastId;
          lastId = find.id;
          return isRepeat ? [] : find;
        });
      }
    },
    aliases: (size: number) =>
      inBatches(scratch.prepare<[], { id: string }>('select id from aliases order by id').iterate(), size),
    [Symbol.dispose]: () => void scratch.close(),
  };
}
