import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Timestamp } from '../api/schemas.ts';

export const LOGGED_ACTIONS = [
  'findRemoved',
  'suggestionRemoved',
  'commentRemoved',
  'flagDismissed',
  'memberSuspended',
  'memberReinstated',
  'roleGranted',
  'roleRevoked',
  'resetLinkMade',
  'speciesListed',
  'speciesUnlisted',
  'hidingLifted',
  'exactExport',
] as const;
export type LoggedAction = (typeof LOGGED_ACTIONS)[number];

export const LogEntry = v.object({
  id: v.string(),
  action: v.picklist(LOGGED_ACTIONS),
  actor: v.nullable(PublicMember),
  byCommandLine: v.boolean(),
  member: v.nullable(PublicMember),
  detail: v.nullable(v.string()),
  createdAt: Timestamp,
});
export type LogEntry = v.InferOutput<typeof LogEntry>;
