import * as v from 'valibot';
import { PhotoSummary } from '../photos/photo.ts';
import { SpeciesSummary } from '../species/species.ts';

export const WEEKS_IN_YEAR = 53;

export const CreditedPhoto = v.object({
  ...PhotoSummary.entries,
  author: v.nullable(v.string()),
  source: v.nullable(v.pipe(v.object({ name: v.string(), link: v.string() }), v.description('Of a reference photo'))),
  observationId: v.nullable(v.string()),
});
export type CreditedPhoto = v.InferOutput<typeof CreditedPhoto>;

export const DescriptionSource = v.object({
  name: v.string(),
  link: v.nullable(v.string()),
  license: v.nullable(v.string()),
  modelWritten: v.boolean(),
});

export const SpeciesPage = v.object({
  ...SpeciesSummary.entries,
  taxonKey: v.nullable(v.pipe(v.string(), v.description('Its id in the list that it was last imported from'))),
  rank: v.string(),
  synonyms: v.array(v.string()),
  classification: v.array(v.object({ name: v.string(), rank: v.string() })),
  redList: v.nullable(v.string()),
  isProtected: v.nullable(v.boolean()),
  isInvasive: v.nullable(v.boolean()),
  description: v.nullable(v.pipe(v.string(), v.description('In Danish where there is a Danish text'))),
  descriptions: v.object({ da: v.optional(v.string()), en: v.optional(v.string()) }),
  descriptionSource: v.nullable(DescriptionSource),
  photoIds: v.array(v.string()),
  photos: v.array(CreditedPhoto),
  hasInfo: v.pipe(v.boolean(), v.description('It has a description or a photo')),
  findCount: v.number(),
  weeks: v.pipe(v.array(v.number()), v.description('Finds in ISO weeks 1 to 53, over all years')),
  squares: v.pipe(
    v.array(v.object({ code: v.string(), count: v.number() })),
    v.description('The finds that the map shows only as their 10 km square'),
  ),
});
export type SpeciesPage = v.InferOutput<typeof SpeciesPage>;
