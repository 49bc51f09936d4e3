import { join } from 'node:path';
import { device } from './device.ts';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** expo-sqlite's interface over a real SQLite file. */
export function openDatabaseSync(name) {
  const db = new DatabaseSync(join(device.folder, name));
  return {
    execSync: (sql) => db.exec(sql),
    runSync(sql, ...values) {
      if (sql.startsWith('insert')) device.requireSpace();
      return db.prepare(sql).run(...values);
    },
    getFirstSync: (sql, ...values) => db.prepare(sql).get(...values) ?? null,
    getAllSync: (sql, ...values) => [...db.prepare(sql).all(...values)],
  };
}
