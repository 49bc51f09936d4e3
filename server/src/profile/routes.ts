import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { profileApi } from '@feltbog/core/profile/api';
import { clearTokenCookie } from '../accounts/cookie.ts';
import { confirmPassword } from '../accounts/credentials.ts';
import { hashNewPassword } from '../accounts/passwords.ts';
import { endSignIn, endSignInsOf } from '../accounts/sign-ins.ts';
import { describeUser, requireMember } from '../accounts/users.ts';
import { welcome } from '../accounts/welcome.ts';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { clientAddress } from '../http/request-limit.ts';
import { spend } from '../operations/allowances.ts';
import { openMailer } from '../operations/mail.ts';
import { personalArchive } from './archive.ts';
import { changeEmail, replacePassword, updateUser } from './changes.ts';
import { deleteAccount } from './deletion.ts';
import { handOutResetLink, resetPassword } from './reset-links.ts';
import { mailResetLink } from './reset-mail.ts';
import { listSignIns } from './sign-in-list.ts';

export function profileRoutes(context: Context) {
  const { db } = context;
  const mailer = openMailer(context.settings);
  return [
    handle(profileApi.change, async ({ viewer, body }) => describeUser(db, await updateUser(db, viewer.id, body))),

    handle(profileApi.changeEmail, async ({ viewer, body }) => {
      await confirmPassword(context, viewer, body.password);
      return describeUser(db, await changeEmail(db, viewer.id, body.email));
    }),

    handle(profileApi.changePassword, async ({ viewer, body, reply }) => {
      await confirmPassword(context, viewer, body.password);
      const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
      const user = await db.transaction().execute((trx) => replacePassword(trx, viewer.id, passwordHash));
      return welcome(context, user, reply);
    }),

    handle(profileApi.signIns, async ({ viewer }) => wholeList(await listSignIns(db, viewer))),

    handle(profileApi.endSignIn, ({ viewer, params }) => endSignIn(db, viewer.id, params.id)),

    handle(profileApi.endOtherSignIns, ({ viewer }) => endSignInsOf(db, viewer.id, viewer.signInId)),

    handle(profileApi.download, async ({ viewer, reply }) => {
      await spend(context, { dataDownloadsPerMember: viewer.id });
      reply.header('content-disposition', 'attachment; filename="feltbog-data.zip"');
      return personalArchive(context, viewer);
    }),

    handle(profileApi.remove, async ({ viewer, body, reply }) => {
      await confirmPassword(context, viewer, body.password);
      await deleteAccount(context, viewer.id, body.finds);
      clearTokenCookie(reply);
    }),

    handle(profileApi.requestReset, async ({ body: { email, language }, request }) => {
      if (!mailer) throw new Problem('mail_not_set_up');
      await spend(context, { resetMailsPerAccount: email, resetMailsPerAddress: clientAddress(request) });
      await mailResetLink(context, mailer, email, language);
    }),

    handle(profileApi.resetPassword, async ({ body, reply }) =>
      welcome(context, await resetPassword(db, body.token, body.newPassword), reply),
    ),

    handle(profileApi.makeResetLink, async ({ viewer, params }) => {
      await requireMember(db, params.id);
      return handOutResetLink(context, params.id, viewer.id);
    }),
  ];
}
