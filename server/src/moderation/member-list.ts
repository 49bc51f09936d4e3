import type { Role } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import type { ManagedMember } from '@feltbog/core/moderation/api';
import { type SqlBool, sql } from 'kysely';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { containsText } from '../database/text-search.ts';
import { type PageQuery, pageByCreation } from '../http/paging.ts';

interface Search extends PageQuery {
  q?: string;
  only?: Role | 'suspended';
}

const searchedText = sql`"displayName" || ' ' || email`;

export async function pageOfMembers(db: Db, { q, only, ...page }: Search): Promise<List<ManagedMember>> {
  let query = db.selectFrom('users').select(['id', 'displayName', 'email', 'suspendedAt', 'createdAt']);
  if (q) query = query.where(sql<SqlBool>`(id = ${q} or ${containsText(searchedText, q)})`);
  if (only === 'suspended') query = query.where('suspendedAt', 'is not', null);
  else if (only) query = query.where('id', 'in', db.selectFrom('userRoles').select('userId').where('role', '=', only));
  const { items, nextCursor } = await pageByCreation(query, 'users', 'newest', page);
  const granted = await db.selectFrom('userRoles').selectAll().orderBy('role').execute();
  return {
    nextCursor,
    items: items.map(({ suspendedAt, createdAt, ...member }) => ({
      ...member,
      roles: granted.filter(({ userId }) => userId === member.id).map(({ role }) => role),
      suspended: suspendedAt !== null,
      createdAt: toIso(createdAt),
    })),
  };
}
