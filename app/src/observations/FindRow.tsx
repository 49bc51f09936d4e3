import type { Observation } from '@feltbog/core/observations/observation';
import type { ReactNode } from 'react';
import { ListRow } from '../design/ListRow.tsx';
import { Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Thumbnail } from '../photos/Thumbnail.tsx';
import { FindName } from './FindName.tsx';
import { formatFindDate } from './find-date.ts';
import { HiddenBadge } from './HiddenBadge.tsx';
import { observationMessages } from './messages.ts';
import { StatusBadge } from './StatusBadge.tsx';

const THUMBNAIL_SIZE = 84;

/** Its children are further badges. */
export function FindRow({ find, children }: { find: Observation; children?: ReactNode }) {
  const t = useMessages(observationMessages);
  const count = find.view === 'generalised' ? null : find.count;
  const [photoId] = find.photoIds;
  const thumbnail = <Thumbnail photoId={photoId} groupId={find.categoryGroupId} size={THUMBNAIL_SIZE} />;
  return (
    <ListRow href={`/observations/${find.id}`} leading={thumbnail}>
      <FindName find={find} />
      <Text variant="small" color="muted">
        {formatFindDate(find, useLanguage()) + (count && count > 1 ? ` · ${t.count}\u00a0${count}` : '')}
      </Text>
      <Row wrap>
        <StatusBadge status={find.status} />
        <HiddenBadge find={find} />
        {children}
        <Text variant="small" color="muted">
          {find.atlasSquare}
        </Text>
      </Row>
    </ListRow>
  );
}
