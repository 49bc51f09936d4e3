import {
  CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { Piscina } from 'piscina';
import { workerThreads } from '../worker-threads.ts';
import type { Database } from './database.ts';
import type { Schema } from './schema.ts';
import { enterBulkMode } from './sqlite-bulk-mode.ts';
import { connectSqlite } from './sqlite-connection.ts';
import { keepLog } from './sqlite-log.ts';
import { whenUnlocked } from './sqlite-waiting.ts';

/** Hiding finds must not wait for a backup to end. */
const LOG_PATIENCE_MS = 250;

class WriterDriver extends SqliteDriver {
  readonly #file: string;

  constructor(config: SqliteDialectConfig, file: string) {
    super(config);
    this.#file = file;
  }

  override async init() {
    await super.init();
    const connection = await this.acquireConnection();
    const execute = connection.executeQuery.bind(connection);
    await execute(CompiledQuery.raw('pragma busy_timeout = 0'));
    connection.executeQuery = (query) => whenUnlocked(this.#file, () => execute(query));
  }

  /** Takes the write lock at once: a transaction that asks for it later can find its reads outdated. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openWriter(file: string) {
  const config = { database: connectSqlite(file) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriterDriver(config, file);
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
  const log = keepLog(db, file);
  const workers = workerThreads(new URL('./sqlite-reader-worker.ts', import.meta.url), {
    workerData: file,
    // Three background counts can run at once.
    maxThreads: 4,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
    idleTimeout: 60_000,
  });
  return {
    engine: 'sqlite',
    db,
    reader: openReader(workers),
    // A transaction already holds the one write lock.
    async lock() {},
    letOthersWrite: () => log.pauseWriting(LOG_PATIENCE_MS),
    enterBulkMode: (whileWaiting) => enterBulkMode(db, file, log, whileWaiting),
    async close() {
      await Promise.all([workers.close(), log.close()]);
      await db.destroy();
    },
  };
}
