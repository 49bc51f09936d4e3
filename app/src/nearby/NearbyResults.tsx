import { PAGE_SIZE } from '@feltbog/core/api/schemas';
import { DAYS, type NearbyQuery, nearbyApi, RADIUS_M } from '@feltbog/core/nearby/api';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { pagedQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { MoreButton } from '../design/MoreButton.tsx';
import { StaleNotice } from '../design/StaleNotice.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { nearbyMessages } from './messages.ts';
import type { Filters } from './NearbyFilters.tsx';
import { NearbyList } from './NearbyList.tsx';

interface Props {
  query: NearbyQuery;
  onChange(changes: Partial<Filters>): void;
}

function Nothing({ query: { radiusM, days, groupId }, onChange }: Props) {
  const t = useMessages(nearbyMessages);
  const isWidest = radiusM === RADIUS_M.max && days === DAYS.max && !groupId;
  const widen = () => onChange({ radiusM: RADIUS_M.max, days: DAYS.max, groupId: undefined });
  return (
    <EmptyState icon={Binoculars} title={t.nothing} text={isWidest ? undefined : t.nothingHint}>
      {isWidest ? <Button label={t.report} href="/report" /> : <Button label={t.widen} onPress={widen} />}
    </EmptyState>
  );
}

export function NearbyResults({ query, onChange }: Props) {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  const found = useInfiniteQuery({
    ...pagedQuery(nearbyApi.species, { query: { ...query, limit: PAGE_SIZE } }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={found}>
      {({ pages }) => {
        const { speciesCount = 0, findCount = 0 } = pages[0] ?? {};
        return (
          <Column gap="s" aria-busy={found.isPlaceholderData} style={found.isPlaceholderData && { opacity: 0.6 }}>
            <StaleNotice query={found} />
            {speciesCount === 0 ? (
              <Nothing query={query} onChange={onChange} />
            ) : (
              <Text variant="heading" role="status">
                {t.summary(formatNumber(speciesCount, language), t.finds(formatNumber(findCount, language)))}
              </Text>
            )}
            <NearbyList items={pages.flatMap(({ items }) => items)} />
            <MoreButton query={found} />
          </Column>
        );
      }}
    </QueryView>
  );
}
