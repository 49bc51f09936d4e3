import { buffer } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';
import wkx from 'wkx';
import { ZipFile } from 'yazl';

export function zipOf(files) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

const POLYGON = 5;
const NAME_BYTES = 60;

/** The .shp and .dbf of one polygon with one text field. */
export function shapefileOf(rings, field, name, encoding = 'utf8') {
  const starts = rings.map((_, index) => rings.slice(0, index).flat().length);
  const content = Buffer.concat(
    [
      Int32Array.of(POLYGON),
      new Float64Array(4),
      Int32Array.of(rings.length, rings.flat().length, ...starts),
      Float64Array.from(rings.flat(2)),
    ].map((numbers) => Buffer.from(numbers.buffer)),
  );
  const shp = Buffer.concat([Buffer.alloc(108), content]);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(POLYGON, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(content.length / 2, 104);

  const dbf = Buffer.concat([Buffer.alloc(65), Buffer.alloc(1 + NAME_BYTES, ' ')]);
  dbf.writeUInt8(3, 0);
  dbf.writeUInt32LE(1, 4);
  dbf.writeUInt16LE(65, 8);
  dbf.writeUInt16LE(1 + NAME_BYTES, 10);
  dbf.write(field, 32);
  dbf.write('C', 43);
  dbf.writeUInt8(NAME_BYTES, 48);
  dbf.write('\r', 64);
  dbf.write(name, 66, encoding);
  return { shp, dbf };
}

/** One feature in each layer. */
export function geoPackageOf(layers) {
  const database = new Sqlite(':memory:');
  database.exec(`
    create table gpkg_spatial_ref_sys (srs_id, definition);
    create table gpkg_geometry_columns (table_name, column_name, srs_id)`);
  for (const [layer, { properties, geometry }] of Object.entries(layers)) {
    const blob = Buffer.concat([
      Buffer.from('GP\0\x03'),
      Buffer.alloc(36),
      wkx.Geometry.parseGeoJSON(geometry).toWkb(),
    ]);
    const values = [blob, ...Object.values(properties)];
    database.exec(`create table ${layer} (geom, ${Object.keys(properties)})`);
    database.prepare(`insert into ${layer} values (${values.map(() => '?')})`).run(values);
    database.prepare(`insert into gpkg_geometry_columns values (?, 'geom', 0)`).run(layer);
  }
  return database.serialize();
}
