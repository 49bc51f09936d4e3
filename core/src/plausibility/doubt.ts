import * as v from 'valibot';

/** A plain reason to look twice at a find. It never blocks or decides anything. */
export const Doubt = v.variant('kind', [
  v.object({ kind: v.literal('season') }),
  v.object({
    kind: v.literal('range'),
    distanceKm: v.pipe(v.number(), v.description('To the nearest known square, centre to centre')),
  }),
  v.object({
    kind: v.literal('count'),
    usualMax: v.pipe(v.number(), v.description('99 in 100 finds have no higher count')),
  }),
  v.object({ kind: v.literal('accuracy'), accuracyM: v.number() }),
  v.object({
    kind: v.literal('duplicate'),
    findId: v.pipe(v.string(), v.description('Another find by the same observer')),
  }),
  v.object({ kind: v.literal('redListed'), category: v.string() }),
  v.object({ kind: v.literal('rare') }),
  v.object({ kind: v.literal('recognition') }),
  v.object({
    kind: v.literal('disputed'),
    suggestedName: v.pipe(v.string(), v.description('Danish if the species has a Danish name')),
  }),
]);
export type Doubt = v.InferOutput<typeof Doubt>;
