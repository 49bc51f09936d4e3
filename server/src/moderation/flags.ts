import { randomUUID } from 'node:crypto';
import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { NewFlag } from '@feltbog/core/moderation/flag';
import type { Context } from '../context.ts';
import type { Trx } from '../database/database.ts';
import { readDiscussion } from '../identification/discussion.ts';
import { sendNotice } from '../inbox/notices.ts';
import { eraseObservation } from '../observations/delete.ts';
import { withLockedObservation } from '../observations/locking.ts';
import { assertVisible } from '../observations/visibility.ts';
import { removePhotoFiles } from '../photos/files.ts';
import { outdateAssessment } from '../review/queue-columns.ts';
import { contentKind, nameableAuthorId, selectFlags } from './flag-list.ts';
import { logAction } from './log.ts';
import type { FlagRow } from './tables.ts';

type Content = Pick<FlagRow, 'observationId' | 'suggestionId' | 'commentId'>;

const deleteFlagsOn = (trx: Trx, { observationId, suggestionId, commentId }: Content) =>
  trx.deleteFrom('flags').where((flag) => flag.and({ observationId, suggestionId, commentId }));

/** A member's new flag on the same content replaces their earlier one. */
export async function flagContent(context: Context, reporter: User, observationId: string, given: NewFlag) {
  const { entryId, reason, explanation } = given;
  const catalog = await context.catalog();
  await withLockedObservation(context, observationId, async (trx, find) => {
    assertVisible(find, reporter);
    const { suggestions, comments } = await readDiscussion(trx, catalog, find, reporter);
    const idAmong = (entries: { id: string }[]) => entries.find(({ id }) => id === entryId)?.id ?? null;
    const content = { observationId, suggestionId: idAmong(suggestions), commentId: idAmong(comments) };
    if (entryId && contentKind(content) === 'find') throw new Problem('not_found');

    await deleteFlagsOn(trx, content).where('reporterId', '=', reporter.id).execute();
    await trx
      .insertInto('flags')
      .values({
        id: randomUUID(),
        ...content,
        reporterId: reporter.id,
        reason,
        explanation: explanation || null,
        createdAt: Date.now(),
      })
      .execute();
  });
}

/** Gives the handles of the photo files to remove after the commit. */
async function removeContent(trx: Trx, flag: FlagRow & { ownerId: string | null }): Promise<string[]> {
  if (flag.commentId) await trx.deleteFrom('comments').where('id', '=', flag.commentId).execute();
  else if (flag.suggestionId) {
    await trx.deleteFrom('suggestions').where('id', '=', flag.suggestionId).execute();
    await outdateAssessment(trx, flag.observationId);
  } else {
    await sendNotice(trx, flag.ownerId, { kind: 'removed', reason: flag.reason });
    return eraseObservation(trx, flag.observationId);
  }
  return [];
}

export async function resolveFlag(context: Context, admin: User, id: string, decision: 'keep' | 'remove') {
  const open = await context.db.selectFrom('flags').select('observationId').where('id', '=', id).executeTakeFirst();
  if (!open) throw new Problem('not_found');
  const unusedFiles = await withLockedObservation(context, open.observationId, async (trx) => {
    const flag = await selectFlags(trx).where('flags.id', '=', id).executeTakeFirst();
    if (!flag) throw new Problem('not_found');
    await logAction(trx, {
      action: decision === 'keep' ? 'flagDismissed' : `${contentKind(flag)}Removed`,
      actorId: admin.id,
      // Admins with no other role read the log too.
      memberId: nameableAuthorId(flag, null),
      detail: flag.reason,
    });
    await deleteFlagsOn(trx, flag).execute();
    return decision === 'remove' ? removeContent(trx, flag) : [];
  });
  await removePhotoFiles(context.photoStore, unusedFiles);
}
