import type { AreaKind } from '@feltbog/core/areas/area';

/** A feature's attributes, by names in lower case. */
export type Fields = Map<string, unknown>;

/** A Shapefile can have junk after a NUL. */
export function textOf(fields: Fields, ...names: string[]): string | undefined {
  for (const name of names) {
    const value = fields.get(name);
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    const text = String(value).replace(/\0.*/s, '').replace(/\s+/g, ' ').trim();
    if (text) return text.toWellFormed().normalize();
  }
  return undefined;
}

export interface OfficialLayer {
  kind: AreaKind;
  nameFields: string[];
  /** `title` is the theme that the feature names, or else the names of its layer and file. */
  matches(fields: Fields, title: string): boolean;
  /** What tells two areas of the same name apart. */
  keyOf?(fields: Fields, name: string): string | undefined;
}

/** These layers share their fields, and differ in their title or in the prefix of their site codes. */
const international = (kind: AreaKind, sign: RegExp): OfficialLayer => ({
  kind,
  nameFields: ['objektnavn'],
  matches: (fields, title) => fields.has('objektnavn') && sign.test(`${textOf(fields, 'loc_ident')} ${title}`),
});

/** The layers of Danmarks Miljøportal, MiljøGIS and the national register of municipalities. */
const OFFICIAL_LAYERS: OfficialLayer[] = [
  {
    kind: 'protected',
    nameFields: ['fred_navn'],
    matches: (fields) => fields.has('fred_navn'),
    keyOf: (fields, name) => `${Number(textOf(fields, 'reg_nr')?.replace(/\D/g, '') ?? 0)} ${name}`,
  },
  {
    kind: 'paragraph3',
    nameFields: ['natyp_navn', 'a_type'],
    matches: (fields) => fields.has('natyp_navn') || (fields.has('a_type') && fields.has('sourcethm')),
    keyOf: (fields) => textOf(fields, 'objekt_id'),
  },
  {
    kind: 'reserve',
    nameFields: ['beken_navn', 'objektnavn'],
    matches: (fields, title) => fields.has('beken_navn') || (fields.has('objektnavn') && /reservat/i.test(title)),
  },
  international('ramsar', /ramsar/i),
  international('birdProtection', /^SPA|fugle/i),
  international('habitat', /^SAC|habitat/i),
  {
    kind: 'municipality',
    nameFields: ['komnavn', 'navn'],
    // Other layers name the municipality that each of their features is in.
    matches: (fields, title) =>
      fields.has('udenforkommuneinddeling') ||
      (fields.has('komkode') && fields.has('komnavn') && fields.size <= 3) ||
      (/\bkommune(r|inddeling)?\b/i.test(title) && fields.has('navn') && fields.has('regionskode')) ||
      (/^(dagi.*)?kommune(r|inddeling)?\b/i.test(title) && (fields.has('komnavn') || fields.has('kommunekode'))),
    keyOf: (fields) => textOf(fields, 'komkode', 'kommunekode', 'kode')?.replace(/^0+/, ''),
  },
];

export function officialLayerOf(fields: Fields, names: string): OfficialLayer | undefined {
  const title = textOf(fields, 'temanavn') ?? names;
  return OFFICIAL_LAYERS.find(({ matches }) => matches(fields, title));
}

/** Status 3 is in force. Status 0 is "not filled in", as on some of the §3 nature in force. */
const STATUSES_IN_FORCE = ['0', '3'];

export function isInForce(fields: Fields): boolean {
  const isPast = (field: string) => new Date((fields.get(field) as string | Date | null) ?? Number.NaN) < new Date();
  return (
    STATUSES_IN_FORCE.includes(textOf(fields, 'statuskode') ?? '0') &&
    !/forslag/i.test(textOf(fields, 'temanavn') ?? '') &&
    !isPast('systid_til') &&
    !isPast('gyldig_til')
  );
}
