import { profileApi, type SignInSummary } from '@feltbog/core/profile/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api/client.ts';
import { QUIET, refreshRoutes, routeQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Flexible, Panel, Row, Section } from '../design/layout.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

const useEnding = (mutationFn: () => Promise<unknown>) =>
  useMutation({ mutationFn, onSuccess: () => refreshRoutes(profileApi.signIns) });

function SignInRow({ id, device, current, lastUsedAt }: SignInSummary) {
  const t = useMessages(profileMessages);
  const when = formatInstant(lastUsedAt, useLanguage());
  const ending = useEnding(() => api(profileApi.endSignIn, { params: { id } }));
  const name = device ?? t.unknownDevice;
  return (
    <Row wrap>
      <Flexible gap="none" least={140}>
        <Text variant="strong">{name}</Text>
        {!current && (
          <Text variant="small" color="muted">
            {t.lastUsed(when)}
          </Text>
        )}
      </Flexible>
      {current ? (
        <Badge tone="good" label={t.thisDevice} />
      ) : (
        <Button label={t.end} aria-label={t.endOn(name)} busy={ending.isPending} onPress={() => ending.mutate()} />
      )}
    </Row>
  );
}

export function SignInList() {
  const t = useMessages(profileMessages);
  const query = useQuery({ ...routeQuery(profileApi.signIns, {}), meta: QUIET });
  const ending = useEnding(() => api(profileApi.endOtherSignIns, {}));
  return (
    <Section title={t.signIns}>
      <QueryView query={query}>
        {({ items }) => (
          <Panel gap="m">
            {items.map((signIn) => (
              <SignInRow key={signIn.id} {...signIn} />
            ))}
            {items.length > 2 && <Button label={t.endOthers} busy={ending.isPending} onPress={() => ending.mutate()} />}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
