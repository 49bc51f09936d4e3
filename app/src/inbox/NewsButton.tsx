import Inbox from 'lucide-react-native/icons/inbox';
import { Button } from '../design/Button.tsx';
import { useMessages } from '../language/messages.ts';
import { inboxMessages } from './messages.ts';
import { useUnread } from './use-unread.ts';

/** For Home's header, since a phone has the Inbox's own row out of view. */
export function NewsButton() {
  const t = useMessages(inboxMessages);
  const count = useUnread();
  return count ? <Button kind="onDeep" label={t.news(count)} icon={Inbox} href="/inbox" /> : null;
}
