export type Cell = string | number | null;

interface Column {
  type: 'text' | 'integer' | 'real';
  /** The vocabulary that the heading is a term of: Darwin Core, Dublin Core or none. */
  terms: 'dwc' | 'dc' | null;
}

const text = { type: 'text', terms: 'dwc' } as const;
const integer = { type: 'integer', terms: 'dwc' } as const;
const real = { type: 'real', terms: 'dwc' } as const;
const dublinCore = { type: 'text', terms: 'dc' } as const;
const ours = { type: 'text', terms: null } as const;
const ourFlag = { type: 'integer', terms: null } as const;

/** The columns of every format, in order. */
export const COLUMNS = {
  occurrenceID: text,
  vernacularName: text,
  scientificName: text,
  speciesGroup: ours,
  redListCategory: ours,
  isProtected: ourFlag,
  isInvasive: ourFlag,
  eventDate: text,
  eventTime: text,
  individualCount: integer,
  lifeStage: text,
  decimalLatitude: real,
  decimalLongitude: real,
  coordinateUncertaintyInMeters: integer,
  atlasSquare: ours,
  identificationVerificationStatus: text,
  recordedBy: text,
  occurrenceRemarks: text,
  informationWithheld: text,
  dataGeneralizations: text,
  datasetName: text,
  catalogNumber: text,
  references: dublinCore,
  license: dublinCore,
  year: integer,
  month: integer,
  day: integer,
  taxonRank: text,
  kingdom: text,
  family: text,
  basisOfRecord: text,
  occurrenceStatus: text,
  countryCode: text,
  geodeticDatum: text,
} satisfies Record<string, Column>;

export type Heading = keyof typeof COLUMNS;
export const HEADINGS = Object.keys(COLUMNS) as Heading[];

/** One find, as one row of a file. */
export type FindRecord = Record<Heading, Cell> & { decimalLatitude: number; decimalLongitude: number };
