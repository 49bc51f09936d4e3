import { ROLES, type Role } from '@feltbog/core/accounts/user';
import { Argument } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { OperatorError } from '../operator-error.ts';
import type { UserRow } from './tables.ts';
import { findUserByEmail, grantRole, revokeRole } from './users.ts';

async function requireUser(db: Db, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No account has the address ${email}. Its owner must sign up first.`);
  return user;
}

/** Addresses are not verified, so the operator is shown enough to recognise the account. */
const whose = ({ displayName, email, createdAt }: UserRow) =>
  `${displayName} <${email}>, signed up ${toIso(createdAt)},`;

export function addAccountCommands({ user }: CommandGroups) {
  const changes = [
    { name: 'grant', summary: 'give an account a role', change: grantRole, outcome: 'now has' },
    { name: 'revoke', summary: 'take a role from an account', change: revokeRole, outcome: 'no longer has' },
  ];
  for (const { name, summary, change, outcome } of changes) {
    user
      .command(name)
      .description(summary)
      .argument('<email>')
      .addArgument(new Argument('<role>').choices(ROLES))
      .action(
        withContext(async ({ db }, email: string, role: Role) => {
          const account = await requireUser(db, email);
          await change(db, account.id, role);
          console.log(`${whose(account)} ${outcome} the role ${role}.`);
        }),
      );
  }
}
