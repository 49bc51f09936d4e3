import type { Db } from '../database/database.ts';

export async function readValue(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom('installation').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

export async function writeValue(db: Db, name: string, value: string) {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** The stored value, which is `initial` if this is the first process to ask. */
export async function valueSetOnce(db: Db, name: string, initial: string): Promise<string> {
  await db
    .insertInto('installation')
    .values({ name, value: initial })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readValue(db, name)) ?? initial;
}
