import type { Db } from './database.ts';

// A revision is a number in the database that changes whenever some cached data does. It is how a server notices
// what the command line or another server has done.

export async function readRevision(db: Db, name: string): Promise<number> {
  const row = await db.selectFrom('revisions').select('revision').where('name', '=', name).executeTakeFirst();
  return row?.revision ?? 0;
}

export async function advanceRevision(db: Db, name: string): Promise<number> {
  const { revision } = await db
    .insertInto('revisions')
    .values({ name, revision: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((row) => ({ revision: row('revisions.revision', '+', 1) })),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Moves a revision from one value to another, unless someone else has moved it first. */
export async function switchRevision(db: Db, name: string, from: number, to: number): Promise<boolean> {
  const switched = await db
    .insertInto('revisions')
    .values({ name, revision: to })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ revision: to }).where('revisions.revision', '=', from),
    )
    .returning('name')
    .executeTakeFirst();
  return switched !== undefined;
}

/** Keeps what `load` gives until the revision changes. */
export function cacheByRevision<Value>(
  db: Db,
  name: string,
  load: (revision: number) => Promise<Value>,
): () => Promise<Value> {
  let cached: { revision: number; value: Promise<Value> } | undefined;
  return async () => {
    const revision = await readRevision(db, name);
    if (cached?.revision !== revision) {
      const value = load(revision);
      cached = { revision, value };
      value.catch(() => {
        if (cached?.value === value) cached = undefined;
      });
    }
    return cached.value;
  };
}
