// A file is read whole into a scratch database before anything is stored. So a damaged file changes nothing, memory
// stays flat, and keys and finds can each be stored in the order that their indexes like.
import { cellOf } from '@feltbog/core/nearby/cells';
import Sqlite from 'better-sqlite3';
import type { Identifiers } from './identifiers.ts';
import type { ImportedFind } from './rows.ts';

interface StagedEvent {
  id: string;
  eventId: string;
  parentId: string;
  cells: string[];
}

/** A key or an id of the find with this number. */
interface Mention {
  number: number;
  key: string;
}

export interface StagedFind {
  find: ImportedFind;
  /** The ids that it has been given before. A new find has none. */
  earlierIds: string[];
}

export type Staging = ReturnType<typeof openStaging>;

/**
 * A write costs by the index pages that it touches. Going through the country once for each year keeps a batch close
 * together in the indexes by place, by day and by id.
 */
const turnOf = (find: ImportedFind) => Number(find.observedOn.slice(0, 4)) * 1e7 + cellOf(find);

function* inBatches<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Writes objects that all have the same keys as their values alone, which take half the room. */
function packer<Item extends object>() {
  let first: Item | undefined;
  let keys: (keyof Item)[] = [];
  return {
    pack(item: Item) {
      if (!first) [first, keys] = [item, Object.keys(item) as (keyof Item)[]];
      return JSON.stringify(Object.values(item));
    },
    unpack(json: string) {
      const [item, values] = [{ ...first } as Item, JSON.parse(json)];
      for (let index = 0; index < keys.length; index++) item[keys[index] as keyof Item] = values[index];
      return item;
    },
  };
}

export function openStaging() {
  // Without a name, the database is a temporary file that is gone even if the process is killed.
  // Unsafe mode lets one table be written while another is being read.
  const scratch = new Sqlite('').unsafeMode();
  scratch.exec(`
    pragma journal_mode = off;
    pragma threads = 1;
    create table events (id text primary key, parentId text, cells text) without rowid;
    create table finds (number integer primary key, turn integer, find text);
    create table keys (key text, number integer, findId text, isMain integer, hidePlace integer);
    create table ownIds (key text, number integer);
    create table repeats (number integer primary key, keptNumber integer, keptId text);
    create table earlierIds (number integer, id text, primary key (number, id)) without rowid;
    begin;
  `);
  const insertEvent = scratch.prepare('insert or ignore into events values (?, ?, ?)');
  const selectEvent = scratch.prepare<[string], { parentId: string; cells: string }>(
    'select * from events where id = ?',
  );
  const insertFind = scratch.prepare('insert into finds values (?, ?, ?)');
  const insertKey = scratch.prepare('insert into keys values (?, ?, ?, ?, ?)');
  const insertOwnId = scratch.prepare('insert into ownIds values (?, ?)');
  const insertEarlierId = scratch.prepare('insert or ignore into earlierIds values (?, ?)');
  const read = <Row>(query: string, size: number) => inBatches(scratch.prepare<[], Row>(query).iterate(), size);
  let count = 0;
  const { pack, unpack } = packer<ImportedFind>();

  return {
    addEvents(events: StagedEvent[]) {
      for (const { id, eventId, parentId, cells } of events)
        for (const key of new Set([id, eventId || id])) insertEvent.run(key, parentId, JSON.stringify(cells));
    },
    event(id: string) {
      const event = selectEvent.get(id);
      return event && { parentId: event.parentId, cells: JSON.parse(event.cells) as string[] };
    },
    addFind(find: ImportedFind, { keys, ownIds }: Identifiers) {
      insertFind.run(++count, turnOf(find), pack(find));
      for (const key of keys) insertKey.run(key, count, find.id, key === keys[0] ? 1 : 0, find.hidePlace);
      for (const id of ownIds) insertOwnId.run(id, count);
    },
    clearFinds: () => void scratch.exec('delete from finds; delete from keys; delete from ownIds'),
    /** Of the rows with one main key, an obscured one is kept, and otherwise the first. It gets the others' keys. */
    dropRepeats() {
      scratch.exec(`
        create index keysInOrder on keys (key, isMain, number, findId);
        insert into repeats
          select * from (
            select number, first_value(number) over same as keptNumber, first_value(findId) over same from keys
            where isMain and key in (select key from keys where isMain group by key having count(*) > 1)
            window same as (partition by key order by hidePlace desc, number)
          ) where number <> keptNumber;
        delete from finds where number in (select number from repeats);
        update keys set (number, findId) = (select keptNumber, keptId from repeats where number = keys.number)
          where number in (select number from repeats);
      `);
    },
    keys: (size: number) => read<Mention>('select key, number from keys order by key', size),
    ownIds: (size: number) => read<Mention>('select key, number from ownIds order by key', size),
    addEarlierId: (number: number, id: string) => void insertEarlierId.run(number, id),
    /** Each key with the id that its find has or is to get. */
    keysWithIds: (size: number) =>
      read<{ key: string; findId: string }>(
        `select key, coalesce((select min(id) from earlierIds where number = keys.number), findId) as findId
         from keys order by key`,
        size,
      ),
    /** The lowest of a find's earlier ids comes first. */
    *finds(size: number): Generator<StagedFind[]> {
      const query = `select find, (select group_concat(id order by id) from earlierIds where number = finds.number) as ids
        from finds order by turn`;
      for (const rows of read<{ find: string; ids: string | null }>(query, size))
        yield rows.map(({ find, ids }) => ({ find: unpack(find), earlierIds: ids?.split(',') ?? [] }));
    },
    [Symbol.dispose]: () => void scratch.close(),
  };
}
