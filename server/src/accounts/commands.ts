import { ROLES, type Role } from '@feltbog/core/accounts/user';
import { Argument } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { logAction } from '../moderation/log.ts';
import { requireUser, whose } from './named-account.ts';
import { grantRole, revokeRole } from './users.ts';

export function addAccountCommands({ user }: CommandGroups) {
  const changes = [
    { name: 'grant', summary: 'give an account a role', change: grantRole, action: 'roleGranted', outcome: 'now has' },
    {
      name: 'revoke',
      summary: 'take a role from an account',
      change: revokeRole,
      action: 'roleRevoked',
      outcome: 'no longer has',
    },
  ] as const;
  for (const { name, summary, change, action, outcome } of changes) {
    user
      .command(name)
      .description(summary)
      .argument('<email>')
      .addArgument(new Argument('<role>').choices(ROLES))
      .action(
        withContext(async ({ db }, email: string, role: Role) => {
          const account = await requireUser(db, email);
          await change(db, account.id, role);
          await logAction(db, { action, actorId: null, memberId: account.id, detail: role });
          console.log(`${whose(account)} ${outcome} the role ${role}.`);
        }),
      );
  }
}
