import manifest from '../../../package.json' with { type: 'json' };
import type { Db } from '../database/database.ts';
import type { Counted, Figure } from './figure.ts';

/** Another release may count in another way. */
const storedName = ({ name }: Figure<unknown>) => `${manifest.version} ${name}`;

export async function readStoredFigure<Value>(db: Db, figure: Figure<Value>): Promise<Counted<Value> | undefined> {
  const row = await db
    .selectFrom('storedFigures')
    .selectAll()
    .where('name', '=', storedName(figure))
    .executeTakeFirst();
  return row && { ...row, value: JSON.parse(row.value) };
}

export async function storeFigure<Value>(db: Db, figure: Figure<Value>, counted: Counted<Value>) {
  const row = { ...counted, name: storedName(figure), value: JSON.stringify(counted.value) };
  await db
    .insertInto('storedFigures')
    .values(row)
    .onConflict((conflict) => conflict.column('name').doUpdateSet(row))
    .execute();
}

/** Drops the stored figures that are not among these, and tells when and from what each of the rest was counted. */
export async function keepStoredFigures(db: Db, figures: Figure<unknown>[]) {
  const rows = await db
    .selectFrom('storedFigures')
    .select(['name', 'bulk', 'changes', 'withdrawals', 'countedAt', 'finds'])
    .execute();
  const byName = new Map(rows.map((row) => [row.name, row]));
  for (const name of new Set(byName.keys()).difference(new Set(figures.map(storedName))))
    await db.deleteFrom('storedFigures').where('name', '=', name).execute();
  return (figure: Figure<unknown>) => byName.get(storedName(figure));
}
