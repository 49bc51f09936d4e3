import {
  dot,
  MODEL_SPECIES,
  mean,
  somethingElseVectors,
  speciesVectors,
  unit,
  type Vector,
  weightedSum,
} from './vectors.ts';

// Fitted for the likelihood of labelled photos; docs/recognition.md has the method.
const LOGITS_PER_COSINE = 139.5;
const RARITY_PENALTIES: Record<string, number> = { common: 0, local: 1.25, stray: 1.62 };
const SOMETHING_ELSE_PENALTY = 3.41;

const TEXT_WEIGHT = 0.8;
const REFERENCE_WEIGHT = 14;
/** A species' name and description count as this many photos. */
const TEXT_AS_PHOTOS = 5;
/** With fewer species, the mean reference photo says too little about butterfly photos in general. */
export const MIN_REFERENCE_SPECIES = 20;

const SURELY_SOMETHING_ELSE = 0.99;

export interface References {
  centre: Vector;
  directions: Vector[];
}

/** How each species' photos differ from butterfly photos in general. Takes the photos in the order of MODEL_SPECIES. */
export function learnReferences(photosBySpecies: Vector[][]): References | undefined {
  const pictured = photosBySpecies.filter((photos) => photos.length > 0);
  if (pictured.length < MIN_REFERENCE_SPECIES) return undefined;
  const centre = mean(pictured.map(mean));
  const textCentre = mean(speciesVectors);
  const directions = speciesVectors.map((text, index) => {
    const photos = photosBySpecies[index] ?? [];
    return unit(
      weightedSum([
        ...photos.map((photo): [number, Vector] => [1, photo]),
        [-photos.length, centre],
        [TEXT_AS_PHOTOS, text],
        [-TEXT_AS_PHOTOS, textCentre],
      ]),
    );
  });
  return { centre, directions };
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/**
 * The confidence in each of MODEL_SPECIES, or none if the photo shows something else. It is the probability squared:
 * at a plain probability of one half or more, one answer in five is still wrong.
 */
export function confidences(photo: Vector, references?: References): number[] {
  const logits = speciesVectors.map(
    (text, index) =>
      LOGITS_PER_COSINE * dot(text, photo) - (RARITY_PENALTIES[MODEL_SPECIES[index]?.abundance ?? ''] ?? 0),
  );
  const asButterfly = total(logits.map(Math.exp));
  const asSomethingElse = total(
    somethingElseVectors.map((text) => Math.exp(LOGITS_PER_COSINE * dot(text, photo) - SOMETHING_ELSE_PENALTY)),
  );
  const butterflyProbability = asButterfly / (asButterfly + asSomethingElse);
  if (1 - butterflyProbability > SURELY_SOMETHING_ELSE) return [];

  const sharpened = references?.directions.map(
    (direction, index) =>
      TEXT_WEIGHT * (logits[index] as number) +
      REFERENCE_WEIGHT * (dot(direction, photo) - dot(direction, references.centre)),
  );
  const weights = (sharpened ?? logits).map(Math.exp);
  const sum = total(weights);
  return weights.map((weight) => ((butterflyProbability * weight) / sum) ** 2);
}
