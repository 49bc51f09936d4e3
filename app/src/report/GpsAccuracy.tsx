import { GOOD_ACCURACY_M, type Position } from '@feltbog/core/observations/position';
import { Text } from '../design/Text.tsx';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { reportMessages } from './messages.ts';

/** Stands beside Save, since a quick report on a phone never scrolls as far as the map. */
export function GpsAccuracy({ position }: { position: Position | null }) {
  const t = useMessages(reportMessages);
  const language = useLanguage();
  const isGood = position && position.accuracyM <= GOOD_ACCURACY_M;
  return (
    <Text variant="small" color={isGood ? 'muted' : 'warning'}>
      {position ? t.placedWithin(formatDistance(position.accuracyM, language)) : t.noPosition}
    </Text>
  );
}
