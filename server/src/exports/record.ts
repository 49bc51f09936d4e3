import { squareCentre } from '@feltbog/core/atlas/grid';
import type { Observation } from '@feltbog/core/observations/observation';
import type { Point } from '@feltbog/core/observations/position';
import { groupName } from '@feltbog/core/species/groups';
import { observedMonth } from '../observations/visibility.ts';
import type { FindRecord } from './columns.ts';
import { licenseAddress } from './licenses.ts';
import type { Scanned } from './scan.ts';
import type { Taxonomy } from './taxonomy.ts';
import { timeOfDay } from './time-of-day.ts';

export const RECORD_SOURCE_COLUMNS = [
  'ownerId',
  'speciesId',
  'groupId',
  'status',
  'observedAt',
  'observedOn',
  'timePrecision',
  'accuracyM',
  'count',
  'lifeStage',
  'note',
  'hidden',
  'sourceName',
  'sourceId',
  'sourceLink',
  'license',
  'atlasSquare',
] as const;

export type ExportedFind = Scanned<(typeof RECORD_SOURCE_COLUMNS)[number]>;

/** From the centre of a 10 km square to its corners. */
const SQUARE_UNCERTAINTY_M = 7072;

const WITHHELD = {
  generalised: 'Hidden place: position, day, observer, count and remarks are withheld',
  square: 'The position is withheld until the find has a species',
};
const CONFIDENTIAL = 'Hidden place, given exactly here: do not pass it on';

const centres = new Map<string, Point>();

function centreOf(square: string): Point {
  const centre = centres.get(square) ?? squareCentre(square);
  centres.set(square, centre);
  return centre;
}

const toCentimetres = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** Darwin Core forbids an uncertainty of 0. */
const uncertaintyOf = ({ accuracyM }: ExportedFind) => (accuracyM === null ? null : Math.max(1, Math.ceil(accuracyM)));

export interface Related {
  taxonomy: Taxonomy | undefined;
  observer: string | undefined;
  /** The website's address, if it is known. */
  siteUrl: string | undefined;
}

export function toRecord(find: ExportedFind, view: Observation['view'], related: Related): FindRecord {
  const { taxonomy, observer, siteUrl } = related;
  const isExact = view === 'exact';
  // What a hidden find withholds is read through `open` alone.
  const open = view === 'generalised' ? undefined : find;
  const hasDay = open?.timePrecision === 'time' || open?.timePrecision === 'day';
  const date = hasDay ? open.observedOn : observedMonth(find);
  const { lat, lon } = isExact ? find : centreOf(find.atlasSquare);
  const isOwn = find.sourceName === null;
  return {
    occurrenceID: find.id,
    vernacularName: taxonomy?.danishName ?? null,
    scientificName: taxonomy?.scientificName ?? null,
    speciesGroup: groupName(taxonomy?.groupId ?? find.groupId).da,
    redListCategory: taxonomy?.redList ?? null,
    isProtected: taxonomy?.isProtected ?? null,
    isInvasive: taxonomy?.isInvasive ?? null,
    eventDate: date,
    eventTime: open?.timePrecision === 'time' ? timeOfDay(open.observedAt) : null,
    individualCount: open?.count ?? null,
    lifeStage: open?.lifeStage === 'young' ? 'juvenile' : (open?.lifeStage ?? null),
    decimalLatitude: toCentimetres(lat),
    decimalLongitude: toCentimetres(lon),
    coordinateUncertaintyInMeters: isExact ? uncertaintyOf(find) : SQUARE_UNCERTAINTY_M,
    atlasSquare: find.atlasSquare,
    identificationVerificationStatus: find.status,
    recordedBy: (open && observer) ?? null,
    occurrenceRemarks: open?.note ?? null,
    informationWithheld: isExact ? (find.hidden ? CONFIDENTIAL : null) : WITHHELD[view],
    dataGeneralizations: isExact ? null : `Position moved to the centre of the 10 km square ${find.atlasSquare}`,
    // A source may be named after a place or a person.
    datasetName: isOwn ? 'Feltbog' : (open?.sourceName ?? 'Imported'),
    catalogNumber: open?.sourceId ?? null,
    references: isOwn && siteUrl ? `${siteUrl}/observations/${find.id}` : (open?.sourceLink ?? null),
    license: licenseAddress(find.license),
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)) || null,
    day: Number(date.slice(8)) || null,
    taxonRank: taxonomy?.rank ?? null,
    kingdom: taxonomy?.kingdom ?? null,
    family: taxonomy?.family ?? null,
    // An imported find may as well be a museum specimen.
    basisOfRecord: isOwn ? 'HumanObservation' : 'Occurrence',
    occurrenceStatus: 'present',
    countryCode: 'DK',
    geodeticDatum: 'EPSG:4326',
  };
}
