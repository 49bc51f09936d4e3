import { Problem } from '@feltbog/core/api/problem';
import { HOUR_MS } from '@feltbog/core/calendar/danish-time';
import type { Language } from '@feltbog/core/language';
import { findUserByEmail } from '../accounts/users.ts';
import type { Context } from '../context.ts';
import type { Mailer } from '../operations/mail.ts';
import { makeResetLink } from './reset-links.ts';

const LIFETIME_MS = HOUR_MS;

// Anyone can sign up with another's address, so the mail holds nothing that a member has written.
const texts = {
  en: {
    subject: 'Choose a new password for Feltbog',
    before: 'Open this link to choose a new password for Feltbog. It works once, within an hour.',
    after: 'If you did not ask for it, do nothing. Your password stays as it is.',
  },
  da: {
    subject: 'Vælg en ny adgangskode til Feltbog',
    before: 'Åbn dette link for at vælge en ny adgangskode til Feltbog. Det virker én gang inden for en time.',
    after: 'Har du ikke bedt om det, skal du ikke gøre noget. Din adgangskode er uændret.',
  },
};

export async function mailResetLink(context: Context, send: Mailer, email: string, language: Language) {
  const user = await findUserByEmail(context.db, email);
  if (!user) return;
  const { url } = await makeResetLink(context, user.id, LIFETIME_MS);
  const { subject, before, after } = texts[language];
  await send({ to: email, subject, text: `${before}\n\n${url}\n\n${after}\n` }).catch((cause) => {
    throw Object.assign(new Problem('mail_failed'), { cause });
  });
}
