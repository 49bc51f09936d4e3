import type { FindRecord } from '../columns.ts';
import type { Writer } from './writer.ts';

const toFeature = (record: FindRecord) =>
  JSON.stringify({
    type: 'Feature',
    id: record.occurrenceID,
    geometry: { type: 'Point', coordinates: [record.decimalLongitude, record.decimalLatitude] },
    properties: record,
  });

export const writeGeoJson: Writer = async function* (batches) {
  yield '{"type":"FeatureCollection","name":"finds","features":[';
  let separator = '\n';
  for await (const records of batches) {
    yield separator + records.map(toFeature).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
};
