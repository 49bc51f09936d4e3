import { workerData } from 'piscina';
import { connectSqlite } from './sqlite-connection.ts';

let connection: ReturnType<typeof connectSqlite> | undefined;

export default function read({ sql, parameters }: { sql: string; parameters: unknown[] }) {
  // Opened here, so that a lost file fails one query. A worker that fails to start would end the process.
  connection ??= connectSqlite(workerData, { readonly: true });
  return connection.prepare(sql).all(parameters);
}
