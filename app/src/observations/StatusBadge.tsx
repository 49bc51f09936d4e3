import type { Status } from '@feltbog/core/observations/status';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Badge } from '../design/Badge.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from './messages.ts';

const looks = {
  pendingId: { tone: 'warning', icon: CircleQuestionMark },
  identified: { tone: 'neutral', icon: Check },
  approved: { tone: 'good', icon: BadgeCheck },
  rejected: { tone: 'danger', icon: CircleX },
} as const;

export function StatusBadge({ status }: { status: Status }) {
  return <Badge label={useMessages(observationMessages).statuses[status]} {...looks[status]} />;
}
