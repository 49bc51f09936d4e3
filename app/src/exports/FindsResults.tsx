import { hasRole } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import type { FindsOverview } from '@feltbog/core/exports/api';
import type { Observation } from '@feltbog/core/observations/observation';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { useUser } from '../accounts/session.ts';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { PagedList } from '../design/PagedList.tsx';
import { EmptyState } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { FindsTable } from './FindsTable.tsx';
import { findsMessages } from './messages.ts';
import type { AddressFilter, FilterChange } from './use-address-filter.ts';

function Count({ overview: { count, hasMore } }: { overview: FindsOverview }) {
  const t = useMessages(findsMessages);
  const figure = formatNumber(count, useLanguage());
  return (
    <Column gap="none" role="status" style={{ flexShrink: 1 }}>
      <Text variant="heading" headingLevel={2}>
        {hasMore ? t.moreThan(figure) : t.count(figure)}
      </Text>
      {hasMore && (
        <Text variant="small" color="muted">
          {t.mapHasNewest(figure)}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  filter: AddressFilter;
  list: UseInfiniteQueryResult<InfiniteData<List<Observation>>>;
  overview: FindsOverview | undefined;
  onChange: FilterChange;
}

export function FindsResults({ filter, list, overview, onChange }: Props) {
  const t = useMessages(findsMessages);
  const isManager = hasRole(useUser(), 'manager');
  const showAll = filter.status === 'approved' && (
    <Button kind="plain" label={t.showAllStatuses} onPress={() => onChange({ status: 'all' })} />
  );
  const empty = (
    <EmptyState icon={Binoculars} title={t.none} text={t.noneHint}>
      {showAll}
    </EmptyState>
  );
  return (
    <Column gap="s">
      {overview && overview.count > 0 && (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Count overview={overview} />
          {list.data?.pages[0]?.items[0] && showAll}
        </Row>
      )}
      {(filter.areaId || filter.municipalityId) && <Notice text={isManager ? t.vagueLeftOut : t.hiddenLeftOut} />}
      <PagedList query={list} empty={empty}>
        {(finds) => <FindsTable finds={finds} />}
      </PagedList>
    </Column>
  );
}
