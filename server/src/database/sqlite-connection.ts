import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { StorageUnavailable } from './storage-faults.ts';

export const LOCK_TIMEOUT_MS = 8000;
const MAX_CACHED_STATEMENTS = 500;
const MAX_CACHED_SQL_LENGTH = 20_000;

const FILE_CHECK_INTERVAL_MS = 1000;

/** SQLite goes on writing to a file that has been deleted or replaced, and all of that is lost at the next start. */
function watchFile(file: string) {
  const inode = () => statSync(file, { throwIfNoEntry: false })?.ino;
  const opened = inode();
  let intactAt = 0;
  return (writes: boolean) => {
    if (!writes && performance.now() - intactAt < FILE_CHECK_INTERVAL_MS) return;
    if (inode() !== opened) throw new StorageUnavailable(`The database ${file} has been deleted or replaced.`);
    intactAt = performance.now();
  };
}

export function connectSqlite(file: string, { readonly = false } = {}) {
  const connection = new Sqlite(file, { readonly, timeout: LOCK_TIMEOUT_MS });
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
  }
  connection.pragma(`mmap_size = ${2 ** 31}`);
  const requireFile = watchFile(file);
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    /** Tells Kysely that SQLite has rolled back by itself, as on a full disk, so the cause is not hidden. */
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql: string) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      if (sql.length <= MAX_CACHED_SQL_LENGTH) statements.set(sql, statement);
      requireFile(!statement.readonly);
      return statement;
    },
  };
}
