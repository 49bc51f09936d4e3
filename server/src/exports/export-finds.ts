import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { ExportFormat } from '@feltbog/core/exports/formats';
import type { Context } from '../context.ts';
import { logAction } from '../moderation/log.ts';
import type { FindRecord } from './columns.ts';
import { writeCsv } from './formats/csv.ts';
import { writeDarwinCore } from './formats/darwin-core.ts';
import { writeGeoJson } from './formats/geojson.ts';
import { writeGeoPackage } from './formats/geopackage.ts';
import type { Writer } from './formats/writer.ts';
import { writeXlsx } from './formats/xlsx.ts';
import { publisherOf } from './publisher.ts';
import type { Selection } from './selection.ts';

const writers: Record<ExportFormat, Writer> = {
  csv: writeCsv,
  xlsx: writeXlsx,
  geojson: writeGeoJson,
  gpkg: writeGeoPackage,
  zip: writeDarwinCore,
};

export interface ExportJob {
  selection: Selection;
  format: ExportFormat;
  /** Null for a visitor or the command line. */
  actorId: string | null;
}

/** The chunks of a file. An export with exact places is logged before the first of them exists. */
export async function exportFinds(
  { db, settings, identity }: Context,
  { selection: { exact, filter }, format, actorId }: ExportJob,
  records: AsyncIterable<FindRecord[]>,
) {
  if (exact) {
    const conditions = Object.entries(filter).flatMap(([name, value]) =>
      value && name !== 'places' ? `${name}=${value}` : [],
    );
    await logAction(db, { action: 'exactExport', actorId, detail: [format, ...conditions].join(' ') });
  }
  return writers[format](records, {
    date: danishDate(Date.now()),
    datasetId: identity.id,
    publisher: publisherOf(settings),
    ownFindsOnly: filter.origin === 'own',
  });
}
