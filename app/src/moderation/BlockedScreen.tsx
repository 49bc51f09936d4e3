import { moderationApi } from '@feltbog/core/moderation/api';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { routeQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Flexible, Row } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { moderationMessages } from './messages.ts';
import { useBlockChange } from './use-block.ts';

export function BlockedScreen() {
  const t = useMessages(moderationMessages);
  const query = useQuery(routeQuery(moderationApi.blocked, {}));
  const unblock = useBlockChange('unblock');
  return (
    <Screen title={t.blockedMembers} width="narrow">
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Ban} title={t.nobodyBlocked} text={t.nobodyBlockedHint} />
          ) : (
            items.map(({ id, displayName }) => (
              <Row key={id} wrap>
                <Flexible least={140}>
                  <Text variant="strong">{displayName}</Text>
                </Flexible>
                <Button
                  label={t.unblock}
                  aria-label={`${t.unblock} ${displayName}`}
                  busy={unblock.isPending && unblock.variables === id}
                  onPress={() => unblock.mutate(id)}
                />
              </Row>
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
