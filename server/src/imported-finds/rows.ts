import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import { CLOCK_TOLERANCE_MS, EARLIEST_FIND, type LifeStage, MAX_NOTE_LENGTH } from '@feltbog/core/observations/fields';
import type { Context } from '../context.ts';
import { flag } from '../database/columns.ts';
import { licenseName } from '../importing/license.ts';
import { readYesNo } from '../importing/values.ts';
import { derivedColumns } from '../observations/derived-columns.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { Fields } from './columns.ts';
import { type OrderOf, readTime } from './dates.ts';
import { type Identifiers, identifierReader, isReexported, newFindId } from './identifiers.ts';
import { readAmount, readPlace } from './places.ts';
import { type NewSpecies, speciesReader } from './species-names.ts';

export type ImportedFind = ReturnType<typeof derivedColumns> &
  Pick<
    ObservationRow,
    | 'id'
    | 'sourceId'
    | 'speciesId'
    | 'status'
    | 'observedAt'
    | 'timePrecision'
    | 'lat'
    | 'lon'
    | 'accuracyM'
    | 'count'
    | 'lifeStage'
    | 'note'
    | 'hidePlace'
    | 'sourceName'
    | 'sourceLink'
    | 'license'
  >;

export interface ReadFind {
  find: ImportedFind;
  identifiers: Identifiers;
}

/** For the rows that do not say. */
export interface Origin {
  sourceName: string;
  license?: string;
}

const MAX_COUNT = 2 ** 31 - 1;
const MAX_LINK_LENGTH = 2000;
const MAX_SOURCE_NAME_LENGTH = 300;

const VALIDATED = /^(approved|accepted|confirmed|validated|verified|research|godkendt|\S*valideret|1$|ja$|yes$|true$)/i;
const REFUTED = /^(rejected|incorrect|not accepted|invalid|afvist|underkendt|forkert|fejlbestemt)/i;
const LIFE_STAGES: [LifeStage, RegExp][] = [
  ['adult', /^(adult|imago|voksen)/i],
  ['young', /^(juvenil|larv|nymp|nymfe|young|unge|tadpole|haletudse|caterpillar|immature|pullus|chick)/i],
  ['pupa', /^(pupa|puppe|chrysalis)/i],
  ['egg', /^(egg|æg|spawn)/i],
];

function readCount(row: Fields): number {
  return readAmount(row.count || (/^individ/i.test(row.quantityType) ? row.quantity : ''), row);
}

function whyNoFind(row: Fields, count: number): string | undefined {
  if (count === 0 || /^(absent|not ?detected|fravær|ikke fundet)/i.test(row.presence)) return 'a record of absence';
  if (/^(fossil|living)/i.test(row.basis) || /^(captive|cultivated)/i.test(row.establishment))
    return 'a fossil, or not wild';
  // Such a row keeps its source's id secret, so nothing could tell whether the find is here already.
  if (row.generalised && isReexported(row)) return 'a generalised copy of a find from another source';
  return REFUTED.test(row.verification) ? 'rejected by its source' : undefined;
}

const isObscured = ({ withheld, generalised, obscured }: Fields) =>
  [withheld, generalised, obscured].some((text) => text !== '' && readYesNo(text) !== false);

function linkOf({ link, occurrenceId, gbifId }: Fields): string | null {
  const stated = [link, occurrenceId].find((text) => text.length <= MAX_LINK_LENGTH && /^https?:\/\/\S+$/i.test(text));
  return stated ?? (/^\d{1,20}$/.test(gbifId) ? `https://www.gbif.org/occurrence/${gbifId}` : null);
}

/** Spreadsheet-safe files put an apostrophe before what looks like a formula. */
const freeText = (text: string, maxLength: number) =>
  text
    .replace(/^'(?=[=+@-])/, '')
    .replaceAll('\r\n', '\n')
    .slice(0, maxLength)
    .toWellFormed()
    .normalize('NFC');

/** For a column that is the same in row after row. */
function keepingLast(read: (text: string) => string) {
  let last: { text: string; value: string } | undefined;
  return (text: string) => {
    if (last?.text !== text) last = { text, value: read(text) };
    return last.value;
  };
}

/** Gives a function that makes a find of a row, or gives the reason why it cannot be used. */
export async function findReader(
  { db, catalog }: Pick<Context, 'db' | 'catalog'>,
  origin: Origin,
  orderOf: OrderOf,
  newSpecies?: NewSpecies,
) {
  const speciesOf = speciesReader(await catalog(), newSpecies);
  const identify = await identifierReader(db);
  const sourceNameOf = keepingLast((text) => freeText(text, MAX_SOURCE_NAME_LENGTH));
  const licenseNameOf = keepingLast(licenseName);
  const latest = Date.now() + CLOCK_TOLERANCE_MS;

  return (row: Fields): ReadFind | string => {
    const time = readTime(row, orderOf);
    const place = readPlace(row);
    if (typeof place === 'string') return place;
    if (typeof time === 'string') return time;
    if (time.observedAt < EARLIEST_FIND - DAY_MS / 2) return 'a date before 1800';
    if (time.observedAt > latest) return 'a date in the future';
    const count = readCount(row);
    const species = whyNoFind(row, count) ?? speciesOf(row);
    if (typeof species === 'string') return species;

    const { observedAt, timePrecision } = time;
    const { lat, lon, accuracyM } = place;
    const sourceName = sourceNameOf(row.sourceName || origin.sourceName);
    const derived = derivedColumns({ lat, lon, accuracyM, observedAt, timePrecision, sourceName });
    const identifiers = identify(row, { speciesName: row.name, observedAt, lat, lon });
    const license = row.license || origin.license;
    const find: ImportedFind = {
      id: newFindId(identifiers.keys[0] as string, derived),
      speciesId: Number(species.id),
      status: VALIDATED.test(row.verification) ? 'approved' : 'identified',
      observedAt,
      timePrecision,
      lat,
      lon,
      accuracyM,
      count: Number.isInteger(count) && count > 0 && count <= MAX_COUNT ? count : null,
      lifeStage: (row.lifeStage && LIFE_STAGES.find(([, words]) => words.test(row.lifeStage))?.[0]) || null,
      note: row.note ? freeText(row.note, MAX_NOTE_LENGTH) : null,
      hidePlace: flag(isObscured(row)),
      sourceName,
      sourceId: identifiers.sourceId,
      sourceLink: linkOf(row),
      license: license ? licenseNameOf(license) : null,
      atlasSquare: derived.atlasSquare,
      observedOn: derived.observedOn,
      calendarDay: derived.calendarDay,
      week: derived.week,
      cell: derived.cell,
    };
    return { find, identifiers };
  };
}
