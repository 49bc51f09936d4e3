import Sqlite from 'better-sqlite3';

const MAX_CACHED_STATEMENTS = 500;
const MAX_CACHED_SQL_LENGTH = 20_000;

export function connectSqlite(file: string, { readonly = false } = {}) {
  const connection = new Sqlite(file, { readonly, timeout: 8000 });
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
  }
  connection.pragma(`mmap_size = ${2 ** 31}`);
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(sql: string) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      if (sql.length <= MAX_CACHED_SQL_LENGTH) statements.set(sql, statement);
      return statement;
    },
  };
}
