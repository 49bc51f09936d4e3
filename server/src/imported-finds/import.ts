import { basename, join, resolve } from 'node:path';
import type { Context } from '../context.ts';
import { type DataFile, openDataFile } from '../importing/data-file.ts';
import type { Progress } from '../importing/progress.ts';
import { fieldReader, isShifted, type Table } from '../importing/table.ts';
import { OperatorError } from '../operator-error.ts';
import { importSpeciesList } from '../species/import.ts';
import { FINDS_SOURCE } from '../species/list.ts';
import { COLUMNS } from './columns.ts';
import { watchDateOrder } from './date-order.ts';
import type { DateOrder, OrderOf } from './dates.ts';
import { openEvents } from './events.ts';
import { findTablesOfFinds } from './find-tables.ts';
import { openRejects, type Reject } from './rejects.ts';
import { findReader, type Origin, type ReadFind } from './rows.ts';
import { type NewSpecies, UNKNOWN_SPECIES } from './species-names.ts';
import { openStaging, type Staging } from './staging.ts';
import { type Stored, storeFinds } from './storing.ts';

const MAX_FILE_BYTES = 200 * 1024 ** 3;
const MAX_NAMED_SPECIES = 5;
const MAX_BATCH_ROWS = 1000;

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
  newSpecies: number;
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

/** Short rows come by the ten thousand, and an archive's defaults or events can make each of them long. */
async function* smallBatches(table: Table) {
  for await (const rows of table.batches())
    for (let start = 0; start < rows.length; start += MAX_BATCH_ROWS) yield rows.slice(start, start + MAX_BATCH_ROWS);
}

async function stageFinds(
  { context, file, tables, origin, staging, rejectsPath, progress }: Job,
  orderOf: OrderOf,
  newSpecies?: NewSpecies,
): Promise<Reading> {
  const toFind = await findReader(context, origin, orderOf, newSpecies);
  await using rejects = openRejects(rejectsPath);
  const reading: Reading = { usable: 0, rejected: rejects.counts, unknownSpecies: new Set() };
  await staging.clear();
  for (const table of tables) {
    const readFields = fieldReader(table.headings, COLUMNS);
    for await (const rows of smallBatches(table)) {
      const usable: ReadFind[] = [];
      const unusable: Reject[] = [];
      for (const row of rows) {
        const fields = readFields(row.cells);
        const outcome = isShifted(row, table) ? 'more cells than the header' : toFind(fields);
        if (outcome === UNKNOWN_SPECIES && reading.unknownSpecies.size < MAX_NAMED_SPECIES)
          reading.unknownSpecies.add(fields.name);
        if (typeof outcome === 'string') unusable.push({ ...row, reason: outcome });
        else usable.push(outcome);
      }
      reading.usable += usable.length;
      await staging.addFinds(usable);
      await rejects.add(table, unusable);
      progress('Reading finds', file.position.done, file.position.total);
    }
  }
  return reading;
}

/** The file is read again if its dates prove to have the month first, or once its species have been added. */
async function stageAndAddSpecies(job: Job, options: FindImportOptions) {
  const { context, progress } = job;
  const { starterOnly } = await context.catalog();
  let newSpecies: NewSpecies = new Map();
  const stage = (orderOf: OrderOf) => {
    newSpecies = new Map();
    return stageFinds(job, orderOf, starterOnly ? newSpecies : undefined);
  };

  const watched = watchDateOrder();
  let reading = await stage(options.dateOrder ? () => options.dateOrder as DateOrder : watched.orderOf);
  const order = options.dateOrder ?? watched.conclude();
  if (order === 'mdy' && !options.dateOrder) reading = await stage(() => order);

  if (newSpecies.size > 0 && !options.dryRun) {
    const species = [...newSpecies.values()].map(({ listed }) => listed);
    await importSpeciesList(
      context,
      { source: FINDS_SOURCE, isNational: false, species, skipped: new Map() },
      progress,
    );
    reading = await stageFinds(job, () => order);
  }
  return { reading, newSpecies };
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
  using events = openEvents();
  const tables = await findTablesOfFinds(file, basename(path), events);
  await using staging = openStaging();
  // Never the file's name: it may be named for a hidden place.
  const origin = { sourceName: options.source ?? file.title ?? 'Import', license: file.license };

  const job = { context, file, tables, origin, staging, rejectsPath, progress };
  const { reading, newSpecies } = await stageAndAddSpecies(job, options);
  const stored = await storeFinds(context, {
    staging,
    total: reading.usable,
    dryRun: options.dryRun ?? false,
    standIns: new Map(newSpecies.values().map(({ standIn }) => [Number(standIn.id), standIn])),
    progress,
  });
  return { ...reading, ...stored, newSpecies: newSpecies.size, rejectsPath };
}
