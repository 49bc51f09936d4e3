/** Each format, by its file ending, with its media type. `zip` is a Darwin Core Archive. */
export const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
  gpkg: 'application/geopackage+sqlite3',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

export type ExportFormat = keyof typeof MEDIA_TYPES;
export const EXPORT_FORMATS = Object.keys(MEDIA_TYPES) as ExportFormat[];

export const exportFileName = (format: ExportFormat, date: string, exact: boolean) =>
  `feltbog-${date}${exact ? '-confidential' : ''}.${format}`;
