import type { PublicMember } from '@feltbog/core/accounts/user';
import type { Db } from '../database/database.ts';

export type NameLookup = (id: string | null) => PublicMember | null;

/** Reads the public names of some members in one query. */
export async function lookUpMembers(db: Db, ids: (string | null)[]): Promise<NameLookup> {
  const wanted = [...new Set(ids.flatMap((id) => id ?? []))];
  const members =
    wanted.length === 0
      ? []
      : await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', wanted).execute();
  const byId = new Map<string | null, PublicMember>(members.map((member) => [member.id, member]));
  return (id) => byId.get(id) ?? null;
}
