import { View } from 'react-native';
import { Badge } from '../design/Badge.tsx';
import { useMessages } from '../language/messages.ts';
import { inboxMessages } from './messages.ts';
import { useUnread } from './use-unread.ts';

export function InboxBadge() {
  const t = useMessages(inboxMessages);
  const count = useUnread();
  if (!count) return null;
  return (
    <View role="img" aria-label={t.unread(count)}>
      <Badge tone="warning" label={count} />
    </View>
  );
}
