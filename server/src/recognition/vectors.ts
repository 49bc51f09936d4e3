import { readFileSync } from 'node:fs';
import manifest from './model/model.json' with { type: 'json' };

export type Vector = Float32Array;

export const MODEL_SPECIES = manifest.species;

export const rowsOf = (data: Float32Array): Vector[] =>
  Array.from({ length: data.length / manifest.dimensions }, (_, row) =>
    data.subarray(row * manifest.dimensions, (row + 1) * manifest.dimensions),
  );

export const toFloats = (bytes: Uint8Array) => new Float32Array(Uint8Array.from(bytes).buffer);

const textVectors = rowsOf(toFloats(readFileSync(new URL('./model/text-vectors.f32', import.meta.url))));

/** In the order of MODEL_SPECIES. */
export const speciesVectors = textVectors.slice(0, MODEL_SPECIES.length);

/** Moths, caterpillars, foreign butterflies, plants, blank pictures and the like. */
export const somethingElseVectors = textVectors.slice(MODEL_SPECIES.length);

export function dot(a: Vector, b: Vector): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] as number) * (b[index] as number);
  return sum;
}

export const weightedSum = (terms: [weight: number, vector: Vector][]): Vector =>
  Float32Array.from({ length: manifest.dimensions }, (_, index) =>
    terms.reduce((sum, [weight, vector]) => sum + weight * (vector[index] as number), 0),
  );

export const mean = (vectors: Vector[]) => weightedSum(vectors.map((vector) => [1 / vectors.length, vector]));

export const unit = (vector: Vector) => weightedSum([[1 / Math.sqrt(dot(vector, vector)), vector]]);
