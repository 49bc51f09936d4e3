// Rows come and go as JSON text, which is many times cheaper to pass between threads than objects are.
import Sqlite from 'better-sqlite3';

// Without a name, the database is a temporary file that is gone even if the process is killed.
// Unsafe mode lets one table be written while another is being read.
const scratch = new Sqlite('').unsafeMode();
scratch.exec('pragma journal_mode = off; pragma threads = 1; begin');

/** Rows differ a hundredfold in length, and each batch is in memory several times over. */
const MAX_BATCH_LENGTH = 250_000;

const cursors = new Map<string, IterableIterator<string>>();
const inserters = new Map<string, Sqlite.Statement<[string]>>();

export const execute = (statements: string) => void scratch.exec(statements);

export function insert(inserts: { statement: string; rows: string }[]) {
  for (const { statement, rows } of inserts) {
    const inserter = inserters.get(statement) ?? scratch.prepare(statement);
    inserters.set(statement, inserter);
    inserter.run(rows);
  }
}

/** The next rows of a query that gives each as JSON. */
export function read({ query, size }: { query: string; size: number }): string {
  const cursor = cursors.get(query) ?? scratch.prepare<[], string>(query).pluck().iterate();
  cursors.set(query, cursor);
  const rows: string[] = [];
  let length = 0;
  for (let next = cursor.next(); !next.done; next = cursor.next()) {
    length += next.value.length;
    if (rows.push(next.value) === size || length > MAX_BATCH_LENGTH) break;
  }
  if (rows.length === 0) cursors.delete(query);
  return `[${rows.join()}]`;
}

export function close() {
  for (const cursor of cursors.values()) cursor.return?.();
  scratch.close();
}
