import type { Notice } from '@feltbog/core/inbox/notice';
import { FLAG_REASONS } from '@feltbog/core/moderation/flag';
import { Badge } from '../design/Badge.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Row } from '../design/layout.tsx';
import { Notice as Band } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { identificationMessages } from '../identification/messages.ts';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { moderationMessages } from '../moderation/messages.ts';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { identityLabel } from '../species/identity-label.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { inboxMessages } from './messages.ts';

const THUMBNAIL_SIZE = 64;

export function NoticeRow({ notice, isNew }: { notice: Notice; isNew: boolean }) {
  const t = useMessages(inboxMessages);
  const { observer, formerMember } = useMessages(identificationMessages);
  const { reasons } = useMessages(moderationMessages);
  const language = useLanguage();
  const { kind, find, actor, species, text, createdAt } = notice;
  const who = actor?.displayName ?? (find?.view === 'generalised' ? observer : formerMember);
  const headline = t.headlines[kind](who, species ? speciesLabel(species) : '');
  const time = createdAt && formatInstant(createdAt, language);
  if (!find) {
    const reason = reasons[FLAG_REASONS.find((reason) => reason === text) ?? 'other'];
    return <Band tone="warning" text={`${headline}: ${reason}\n${time}`} />;
  }

  const [photoId] = find.photoIds;
  const thumbnail = <Thumbnail photoId={photoId} groupId={find.categoryGroupId} size={THUMBNAIL_SIZE} />;
  const name = identityLabel(find, language);
  return (
    <ListRow href={`/observations/${find.id}`} leading={thumbnail}>
      <Text variant="strong">{headline}</Text>
      {text ? <Text numberOfLines={3}>{text}</Text> : null}
      <Row wrap>
        {isNew && <Badge tone="warning" label={t.new} />}
        <Text variant="small" color="muted">
          {time ? `${name} · ${time}` : name}
        </Text>
      </Row>
    </ListRow>
  );
}
