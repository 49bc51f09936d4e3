import { danishDate } from '@feltbog/core/calendar/danish-time';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo } from 'react';
import { Badge } from '../design/Badge.tsx';
import { Icon } from '../design/Icon.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { space, useColors, useIsCramped } from '../design/theme.ts';
import { formatDate } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { plausibilityMessages } from '../plausibility/messages.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import type { DeskCard } from './desk-state.ts';
import { reviewMessages } from './messages.ts';

const THUMBNAIL_SIZE = 52;

interface Props {
  card: DeskCard;
  isCurrent: boolean;
  isSelected: boolean;
  onShow(id: string): void;
  onToggle(card: DeskCard): void;
}

export const QueueRow = memo(function QueueRow({ card, isCurrent, isSelected, onShow, onToggle }: Props) {
  const t = useMessages(reviewMessages);
  const { labels } = useMessages(plausibilityMessages);
  const language = useLanguage();
  const colors = useColors();
  const isCramped = useIsCramped();
  const name = card.species ? speciesLabel(card.species) : '';
  const [photoId] = card.photoIds;
  const isChanged = Boolean(card.earlierDecision ?? card.changedFrom);
  return (
    <Row
      role="listitem"
      gap="none"
      style={{
        borderBottomWidth: 1,
        borderBottomColor: colors.rule,
        borderLeftWidth: 4,
        borderLeftColor: isCurrent ? colors.ink : 'transparent',
        backgroundColor: isCurrent ? colors.surface : undefined,
      }}
    >
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t.select(name)}
        onPress={() => onToggle(card)}
        style={{ alignItems: 'center', justifyContent: 'center' }}
      >
        <Icon glyph={isSelected ? SquareCheck : Square} color={isSelected ? 'good' : 'muted'} />
      </Touchable>
      <Touchable
        aria-current={isCurrent}
        onPress={() => onShow(card.id)}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.s }}
      >
        {!isCramped && <Thumbnail photoId={photoId} groupId={card.categoryGroupId} size={THUMBNAIL_SIZE} />}
        <Column gap="none" grow>
          <Text variant="label">{name}</Text>
          <Text variant="small" color="muted">
            {formatDate(danishDate(Date.parse(card.observedAt)), language)}
          </Text>
          <Row wrap gap="xs">
            {card.doubts.map(({ kind }) => (
              <Badge key={kind} tone="warning" label={labels[kind]} />
            ))}
            {isChanged && <Badge label={t.changed} />}
          </Row>
        </Column>
      </Touchable>
    </Row>
  );
});
