import { ROLES, type Role } from '@feltbog/core/accounts/user';
import { Argument } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { setRole } from '../moderation/members.ts';
import { requireUser, whose } from './named-account.ts';

export function addAccountsCommands({ user }: CommandGroups) {
  const changes = [
    { name: 'grant', summary: 'give an account a role', granted: true, outcome: 'now has' },
    { name: 'revoke', summary: 'take a role from an account', granted: false, outcome: 'no longer has' },
  ];

  for (const { name, summary, granted, outcome } of changes) {
    user
      .command(name)
      .description(summary)
      .argument('<email>')
      .addArgument(new Argument('<role>', 'reviewers and managers see hidden places').choices(ROLES))
      .action(
        withContext(async ({ db }, email: string, role: Role) => {
          const account = await requireUser(db, email);
          await setRole(db, null, account.id, role, granted);
          console.log(`${whose(account)} ${outcome} the role ${role}.`);
        }),
      );
  }
}
