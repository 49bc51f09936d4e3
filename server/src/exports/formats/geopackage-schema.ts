import { COLUMNS, HEADINGS } from '../columns.ts';

export const UTM_32N = 25832;

const geographic = (name: string, datum: string, spheroid: string, code: number) =>
  `GEOGCS["${name}",DATUM["${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433],AUTHORITY["EPSG","${code}"]]`;

const WGS_84 = geographic('WGS 84', 'WGS_1984', '"WGS 84",6378137,298.257223563', 4326);
const ETRS_89 = geographic(
  'ETRS89',
  'European_Terrestrial_Reference_System_1989',
  '"GRS 1980",6378137,298.257222101',
  4258,
);
const ETRS_89_UTM_32N = `PROJCS["ETRS89 / UTM zone 32N",${ETRS_89},PROJECTION["Transverse_Mercator"],PARAMETER["latitude_of_origin",0],PARAMETER["central_meridian",9],PARAMETER["scale_factor",0.9996],PARAMETER["false_easting",500000],PARAMETER["false_northing",0],UNIT["metre",1],AXIS["Easting",EAST],AXIS["Northing",NORTH],AUTHORITY["EPSG","${UTM_32N}"]]`;

const SQL_TYPES = { text: 'TEXT', integer: 'MEDIUMINT', real: 'REAL' };

/** An empty GeoPackage 1.3 with one layer of points. The standard prescribes the three gpkg_ tables to the letter. */
export const GEOPACKAGE_SCHEMA = `
  pragma application_id = 0x47504B47;
  pragma user_version = 10300;

  create table gpkg_spatial_ref_sys (
    srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY, organization TEXT NOT NULL,
    organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT
  );
  insert into gpkg_spatial_ref_sys values
    ('Undefined Cartesian', -1, 'NONE', -1, 'undefined', null),
    ('Undefined geographic', 0, 'NONE', 0, 'undefined', null),
    ('WGS 84', 4326, 'EPSG', 4326, '${WGS_84}', null),
    ('ETRS89 / UTM zone 32N', ${UTM_32N}, 'EPSG', ${UTM_32N}, '${ETRS_89_UTM_32N}', null);

  create table gpkg_contents (
    table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE, description TEXT DEFAULT '',
    last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER REFERENCES gpkg_spatial_ref_sys(srs_id)
  );
  insert into gpkg_contents (table_name, data_type, identifier, last_change, srs_id)
    values ('finds', 'features', 'finds', '', ${UTM_32N});

  create table gpkg_geometry_columns (
    table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents(table_name), column_name TEXT NOT NULL,
    geometry_type_name TEXT NOT NULL, srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys(srs_id),
    z TINYINT NOT NULL, m TINYINT NOT NULL, PRIMARY KEY (table_name, column_name)
  );
  insert into gpkg_geometry_columns values ('finds', 'geom', 'POINT', ${UTM_32N}, 0, 0);

  create table finds (
    fid INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, geom POINT,
    ${HEADINGS.map((heading) => `"${heading}" ${SQL_TYPES[COLUMNS[heading].type]}`).join(', ')}
  );
`;
