import type { Context } from '../context.ts';
import { type Instant, toIso } from '../database/columns.ts';
import type { Member } from '../http/endpoint.ts';
import { pageByCreation } from '../http/paging.ts';
import { blockedMembers } from '../moderation/blocks.ts';
import { showObservations } from '../observations/visibility.ts';
import { listSignIns } from './sign-in-list.ts';

const FINDS_PER_READ = 500;

const dated = <Row extends { createdAt: Instant }>(row: Row) => ({ ...row, createdAt: toIso(row.createdAt) });

async function* findsOf(context: Context, member: Member) {
  const finds = context.reader.selectFrom('observations').selectAll().where('ownerId', '=', member.id);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageByCreation(finds, 'observations', 'newest', {
      limit: FINDS_PER_READ,
      cursor,
    });
    yield* await showObservations(context, items, member);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** What a member has put in. Of other people's finds it names only the id, since they may be hidden. */
export async function personalRecords(context: Context, member: Member) {
  const { reader } = context;
  const { signInId: _, ...user } = member;
  const photos = await reader
    .selectFrom('photos')
    .select(['id', 'observationId', 'storageHandle', 'license', 'uploadedAt'])
    .where('uploaderId', '=', member.id)
    .orderBy('uploadedAt')
    .execute();

  const suggestions = await reader
    .selectFrom('suggestions')
    .select(['id', 'observationId', 'speciesId', 'comment', 'createdAt'])
    .where('helperId', '=', member.id)
    .orderBy('createdAt')
    .execute();
  const comments = await reader
    .selectFrom('comments')
    .select(['id', 'observationId', 'text', 'createdAt'])
    .where('authorId', '=', member.id)
    .orderBy('createdAt')
    .execute();
  const reviews = await reader
    .selectFrom('observationEvents')
    .select(['observationId', 'createdAt'])
    .where('actorId', '=', member.id)
    .where('kind', '=', 'reviewed')
    .orderBy('createdAt')
    .execute();
  const flags = await reader
    .selectFrom('flags')
    .select(['observationId', 'reason', 'explanation', 'createdAt'])
    .where('reporterId', '=', member.id)
    .orderBy('createdAt')
    .execute();
  const { byId } = await context.catalog();

  return {
    account: { ...user, signIns: await listSignIns(context.db, member) },
    photos,
    lists: {
      finds: findsOf(context, member),
      suggestions: suggestions.map(({ speciesId, ...suggestion }) => ({
        ...dated(suggestion),
        scientificName: byId(speciesId)?.scientificName,
      })),
      comments: comments.map(dated),
      reviews: reviews.map(dated),
      flags: flags.map(dated),
      blocked: await blockedMembers(reader, member.id),
      photos: photos.map(({ id, observationId, license, uploadedAt }) => ({
        file: `photos/${id}.jpg`,
        observationId,
        license,
        uploadedAt: toIso(uploadedAt),
      })),
    },
  };
}
