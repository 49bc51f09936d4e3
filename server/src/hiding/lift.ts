import { hasRole, type User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { Context } from '../context.ts';
import { logAction } from '../moderation/log.ts';
import { withLockedObservation } from '../observations/locking.ts';
import { requireOwner } from '../observations/ownership.ts';
import { saveVersion } from '../observations/versions.ts';
import { mustStayHidden } from './sensitive-list.ts';

export async function liftHiding(context: Context, member: User, id: string, version: number) {
  const catalog = await context.catalog();
  return withLockedObservation(context, id, async (trx, find) => {
    if (!hasRole(member, 'reviewer')) requireOwner(find, member);
    if (!find) throw new Problem('not_found');
    if (!find.hidden) return find;
    if (find.version !== version) throw new Problem('stale_version', 'version');
    if (await mustStayHidden(trx, catalog, find)) throw new Problem('still_sensitive');

    const isOwn = find.ownerId === member.id;
    if (!isOwn) await logAction(trx, { action: 'hidingLifted', actorId: member.id, detail: id });
    const cause = { kind: isOwn ? 'edited' : 'moderated', actorId: member.id } as const;
    return saveVersion(trx, find, { ...find, hidden: 0, hidePlace: 0 }, cause);
  });
}
