import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Badge } from '../design/Badge.tsx';
import { useMessages } from '../language/messages.ts';
import { outboxMessages } from './messages.ts';
import type { SyncState } from './queued-find.ts';

const looks = {
  local: { tone: 'warning', icon: CloudUpload },
  synced: { tone: 'neutral', icon: CloudCheck },
  failed: { tone: 'danger', icon: CloudAlert },
} as const;

export function SyncBadge({ state }: { state: SyncState }) {
  return <Badge label={useMessages(outboxMessages)[state]} {...looks[state]} />;
}
