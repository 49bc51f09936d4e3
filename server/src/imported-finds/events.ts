import Sqlite from 'better-sqlite3';
import { throwScratchFault } from './scratch-fault.ts';

interface SamplingEvent {
  id: string;
  eventId: string;
  parentId: string;
  cells: string[];
}

export type Events = ReturnType<typeof openEvents>;

/** The events of an archive, in a temporary file, since there may be more than memory holds. */
export function openEvents() {
  const scratch = new Sqlite('');
  scratch.exec(`
    pragma journal_mode = off;
    create table events (id text primary key, parentId text, cells text) without rowid;
    begin;
  `);
  const insert = scratch.prepare('insert or ignore into events values (?, ?, ?)');
  const select = scratch.prepare<[string], { parentId: string; cells: string }>('select * from events where id = ?');
  return {
    add(events: SamplingEvent[]) {
      try {
        for (const { id, eventId, parentId, cells } of events)
          for (const key of new Set([id, eventId || id])) insert.run(key, parentId, JSON.stringify(cells));
      } catch (error) {
        throwScratchFault(error);
      }
    },
    get(id: string) {
      const event = select.get(id);
      return event && { parentId: event.parentId, cells: JSON.parse(event.cells) as string[] };
    },
    [Symbol.dispose]: () => void scratch.close(),
  };
}
