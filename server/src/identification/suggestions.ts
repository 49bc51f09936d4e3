import { randomUUID } from 'node:crypto';
import { hasRole, type User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { type NewSuggestion, takesSuggestions } from '@feltbog/core/identification/discussion';
import { lookUpMembers } from '../accounts/public-names.ts';
import type { Context } from '../context.ts';
import type { Db, Trx } from '../database/database.ts';
import { isSensitive } from '../hiding/sensitive-list.ts';
import { sendNotice } from '../inbox/notices.ts';
import { noteChangedFinds } from '../observations/changes.ts';
import { withLockedObservation } from '../observations/locking.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { assertVisible, requireVisible } from '../observations/visibility.ts';
import { outdateAssessment } from '../review/queue-columns.ts';
import { maySeeEntry, presentSuggestion } from './discussion.ts';
import type { SuggestionRow } from './tables.ts';

/** Makes no new version, so an edit that the owner has queued does not go stale. */
async function hideFind(trx: Trx, find: ObservationRow) {
  await trx.updateTable('observations').set({ hidden: 1 }).where('id', '=', find.id).execute();
  await noteChangedFinds(trx, find);
}

export async function suggestSpecies(context: Context, helper: User, observationId: string, given: NewSuggestion) {
  const catalog = await context.catalog();
  const species = catalog.byId(given.speciesId);
  if (!species) throw new Problem('species_unknown', 'speciesId');
  const said = { speciesId: Number(species.id), comment: given.comment || null };
  const key = { observationId, helperId: helper.id };

  const { created, row } = await withLockedObservation(context, observationId, async (trx, find) => {
    assertVisible(find, helper);
    if (find.ownerId === helper.id) throw new Problem('own_suggestion');
    const earlier = await trx
      .selectFrom('suggestions')
      .selectAll()
      .where((row) => row.and(key))
      .executeTakeFirst();
    if (earlier?.speciesId === said.speciesId && earlier.comment === said.comment)
      return { created: false, row: earlier };
    if (!takesSuggestions(find)) throw new Problem('suggestions_closed');

    if (earlier) await trx.deleteFrom('suggestions').where('id', '=', earlier.id).execute();
    const row: SuggestionRow = {
      id: randomUUID(),
      ...key,
      ...said,
      source: 'member',
      confidence: null,
      createdAt: Date.now(),
    };
    await trx.insertInto('suggestions').values(row).execute();
    await outdateAssessment(trx, observationId);
    await sendNotice(trx, find.ownerId, {
      kind: 'suggestion',
      observationId,
      suggestionId: row.id,
      actorId: helper.id,
    });
    if (!find.hidden && (await isSensitive(trx, catalog, row.speciesId))) await hideFind(trx, find);
    return { created: true, row };
  });
  return { created, value: presentSuggestion(row, species, await lookUpMembers(context.db, [helper.id])) };
}

/** Withdraws or dismisses a suggestion. A find that it hid stays hidden until someone lifts that. */
export async function removeSuggestion(db: Db, member: User, id: string) {
  const suggestion = await db.selectFrom('suggestions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!suggestion) throw new Problem('not_found');
  if (suggestion.helperId !== member.id) {
    const find = await requireVisible(db, suggestion.observationId, member);
    if (!maySeeEntry(find, suggestion, member)) throw new Problem('not_found');
    if (find.ownerId !== member.id && !hasRole(member, 'reviewer')) throw new Problem('forbidden');
  }
  await db.deleteFrom('suggestions').where('id', '=', id).execute();
  await outdateAssessment(db, suggestion.observationId);
}
