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

/** As a statement's only parameter, has it run once for each of the rows. */
export class EachRow {
  readonly rows: unknown[][];
  constructor(rows: unknown[][]) {
    this.rows = rows;
  }
}

function forKysely(statement: Sqlite.Statement<unknown[]>) {
  return {
    reader: statement.reader,
    writes: !statement.readonly,
    all: (parameters: readonly unknown[]) => statement.all(parameters),
    iterate: (parameters: readonly unknown[]) => statement.iterate(parameters),
    run(parameters: readonly unknown[]) {
      if (!(parameters[0] instanceof EachRow)) return statement.run(parameters);
      let changes = 0;
      for (const row of parameters[0].rows) changes += statement.run(...row).changes;
      return { changes, lastInsertRowid: 0 };
    },
  };
}

export function connectSqlite(file: string, { readonly = false } = {}) {
  const connection = new Sqlite(file, { readonly, timeout: LOCK_TIMEOUT_MS });
  if (!readonly) {
    // Twice the usual size, which makes imports a fifth faster. It takes effect in a new file only.
    connection.pragma('page_size = 8192');
    connection.pragma('journal_mode = WAL');
    // See sqlite-log.ts. Cutting the file back is slow, so the limit is above what a bulk writer fills.
    connection.pragma('wal_autocheckpoint = 0');
    connection.pragma(`journal_size_limit = ${2 ** 29}`);
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
  }
  connection.pragma(`mmap_size = ${2 ** 31}`);
  const requireFile = watchFile(file);
  const statements = new Map<string, ReturnType<typeof forKysely>>();
  let preparedCount = 0;
  function prepareAnew(sql: string) {
    preparedCount++;
    return forKysely(connection.prepare(sql));
  }
  return {
    get preparedCount() {
      return preparedCount;
    },
    close: () => connection.close(),
    /** Tells Kysely that SQLite has rolled back by itself, as on a full disk, so the cause is not hidden. */
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql: string) {
      const statement = statements.get(sql) ?? prepareAnew(sql);
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      if (sql.length <= MAX_CACHED_SQL_LENGTH) statements.set(sql, statement);
      requireFile(statement.writes);
      return statement;
    },
  };
}
