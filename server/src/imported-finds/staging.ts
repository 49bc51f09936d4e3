// A file is read whole into a scratch database before anything is stored. So a damaged file changes nothing, memory
// stays flat, and keys and finds can each be stored in the order that their indexes like.
import { cellOf } from '@feltbog/core/nearby/cells';
import { workerThreads } from '../worker-threads.ts';
import type { ImportedFind, ReadFind } from './rows.ts';
import { throwScratchFault } from './scratch-fault.ts';

/** A key or an id of the find with this number. */
export type Mention = [number: number, key: string];

export interface StagedFind {
  find: ImportedFind;
  /** The ids that it has been given before, the lowest first. A new find has none. */
  earlierIds: string[];
}

export type Staging = ReturnType<typeof openStaging>;

const EMPTY_TABLES = Object.entries({
  finds: '(number integer primary key, turn integer, find text)',
  keys: '(key text, number integer, findId text, isMain integer, hidePlace integer)',
  ownIds: '(number integer, key text)',
  repeats: '(number integer primary key, keptNumber integer, keptId text)',
  earlierIds: '(number integer, id text, primary key (number, id)) without rowid',
})
  .map(([name, columns]) => `drop table if exists ${name}; create table ${name} ${columns};`)
  .join('');

const DROP_REPEATS = `
  create index keysInOrder on keys (key, isMain, number, findId);
  insert or ignore into repeats
    select * from (
      select number, first_value(number) over same as keptNumber, first_value(findId) over same from keys
      where key in (select key from keys group by key having count(*) > 1 and max(isMain))
      window same as (partition by key order by hidePlace desc, number)
    ) where number <> keptNumber;
  -- The row that is kept for one key may give way for another.
  update repeats as dropped set (keptNumber, keptId) = (
    with recursive chain (number, id) as (
      select dropped.keptNumber, dropped.keptId
      union all select keptNumber, keptId from chain join repeats using (number)
    ) select * from chain where number not in (select number from repeats)
  ) where keptNumber in (select number from repeats);
  delete from finds where number in (select number from repeats);
  update keys set (number, findId) = (select keptNumber, keptId from repeats where number = keys.number)
    where number in (select number from repeats);
  update ownIds set number = (select keptNumber from repeats where number = ownIds.number)
    where number in (select number from repeats);`;

const KEYS_WITH_IDS = `select json_object(
    'key', key, 'findId', coalesce((select min(id) from earlierIds where number = keys.number), findId)
  ) from keys order by key`;

const FINDS_IN_TURN = `select format('[%s,%s]', find,
    (select json_group_array(id) from earlierIds where number = finds.number)
  ) from finds order by turn`;

/**
 * A write costs by the index pages that it touches. Going through the country once for every two years keeps a batch
 * close together in the indexes by place, by day and by id.
 */
const turnOf = (find: ImportedFind) => Math.floor(Number(find.observedOn.slice(0, 4)) / 2) * 1e7 + cellOf(find);

/** More than a chunk of a file holds, unless an archive's defaults or events add to its rows. */
const MAX_BATCH_TEXT = 200_000;

const textLength = ({ note, sourceId, sourceLink }: ImportedFind) =>
  (note?.length ?? 0) + (sourceId?.length ?? 0) + (sourceLink?.length ?? 0);

/** Writes objects that all have the same keys as their values alone, which take half the room. */
function packer<Item extends object>() {
  let first: Item | undefined;
  let keys: (keyof Item)[] = [];
  return {
    pack(item: Item): unknown[] {
      if (!first) [first, keys] = [item, Object.keys(item) as (keyof Item)[]];
      return Object.values(item);
    },
    unpack(values: unknown[]) {
      const item = { ...first } as Record<keyof Item, unknown>;
      for (let index = 0; index < keys.length; index++) item[keys[index] as keyof Item] = values[index];
      return item as Item;
    },
  };
}

function insertInto(table: string, rows: unknown[][]) {
  const columns = (rows[0] ?? []).map((_, column) => `value ->> ${column}`);
  const statement = `insert or ignore into ${table} select ${columns} from jsonb_each(?)`;
  return rows.length > 0 ? [{ statement, rows: JSON.stringify(rows) }] : [];
}

/** The scratch database has a thread of its own, which works on one batch while the caller makes or uses the next. */
export function openStaging() {
  const worker = workerThreads(new URL('./staging-worker.ts', import.meta.url), {
    name: 'execute',
    minThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
  });
  const { pack, unpack } = packer<ImportedFind>();
  let count = 0;
  let pending: Promise<unknown> | undefined;

  /** Sends a task once the one before is done. Its failure is thrown by the next. */
  async function send(name: 'execute' | 'insert' | 'read', task: unknown) {
    await pending;
    const result = worker.run(task, { name }).catch(throwScratchFault);
    result.catch(() => {});
    pending = result;
    return { result };
  }

  async function* read<Row>(query: string, size: number): AsyncGenerator<Row[]> {
    const ask = () => send('read', { query, size });
    for (let asked = await ask(); ; ) {
      const json = await asked.result;
      if (json === '[]') return;
      asked = await ask();
      yield JSON.parse(json);
    }
  }

  function insertFinds(read: ReadFind[]) {
    const [finds, keys, ownIds]: [unknown[][], unknown[][], Mention[]] = [[], [], []];
    for (const { find, identifiers } of read) {
      finds.push([++count, turnOf(find), pack(find)]);
      for (const key of identifiers.keys) keys.push([key, count, find.id, key === identifiers.keys[0], find.hidePlace]);
      for (const id of identifiers.ownIds) ownIds.push([count, id]);
    }
    return send('insert', [insertInto('finds', finds), insertInto('keys', keys), insertInto('ownIds', ownIds)].flat());
  }

  return {
    clear: () => send('execute', EMPTY_TABLES),
    async addFinds(read: ReadFind[]) {
      let [start, length] = [0, 0];
      for (let index = 0; index < read.length; index++) {
        length += textLength((read[index] as ReadFind).find);
        if (length < MAX_BATCH_TEXT && index < read.length - 1) continue;
        await insertFinds(read.slice(start, index + 1));
        [start, length] = [index + 1, 0];
      }
    },
    /** Of the rows that have a row's main key, an obscured one is kept, or else the first. It gets the others' keys. */
    dropRepeats: () => send('execute', DROP_REPEATS),
    mentions: (table: 'keys' | 'ownIds', size: number) =>
      read<Mention>(`select json_array(number, key) from ${table} order by key`, size),
    addEarlierIds: (ids: Mention[]) => ids.length > 0 && send('insert', insertInto('earlierIds', ids)),
    /** Each key with the id that its find has or is to get. */
    keysWithIds: (size: number) => read<{ key: string; findId: string }>(KEYS_WITH_IDS, size),
    async *finds(size: number): AsyncGenerator<StagedFind[]> {
      for await (const rows of read<[unknown[], string[]]>(FINDS_IN_TURN, size))
        yield rows.map(([values, earlierIds]) => ({ find: unpack(values), earlierIds: earlierIds.sort() }));
    },
    async [Symbol.asyncDispose]() {
      await worker.run(undefined, { name: 'close' });
      await worker.close();
    },
  };
}
