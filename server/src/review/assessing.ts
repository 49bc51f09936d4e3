import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { flag } from '../database/columns.ts';
import { readRevision } from '../database/revisions.ts';
import { SENSITIVE_LIST_LOCK } from '../hiding/sensitive-list.ts';
import { readValue, writeValue } from '../installation/values.ts';
import { photosOf } from '../photos/attachments.ts';
import { doubtsAboutStored } from '../plausibility/doubts.ts';
import { SPECIES_REVISION } from '../species/generations.ts';
import {
  type AssessedRow,
  type Assessment,
  awaitsAssessment,
  awaitsReview,
  doubtLevel,
  findAssessed,
  withAssessments,
} from './queue-columns.ts';

const BATCH_SIZE = 100;
const ASSESSED_AGAINST = 'queueAssessedAgainst';

const differs = (find: AssessedRow, assessment: Assessment) =>
  Object.entries(assessment).some(([column, value]) => find[column as keyof Assessment] !== value);

/** Stores the doubts about some finds, and gives the finds with them. One that changes meanwhile is left for later. */
export async function assess(context: Context, finds: AssessedRow[]): Promise<AssessedRow[]> {
  const photos = await photosOf(
    context.db,
    finds.map(({ id }) => id),
  );
  const assessed: { find: AssessedRow; assessment: Assessment }[] = [];
  for (const find of finds) {
    // SQLite answers without a turn of the event loop, so requests would wait for the whole batch.
    await setImmediate();
    const hasPhoto = photos.some(({ observationId }) => observationId === find.id);
    const doubts = await doubtsAboutStored(context, find, hasPhoto);
    assessed.push({
      find,
      assessment: {
        doubts: JSON.stringify(doubts),
        doubtLevel: doubtLevel(doubts),
        hasPhoto: flag(hasPhoto),
        assessedVersion: find.version,
      },
    });
  }

  const changed = assessed.filter(({ find, assessment }) => differs(find, assessment));
  if (changed.length > 0) {
    await context.db.transaction().execute(async (trx) => {
      // Hiding a species also writes many finds at once, and the two could deadlock.
      await context.lock(trx, SENSITIVE_LIST_LOCK, 'shared');
      for (const { find, assessment } of changed) {
        await withAssessments(trx)
          .updateTable('observations')
          .set(assessment)
          .where('id', '=', find.id)
          .where('version', '=', find.version)
          .where('assessedVersion', '=', find.assessedVersion)
          .execute();
      }
    });
  }
  return assessed.map(({ find, assessment }) => ({ ...find, ...assessment }));
}

const unassessed = ({ db }: Context, limit: number) =>
  withAssessments(db)
    .selectFrom('observations')
    .selectAll()
    .where(awaitsAssessment)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit)
    .execute();

/** Assesses what has come in over the last moments. A larger backlog is left to `assessQueue`. */
export async function assessLatest(context: Context) {
  const finds = await unassessed(context, BATCH_SIZE + 1);
  if (finds.length <= BATCH_SIZE) await assess(context, finds);
}

/** Species by species, so that each is learnt once. */
async function reassessAll(context: Context, signal?: AbortSignal) {
  const queue = withAssessments(context.reader).selectFrom('observations').where(awaitsReview);
  const speciesIds = (await queue.select('speciesId').distinct().execute()).map(({ speciesId }) => speciesId);
  while (speciesIds.length > 0) {
    const ofSome = queue.select('id').where('speciesId', 'in', speciesIds.splice(0, BATCH_SIZE)).orderBy('speciesId');
    const ids = (await ofSome.execute()).map(({ id }) => id);
    while (ids.length > 0) {
      signal?.throwIfAborted();
      await assess(context, await findAssessed(context.db, ids.splice(0, BATCH_SIZE)));
      await context.letOthersWrite();
    }
  }
}

/** Assesses every new or edited find in the queue, and all of them if finds or species have been imported since. */
export async function assessQueue(context: Context, signal?: AbortSignal) {
  const { db } = context;
  const held = `${await readRevision(db, 'finds')}/${await readRevision(db, SPECIES_REVISION)}`;
  if ((await readValue(db, ASSESSED_AGAINST)) !== held) {
    await reassessAll(context, signal);
    await writeValue(db, ASSESSED_AGAINST, held);
  }
  for (let finds = await unassessed(context, BATCH_SIZE); finds.length > 0; ) {
    signal?.throwIfAborted();
    await assess(context, finds);
    await context.letOthersWrite();
    finds = await unassessed(context, BATCH_SIZE);
  }
}
