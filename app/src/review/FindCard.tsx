import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Column, Flexible, Panel, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { space } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { FindFacts } from '../observations/FindFacts.tsx';
import { FindMap } from '../observations/FindMap.tsx';
import { FindName } from '../observations/FindName.tsx';
import { formatFindDate } from '../observations/find-date.ts';
import { HiddenBadge } from '../observations/HiddenBadge.tsx';
import { observationMessages } from '../observations/messages.ts';
import { PhotoGallery } from '../photos/PhotoGallery.tsx';
import { DoubtList } from '../plausibility/DoubtList.tsx';
import { Changes } from './Changes.tsx';
import type { DeskCard } from './desk-state.ts';
import { Byline } from './History.tsx';
import { reviewMessages } from './messages.ts';

function EarlierDecision({ card }: { card: DeskCard }) {
  const t = useMessages(reviewMessages);
  if (!card.earlierDecision) return null;
  const { status, reason, state, ...byline } = card.earlierDecision;
  return (
    <Panel gap="xs">
      <Text variant="label">{[t.earlier[status], reason].filter(Boolean).join(': ')}</Text>
      <Byline {...byline} />
      <Text variant="small" color="muted">
        {t.changedSince}
      </Text>
      <Changes before={state} after={card} />
    </Panel>
  );
}

export function FindCard({ card, onConfirmChange }: { card: DeskCard; onConfirmChange(): void }) {
  const t = useMessages(reviewMessages);
  const { count } = useMessages(observationMessages);
  const language = useLanguage();
  return (
    <Column role="region" aria-label={card.species?.scientificName}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Column gap="xs" style={{ flexShrink: 1 }}>
          <FindName find={card} large />
          <Text variant="label">{`${formatFindDate(card, language)} · ${count} ${card.count}`}</Text>
        </Column>
        <Row wrap style={{ flexShrink: 1 }}>
          <HiddenBadge find={card} />
          {card.photoIds.length === 0 && <Badge label={t.noPhoto} />}
          <Button kind="plain" label={t.open} href={`/observations/${card.id}`} />
        </Row>
      </Row>
      {card.changedFrom && (
        <Notice tone={card.hasUnseenChange ? 'danger' : 'neutral'} text={t.justChanged}>
          <Column gap="s" style={{ alignItems: 'flex-start', flexShrink: 1, paddingBottom: space.xs }}>
            <Changes before={card.changedFrom} after={card} />
            {card.hasUnseenChange && <Button label={t.seenChange} onPress={onConfirmChange} />}
          </Column>
        </Notice>
      )}
      <DoubtList doubts={card.doubts} />
      <EarlierDecision card={card} />
      <Row wrap gap="m" style={{ alignItems: 'flex-start' }}>
        <Flexible gap="s" least={290}>
          <PhotoGallery key={card.id} photoIds={card.photoIds} />
          <FindFacts find={card} />
        </Flexible>
        <Flexible least={290}>
          <FindMap find={card} />
        </Flexible>
      </Row>
    </Column>
  );
}
