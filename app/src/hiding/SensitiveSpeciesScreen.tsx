import { hidingApi, type SensitiveSpecies } from '@feltbog/core/hiding/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { api } from '../api/client.ts';
import { refreshRoutes, routeQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Column, Flexible, Row, Section, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { space, useColors } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { SpeciesName, speciesLabel } from '../species/SpeciesName.tsx';
import { AddSensitiveSpecies } from './AddSensitiveSpecies.tsx';
import { hidingMessages } from './messages.ts';

function ListedSpecies({ scientificName, species, seeded }: SensitiveSpecies) {
  const t = useMessages(hidingMessages);
  const remove = useMutation({
    mutationFn: () => api(hidingApi.remove, { query: { scientificName } }),
    onSettled: () => refreshRoutes(hidingApi.list),
  });
  const removeLabel = t.removeNamed(species ? speciesLabel(species) : scientificName);
  return (
    <Row wrap role="listitem" style={{ paddingVertical: space.s, borderBottomWidth: 1, borderColor: useColors().rule }}>
      <Flexible least={160}>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          {species ? <SpeciesName species={species} /> : <Text italic>{scientificName}</Text>}
          {!species && <Badge tone="warning" label={t.notLoaded} />}
          {seeded && <Badge label={t.ourChoice} />}
        </Row>
      </Flexible>
      <ConfirmButton
        kind="plain"
        label={t.remove}
        aria-label={removeLabel}
        question={`${removeLabel}?`}
        consequence={t.removeText}
        busy={remove.isPending}
        onConfirm={() => remove.mutate()}
      />
    </Row>
  );
}

function SensitiveList({ items }: { items: SensitiveSpecies[] }) {
  const t = useMessages(hidingMessages);
  if (items.length === 0) return <EmptyState icon={Eye} title={t.none} text={t.noneHint} />;
  return (
    <Section title={t.listed(items.length)}>
      {items.some(({ seeded }) => seeded) && (
        <Text variant="small" color="muted">
          {t.ourChoiceHint}
        </Text>
      )}
      <Column gap="none" role="list">
        {items.map((item) => (
          <ListedSpecies key={item.scientificName} {...item} />
        ))}
      </Column>
    </Section>
  );
}

export function SensitiveSpeciesScreen() {
  const t = useMessages(hidingMessages);
  const query = useQuery(routeQuery(hidingApi.list, {}));
  return (
    <Screen title={t.title} width="wide" onRefresh={query.refetch}>
      <SideBySide
        first={
          <>
            <Text>{t.explanation}</Text>
            <AddSensitiveSpecies />
          </>
        }
        second={<QueryView query={query}>{({ items }) => <SensitiveList items={items} />}</QueryView>}
      />
    </Screen>
  );
}
