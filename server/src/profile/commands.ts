import { FIND_FATES, type FindFate } from '@feltbog/core/profile/api';
import { Option } from 'commander';
import { requireUser, whose } from '../accounts/named-account.ts';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { deleteAccount } from './deletion.ts';
import { handOutResetLink } from './reset-links.ts';

const DEFAULT_ORIGIN = 'http://127.0.0.1:8080';

export function addProfileCommands({ user }: CommandGroups) {
  user
    .command('reset')
    .description('print a one-time link that sets a new password')
    .argument('<email>')
    .action(
      withContext(async (context, email: string) => {
        const account = await requireUser(context.db, email);
        const { url, path } = await handOutResetLink(context, account.id, null);
        console.log(`${whose(account)} can choose a new password here, once, within 24 hours:`);
        console.log(url ?? DEFAULT_ORIGIN + path);
        if (!url) console.log("If the server has another address, put that in the link's place, or set FELTBOG_URL.");
      }),
    );

  user
    .command('delete')
    .description('delete an account for good')
    .argument('<email>')
    .addOption(
      new Option('--finds <fate>', 'erase its finds, or keep them without a name')
        .choices(FIND_FATES)
        .makeOptionMandatory(),
    )
    .action(
      withContext(async (context, email: string, { finds }: { finds: FindFate }) => {
        const account = await requireUser(context.db, email);
        await deleteAccount(context, account.id, finds);
        console.log(`${whose(account)} is deleted.`);
      }),
    );
}
