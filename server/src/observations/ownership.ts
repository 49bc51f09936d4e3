import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { ObservationRow } from './tables.ts';
import { assertVisible } from './visibility.ts';

export function requireOwner(find: ObservationRow | undefined, member: User): asserts find is ObservationRow {
  assertVisible(find, member);
  if (find.ownerId !== member.id) throw new Problem('not_owner');
}
