import { hash, randomBytes } from 'node:crypto';
import { squareIndices } from '@feltbog/core/atlas/grid';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { Db } from '../database/database.ts';
import { withoutDecimalZero } from '../importing/values.ts';
import { valueSetOnce } from '../installation/values.ts';
import type { Fields } from './columns.ts';

const UUID = /^(?:urn:uuid:)?([0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12})$/i;
const IMPORTED_FIND_ID = /^(urn:uuid:)?.{14}8.{4}8.{16}$/;
const MAX_ID_LENGTH = 500;
const KEY_LENGTH = 22;

export interface Identifiers {
  /** What the find's source calls it. */
  sourceId: string;
  /** One for each of its identifiers, that of `sourceId` first. */
  keys: string[];
  /** The ids that it has here if it came from this server's own export. */
  ownIds: string[];
}

interface Contents {
  speciesName: string;
  observedAt: number;
  lat: number;
  lon: number;
}

/** Whether a row is a Feltbog server's export of a find that it had imported. Those have UUIDs of version 8. */
export const isReexported = ({ occurrenceId }: Fields) =>
  IMPORTED_FIND_ID.test(occurrenceId) && UUID.test(occurrenceId);

const fingerprint = (...parts: unknown[]) => `sha256:${hash('sha256', JSON.stringify(parts), 'base64url')}`;

function normalized(identifier: string, { observedAt }: Contents): string {
  if (identifier.length > MAX_ID_LENGTH) return fingerprint(identifier);
  // Any number of data sets count their rows from 1.
  if (/^\d+$/.test(identifier)) return `${identifier}@${danishDate(observedAt)}`;
  return UUID.exec(identifier)?.[1]?.toLowerCase() ?? identifier.replace(/^http:/, 'https:');
}

/** A spreadsheet rounds a long number to 2.88957E+09, which many finds then share. */
const undamaged = (identifier: string) => (/^\d[.,]\d+E\+\d+$/i.test(identifier) ? '' : withoutDecimalZero(identifier));

/** The most lasting one first. */
function identifiersOf(row: Fields, contents: Contents): string[] {
  const { institution, collection, catalogNumber, arterLink } = row;
  const [occurrenceId, gbifId] = [undamaged(row.occurrenceId), undamaged(row.gbifId)];
  // A Feltbog export of an imported find has the source's id as its catalogue number.
  const original = isReexported(row) ? catalogNumber : '';
  const stated = occurrenceId || (/\/\/(www\.)?arter\.dk\/observation\//.test(arterLink) ? arterLink : '');
  const catalogued =
    !stated && catalogNumber && (institution || collection)
      ? `urn:catalog:${institution}:${collection}:${catalogNumber}`
      : '';
  const known = [original, stated, catalogued, gbifId && `gbif:${gbifId}`].filter(Boolean);
  if (known.length > 0) return known.map((identifier) => normalized(identifier, contents));
  const { speciesName, observedAt, lat, lon } = contents;
  return [fingerprint(speciesName, observedAt, lat, lon, row.count, row.observer, row.rowId, catalogNumber)];
}

/** Keys are keyed hashes, so that a hidden find cannot be looked up at its source by way of its id. */
export async function identifierReader(db: Db): Promise<(row: Fields, contents: Contents) => Identifiers> {
  const secret = await valueSetOnce(db, 'importedFindKey', randomBytes(16).toString('hex'));
  return (row, contents) => {
    const identifiers = identifiersOf(row, contents);
    return {
      sourceId: identifiers[0] as string,
      keys: identifiers.map((identifier) => hash('sha256', secret + identifier, 'hex').slice(0, KEY_LENGTH)),
      ownIds: identifiers.filter((identifier) => UUID.test(identifier)),
    };
  };
}

/**
 * A UUID of version 8. It starts with the year and the 10 km square, which everyone may know of a hidden find too, so
 * that finds that are stored together lie together in the indexes.
 */
export function newFindId(key: string, { observedOn, atlasSquare }: { observedOn: string; atlasSquare: string }) {
  const { column, row } = squareIndices(atlasSquare);
  const start = ((Number(observedOn.slice(0, 4)) * 1000 + row) * 100 + column).toString(16).padStart(8, '0');
  return `${start}-${key.slice(0, 4)}-8${key.slice(4, 7)}-8${key.slice(7, 10)}-${key.slice(10)}`;
}
