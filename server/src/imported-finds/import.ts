import { basename, join, resolve } from 'node:path';
import type { Context } from '../context.ts';
import { type DataFile, openDataFile } from '../importing/data-file.ts';
import type { Progress } from '../importing/progress.ts';
import { fieldReader, isShifted, type Table } from '../importing/table.ts';
import { OperatorError } from '../operator-error.ts';
import { COLUMNS } from './columns.ts';
import { watchDateOrder } from './date-order.ts';
import type { DateOrder, OrderOf } from './dates.ts';
import { findTablesOfFinds } from './find-tables.ts';
import { openRejects, type Reject } from './rejects.ts';
import { findReader, type Origin } from './rows.ts';
import { UNKNOWN_SPECIES } from './species-names.ts';
import { openStaging, type Staging } from './staging.ts';
import { type Stored, storeFinds } from './storing.ts';

const MAX_FILE_BYTES = 200 * 1024 ** 3;
const MAX_NAMED_SPECIES = 5;

export interface FindImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
  rejects?: string;
  source?: string;
}

interface Reading {
  usable: number;
  rejected: Map<string, number>;
  /** The first few. */
  unknownSpecies: Set<string>;
}

export interface FindImport extends Stored, Reading {
  rejectsPath: string;
}

interface Job {
  context: Context;
  file: DataFile;
  tables: Table[];
  origin: Origin;
  staging: Staging;
  rejectsPath: string;
  progress: Progress;
}

async function stageFinds(
  { context, file, tables, origin, staging, rejectsPath, progress }: Job,
  orderOf: OrderOf,
): Promise<Reading> {
  const toFind = await findReader(context, origin, orderOf);
  await using rejects = openRejects(rejectsPath);
  const reading: Reading = { usable: 0, rejected: rejects.counts, unknownSpecies: new Set() };
  staging.clearFinds();
  for (const table of tables) {
    const readFields = fieldReader(table.headings, COLUMNS);
    for await (const rows of table.batches()) {
      const unusable: Reject[] = [];
      for (const row of rows) {
        const fields = readFields(row.cells);
        const find = isShifted(row, table) ? 'more cells than the header' : toFind(fields);
        if (find === UNKNOWN_SPECIES && reading.unknownSpecies.size < MAX_NAMED_SPECIES)
          reading.unknownSpecies.add(fields.name);
        if (typeof find === 'string') unusable.push({ ...row, reason: find });
        else staging.addFind(find);
      }
      reading.usable += rows.length - unusable.length;
      await rejects.add(table, unusable);
      progress('Reading finds', file.position.done, file.position.total);
    }
  }
  return reading;
}

async function stageInRightDateOrder(job: Job, given: DateOrder | undefined): Promise<Reading> {
  if (given) return stageFinds(job, () => given);
  const { orderOf, conclude } = watchDateOrder();
  const dayFirst = await stageFinds(job, orderOf);
  return conclude() === 'dmy' ? dayFirst : stageFinds(job, () => 'mdy');
}

export async function importFinds(
  context: Context,
  path: string,
  options: FindImportOptions,
  progress: Progress,
): Promise<FindImport> {
  const rejectsPath = resolve(
    options.rejects ?? join(context.settings.dataDir, 'rejects', `${basename(path)}.rejects.csv`),
  );
  if (rejectsPath === resolve(path)) throw new OperatorError('The rejects cannot be written over the file itself.');
  using file = await openDataFile(path, MAX_FILE_BYTES);
  using staging = openStaging();
  const tables = await findTablesOfFinds(file, basename(path), staging);
  // Never the file's name: everyone sees the source of a hidden find, and a file may be named for a place.
  const origin = { sourceName: options.source ?? file.title ?? 'Import', license: file.license };

  const reading = await stageInRightDateOrder(
    { context, file, tables, origin, staging, rejectsPath, progress },
    options.dateOrder,
  );
  const stored = await storeFinds(context, staging, options.dryRun ?? false, ({ added, known }) =>
    progress('Storing finds', added + known, reading.usable),
  );
  return { ...reading, ...stored, rejectsPath };
}
