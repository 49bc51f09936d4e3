import { danishDate } from '@feltbog/core/calendar/danish-time';
import { observationsApi } from '@feltbog/core/observations/api';
import { hasInName, type LifeListEntry, type OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { useQuery } from '@tanstack/react-query';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { useState } from 'react';
import { routeQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Section } from '../design/layout.tsx';
import { designMessages } from '../design/messages.ts';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatDate } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { GroupIcon } from '../species/GroupIcon.tsx';
import { SpeciesName, speciesLabel } from '../species/SpeciesName.tsx';
import { observationMessages } from './messages.ts';

const ROWS_AT_A_TIME = 100;
const danish = new Intl.Collator('da');

const orders = {
  newest: (a, b) => Date.parse(b.firstObservedAt) - Date.parse(a.firstObservedAt),
  name: (a, b) => danish.compare(speciesLabel(a.species), speciesLabel(b.species)),
  count: (a, b) => b.count - a.count,
} satisfies Record<string, (a: LifeListEntry, b: LifeListEntry) => number>;

type Order = keyof typeof orders;

function Entries({ entries }: { entries: LifeListEntry[] }) {
  const t = useMessages(observationMessages);
  const language = useLanguage();
  const { showMore } = useMessages(designMessages);
  const [order, setOrder] = useState<Order>('newest');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (entries.length === 0) return <EmptyState icon={Binoculars} title={t.noSpecies} text={t.noSpeciesHint} />;
  const options = (Object.keys(orders) as Order[]).map((value) => ({ value, label: t.orders[value] }));
  return (
    <Section title={t.speciesCount(entries.length)}>
      <Choice label={t.orders.label} options={options} value={order} onChange={setOrder} />
      <Column gap="none">
        {[...entries]
          .sort(orders[order])
          .slice(0, shown)
          .map(({ species, count, firstObservedAt }) => (
            <ListRow
              key={species.id}
              href={`/species/${species.id}`}
              leading={<GroupIcon groupId={species.groupId} size={48} />}
            >
              <SpeciesName species={species} />
              <Text variant="small" color="muted">
                {t.firstSeen(formatDate(danishDate(Date.parse(firstObservedAt)), language), count)}
              </Text>
            </ListRow>
          ))}
      </Column>
      {entries.length > shown && <Button label={showMore} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />}
    </Section>
  );
}

export function LifeList({ filter: { q = '', groupId } }: { filter: OwnFindFilter }) {
  const query = useQuery(routeQuery(observationsApi.lifeList, {}));
  const matches = ({ species }: LifeListEntry) => (!groupId || species.groupId === groupId) && hasInName(species, q);
  return <QueryView query={query}>{({ items }) => <Entries entries={items.filter(matches)} />}</QueryView>;
}
