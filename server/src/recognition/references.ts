import { Problem } from '@feltbog/core/api/problem';
import type { Db } from '../database/database.ts';
import { advanceRevision, cacheByRevision } from '../database/revisions.ts';
import type { Progress } from '../importing/progress.ts';
import type { Encoder } from './encoder.ts';
import { learnReferences, MIN_REFERENCE_SPECIES } from './scoring.ts';
import type { RecognitionTables } from './tables.ts';
import { MODEL_SPECIES, toFloats } from './vectors.ts';

const REVISION = 'recognitionReferences';

type Reference = RecognitionTables['recognitionReferences'];

export interface LabelledPhoto extends Pick<Reference, 'key' | 'scientificName'> {
  read(): Promise<Buffer | undefined>;
}

export const watchReferences = (db: Db) =>
  cacheByRevision(db, REVISION, async () => {
    const rows = await db.selectFrom('recognitionReferences').select(['scientificName', 'vector']).execute();
    const bySpecies = Map.groupBy(rows, ({ scientificName }) => scientificName);
    return learnReferences(
      MODEL_SPECIES.map(({ scientificName }) =>
        (bySpecies.get(scientificName) ?? []).map(({ vector }) => toFloats(vector)),
      ),
    );
  });

async function vectorOf(encoder: Encoder, photo: LabelledPhoto): Promise<Buffer | undefined> {
  const image = await photo.read();
  try {
    const look = image && (await encoder.look(image));
    return look && Buffer.from(look.vector.buffer, look.vector.byteOffset, look.vector.byteLength);
  } catch (error) {
    if (error instanceof Problem && error.status < 500) return undefined;
    throw error;
  }
}

/** Makes these photos the references of their origin. Only new ones are looked at. Gives a summary. */
export async function replaceReferences(
  db: Db,
  encoder: Encoder,
  origin: Reference['origin'],
  photos: LabelledPhoto[],
  progress: Progress,
): Promise<string> {
  const stored = await db
    .selectFrom('recognitionReferences')
    .select(['key', 'scientificName'])
    .where('origin', '=', origin)
    .execute();
  const label = ({ key, scientificName }: Omit<LabelledPhoto, 'read'>) => `${key} ${scientificName}`;
  const wanted = new Set(photos.map(label));
  for (const { key } of stored.filter((row) => !wanted.has(label(row))))
    await db.deleteFrom('recognitionReferences').where('key', '=', key).execute();

  const known = new Set(stored.map(label));
  const added = photos.filter((photo) => !known.has(label(photo)));
  let unreadable = 0;
  for (const [done, photo] of added.entries()) {
    progress('Learning from photos', done, added.length);
    const vector = await vectorOf(encoder, photo);
    if (!vector) unreadable++;
    else
      await db
        .insertInto('recognitionReferences')
        .values({ key: photo.key, origin, scientificName: photo.scientificName, vector })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
  await advanceRevision(db, REVISION);

  const species = await db.selectFrom('recognitionReferences').select('scientificName').distinct().execute();
  const effect =
    species.length < MIN_REFERENCE_SPECIES ? ` They are used once they cover ${MIN_REFERENCE_SPECIES}.` : '';
  return `${added.length - unreadable} new reference photos, ${unreadable} unreadable. References cover ${species.length} species.${effect}`;
}
