import { atlasApi, SQUARE_LISTS, type SquareSpecies } from '@feltbog/core/atlas/api';
import { GroupId } from '@feltbog/core/species/groups';
import { useInfiniteQuery } from '@tanstack/react-query';
import Binoculars from 'lucide-react-native/icons/binoculars';
import * as v from 'valibot';
import { pagedQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Column, Row, Section } from '../design/layout.tsx';
import { MoreButton } from '../design/MoreButton.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { useAddress } from '../navigation/use-address.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { SpeciesRow } from '../species-pages/SpeciesRow.tsx';
import { atlasMessages } from './messages.ts';

const addressEntries = { list: v.optional(v.picklist(SQUARE_LISTS), 'seen'), groupId: v.optional(GroupId) };

function Entry({ entry: { species, count, inSeason }, isMissing }: { entry: SquareSpecies; isMissing: boolean }) {
  const t = useMessages(atlasMessages);
  const finds = t.finds(formatNumber(count, useLanguage()));
  return (
    <SpeciesRow species={species}>
      <Row wrap>
        {isMissing && inSeason && <Badge tone="good" label={t.inSeason} />}
        <Text variant="small" color="muted">
          {isMissing ? t.around(finds) : finds}
        </Text>
      </Row>
    </SpeciesRow>
  );
}

export function SquareSpeciesList({ code }: { code: string }) {
  const t = useMessages(atlasMessages);
  const language = useLanguage();
  const [{ list, groupId }, change] = useAddress(addressEntries);
  const query = useInfiniteQuery(pagedQuery(atlasApi.species, { params: { code }, query: { list, groupId } }));
  const totals = query.data?.pages[0]?.totals;
  const options = SQUARE_LISTS.map((value) => ({
    value,
    label: totals ? `${t.lists[value]} (${formatNumber(totals[value], language)})` : t.lists[value],
  }));

  return (
    <Section title={t.species}>
      <Choice
        label={t.list}
        hint={t.listHints[list]}
        options={options}
        value={list}
        onChange={(list) => change({ list })}
      />
      <Row>
        <GroupChoice value={groupId} onChange={(groupId) => change({ groupId })} />
      </Row>
      <QueryView query={query}>
        {({ pages }) =>
          totals?.[list] === 0 ? (
            <EmptyState icon={Binoculars} title={t.emptyLists[list]}>
              <Button kind="main" label={t.report} href="/report" />
            </EmptyState>
          ) : (
            <Column gap="none">
              {pages
                .flatMap(({ items }) => items)
                .map((entry) => (
                  <Entry key={entry.species.id} entry={entry} isMissing={list === 'missing'} />
                ))}
            </Column>
          )
        }
      </QueryView>
      <MoreButton query={query} />
    </Section>
  );
}
