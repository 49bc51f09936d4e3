// An import that is killed cannot tell the servers of the finds that it has stored, so it keeps a mark for them to find.
import type { Db } from '../database/database.ts';
import { readValue, writeValue } from '../installation/values.ts';
import { noteBulkChange } from '../observations/changes.ts';

const MARK = 'findsImportedAt';
const RENEWAL_MS = 60_000;
const ABANDONED_MS = 15 * RENEWAL_MS;

const removal = (db: Db) => db.deleteFrom('installation').where('name', '=', MARK);

/** Call `renew` before each transaction that stores finds, and `finish` after the last. */
export function markUnfinished(db: Db) {
  let markedAt = 0;
  return {
    async renew() {
      if (Date.now() - markedAt < RENEWAL_MS) return;
      const now = Date.now();
      await writeValue(db, MARK, String(now));
      markedAt = now;
    },
    async finish() {
      await noteBulkChange(db);
      await removal(db).execute();
    },
  };
}

/** Has the figures counted again. A recent mark stays, since its import may still be storing. */
export async function noteUnfinishedImport(db: Db) {
  const markedAt = await readValue(db, MARK);
  if (markedAt === undefined) return;
  await noteBulkChange(db);
  if (Date.now() - Number(markedAt) > ABANDONED_MS) await removal(db).where('value', '=', markedAt).execute();
}
