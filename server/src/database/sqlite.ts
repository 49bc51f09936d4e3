import {
  CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { Piscina } from 'piscina';
import type { Database } from './database.ts';
import type { Schema } from './schema.ts';
import { connectSqlite } from './sqlite-connection.ts';

/** Takes the write lock at once: a transaction that asks for it later fails instead of waiting. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openWriter(file: string) {
  const config = { database: connectSqlite(file) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  return new Kysely<Schema>({ dialect });
}

class ConcurrentAdapter extends SqliteAdapter {
  override get supportsMultipleConnections() {
    return true;
  }
}

/** Runs each query on a read-only connection in a worker thread. */
function openReader(workers: Piscina) {
  const driver = new DummyDriver();
  driver.acquireConnection = async () => ({
    executeQuery: async ({ sql, parameters }) => ({ rows: await workers.run({ sql, parameters }) }),
    streamQuery() {
      throw new Error('Read in pages instead');
    },
  });
  return new Kysely<Schema>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new ConcurrentAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export function openSqlite(file: string): Database {
  const db = openWriter(file);
  const workers = new Piscina({
    filename: new URL('./sqlite-reader-worker.ts', import.meta.url).href,
    workerData: file,
    minThreads: 0,
    maxThreads: 3,
    idleTimeout: 60_000,
  });
  return {
    engine: 'sqlite',
    db,
    reader: openReader(workers),
    // A transaction already holds the one write lock.
    async lock() {},
    async close() {
      await workers.close();
      await db.destroy();
    },
  };
}
