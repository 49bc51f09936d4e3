import type { Observation } from '@feltbog/core/observations/observation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Badge } from '../design/Badge.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from './messages.ts';

export function HiddenBadge({ find }: { find: Observation }) {
  const label = useMessages(observationMessages).hidden;
  return find.hidden ? <Badge label={label} icon={EyeOff} /> : null;
}
