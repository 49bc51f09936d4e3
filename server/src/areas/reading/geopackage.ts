import Sqlite from 'better-sqlite3';
import wkx from 'wkx';
import { OperatorError } from '../../operator-error.ts';
import type { RawFeature } from './feature.ts';

const HEADER_BYTES = 8;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

interface Layer {
  layer: string;
  geometryColumn: string;
  definition: string | null;
}

const LAYERS = `
  select table_name as layer, column_name as geometryColumn, definition
  from gpkg_geometry_columns left join gpkg_spatial_ref_sys using (srs_id)`;

/** A geometry is a header, an envelope whose size the header's flags give, and then WKB. */
function readGeometry(blob: unknown, layer: string) {
  if (!Buffer.isBuffer(blob)) return null;
  try {
    const envelope = ENVELOPE_BYTES[(blob.readUInt8(3) >> 1) & 7] ?? 0;
    return wkx.Geometry.parse(blob.subarray(HEADER_BYTES + envelope)).toGeoJSON();
  } catch {
    throw new OperatorError(`The layer ${layer} has a damaged or curved geometry. Save it with plain polygons.`);
  }
}

export function* readGeoPackage(path: string, name: string): Generator<RawFeature> {
  const database = new Sqlite(path, { readonly: true });
  try {
    database.pragma('trusted_schema = off');
    for (const { layer, geometryColumn, definition } of database.prepare<[], Layer>(LAYERS).all()) {
      const crs = definition && definition !== 'undefined' ? definition : undefined;
      const rows = database.prepare<[], Record<string, unknown>>(`select * from "${layer.replaceAll('"', '""')}"`);
      for (const { [geometryColumn]: blob, ...properties } of rows.iterate()) {
        yield { layer, properties, geometry: readGeometry(blob, layer), crs };
      }
    }
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    throw new OperatorError(`${name} is not a readable GeoPackage: ${error.message}`);
  } finally {
    database.close();
  }
}
