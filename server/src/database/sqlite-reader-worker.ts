import { workerData } from 'piscina';
import { connectSqlite } from './sqlite-connection.ts';

const connection = connectSqlite(workerData, { readonly: true });

export default ({ sql, parameters }: { sql: string; parameters: unknown[] }) => connection.prepare(sql).all(parameters);
