import { workerData } from 'piscina';
import { connectSqlite } from './sqlite-connection.ts';

/**
 * A statement's memory is unknown to the garbage collector, which lets hundreds of megabytes of them pile up. Only
 * closing their connection frees them at once.
 */
const STATEMENTS_PER_CONNECTION = 500;

let connection: ReturnType<typeof connectSqlite> | undefined;

export default function read({ sql, parameters }: { sql: string; parameters: unknown[] }) {
  if (connection && connection.preparedCount >= STATEMENTS_PER_CONNECTION) {
    connection.close();
    connection = undefined;
  }
  // Opened here, so that a lost file fails one query. A worker that fails to start would end the process.
  connection ??= connectSqlite(workerData, { readonly: true });
  return connection.prepare(sql).all(parameters);
}
