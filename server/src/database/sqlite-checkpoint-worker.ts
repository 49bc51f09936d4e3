import { workerData } from 'piscina';
import { connectSqlite } from './sqlite-connection.ts';

let connection: ReturnType<typeof connectSqlite> | undefined;

export default function checkpoint() {
  connection ??= connectSqlite(workerData);
  connection.prepare('pragma wal_checkpoint(passive)').all([]);
}

export function close() {
  connection?.close();
}
