import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { useMessages } from '../language/messages.ts';
import { accountMessages } from './messages.ts';
import { useSignInHref } from './return-path.ts';
import { useSession } from './session.ts';

export function SignInEndedNotice() {
  const t = useMessages(accountMessages);
  const href = useSignInHref();
  if (!useSession((session) => session.ended)) return null;
  return (
    <Notice tone="warning" text={t.signInEnded}>
      <Button label={t.signIn} href={href} />
    </Notice>
  );
}
