import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import { publicOrigin, urlSetting } from '../settings.ts';

/** The app gives up on a call after 10 s, and should hear of a failure before that. */
const TIMEOUT_MS = 8000;

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** Undefined when no mail is set up. */
export function openMailer(settings: Settings): Mailer | undefined {
  const url = urlSetting(settings, 'FELTBOG_SMTP_URL', ['smtps:', 'smtp:']);
  if (!url) return undefined;
  const from = settings.env.FELTBOG_MAIL_FROM;
  if (!from || !publicOrigin(settings))
    throw new OperatorError('To send mail, set FELTBOG_MAIL_FROM and FELTBOG_URL beside FELTBOG_SMTP_URL.');

  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  if (url.password && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');

  return async ({ to, ...mail }) => {
    const { createTransport } = await import('nodemailer');
    return createTransport(url.href).sendMail({ from, to: { name: '', address: to }, ...mail });
  };
}
