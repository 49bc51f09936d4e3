import * as v from 'valibot';
import { PublicMember, ROLES, User } from '../accounts/user.ts';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery, Text, Uuid } from '../api/schemas.ts';
import { Flag, NewFlag } from './flag.ts';
import { LogEntry } from './log.ts';

const ManagedMember = v.object({
  ...v.pick(User, ['id', 'displayName', 'email', 'roles', 'createdAt']).entries,
  suspended: v.boolean(),
});
export type ManagedMember = v.InferOutput<typeof ManagedMember>;

export const MAX_MEMBER_SEARCH_LENGTH = 254;

const RoleParams = v.object({ id: Uuid, role: v.picklist(ROLES) });

export const moderationApi = {
  flag: route({
    method: 'POST',
    path: '/observations/:id/flags',
    summary: 'Flag a find, or a suggestion or comment on it, for the admins',
    access: 'member',
    params: IdParams,
    body: NewFlag,
  }),
  blocked: route({
    method: 'GET',
    path: '/blocked-members',
    summary: 'The members whom you have blocked',
    access: 'member',
    response: listOf(PublicMember),
  }),
  block: route({
    method: 'PUT',
    path: '/blocked-members/:id',
    summary: 'Stop seeing a member’s requests, suggestions and comments. They are not told',
    access: 'member',
    params: IdParams,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocked-members/:id',
    summary: 'Unblock a member',
    access: 'member',
    params: IdParams,
  }),
  flags: route({
    method: 'GET',
    path: '/admin/flags',
    summary: 'The open flags, the oldest first',
    access: 'admin',
    query: v.object(pageQuery),
    response: listOf(Flag),
  }),
  resolveFlag: route({
    method: 'PUT',
    path: '/admin/flags/:id',
    summary: 'Remove or keep the flagged content. Either closes every flag on it',
    access: 'admin',
    params: IdParams,
    body: v.object({ decision: v.picklist(['keep', 'remove']) }),
  }),
  members: route({
    method: 'GET',
    path: '/admin/members',
    summary: 'The members with this id, or whose name or e-mail address holds this text, the newest first',
    access: 'admin',
    query: v.object({
      q: v.optional(v.pipe(Text, v.trim(), v.maxLength(MAX_MEMBER_SEARCH_LENGTH, 'too_long'))),
      only: v.optional(v.picklist([...ROLES, 'suspended'])),
      ...pageQuery,
    }),
    response: listOf(ManagedMember),
  }),
  setSuspended: route({
    method: 'PUT',
    path: '/admin/members/:id/suspension',
    summary: 'Suspend a member, which ends their sign-ins, or reinstate them',
    access: 'admin',
    params: IdParams,
    body: v.object({ suspended: v.boolean() }),
  }),
  setRole: route({
    method: 'PUT',
    path: '/admin/members/:id/roles/:role',
    summary: 'Grant or revoke a role',
    access: 'admin',
    params: RoleParams,
    body: v.object({ granted: v.boolean() }),
  }),
  log: route({
    method: 'GET',
    path: '/admin/log',
    summary: 'What admins, managers and the command line have done, the newest first',
    access: 'admin',
    query: v.object(pageQuery),
    response: listOf(LogEntry),
  }),
};
