import type { OpenRequest } from '@feltbog/core/identification/api';
import { groupName } from '@feltbog/core/species/groups';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Badge } from '../design/Badge.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { space, useIsCramped, useIsDesk } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { formatFindDate } from '../observations/find-date.ts';
import { PhotoImage } from '../photos/PhotoImage.tsx';
import { identificationMessages } from './messages.ts';

export function RequestTile({ request: { find, suggestionCount } }: { request: OpenRequest }) {
  const t = useMessages(identificationMessages);
  const language = useLanguage();
  const [isDesk, isCramped] = [useIsDesk(), useIsCramped()];
  const columns = isDesk ? 4 : isCramped ? 1 : 2;
  const [photoId] = find.photoIds;
  return (
    <Touchable
      href={`/observations/${find.id}`}
      style={{ width: `${100 / columns}%`, padding: space.s, gap: space.xs }}
    >
      {photoId ? <PhotoImage id={photoId} size="thumb" label="" style={{ width: '100%', aspectRatio: 1 }} /> : null}
      <Column gap="none">
        <Text variant="strong">{groupName(find.categoryGroupId)[language]}</Text>
        <Text variant="small" color="muted">
          {formatFindDate(find, language)}
        </Text>
      </Column>
      <Row wrap gap="xs">
        {suggestionCount > 0 && <Badge tone="good" icon={Lightbulb} label={t.suggestionCount(suggestionCount)} />}
        {find.hidden && <Badge icon={EyeOff} label={t.hiddenPlace} />}
      </Row>
    </Touchable>
  );
}
