import type { List } from '@feltbog/core/api/schemas';
import { type Bounds, roundedView, type Spot } from '@feltbog/core/nearby/spots';
import type { Observation } from '@feltbog/core/observations/observation';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { Column } from '../design/layout.tsx';
import { MoreButton } from '../design/MoreButton.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { StaleNotice } from '../design/StaleNotice.tsx';
import { QueryView } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { ClusteredMap } from '../maps/ClusteredMap.tsx';
import { boundsAround } from '../maps/geometry.ts';
import type { MapViewProps } from '../maps/MapView.tsx';
import { FindRow } from '../observations/FindRow.tsx';
import { nearbyMessages } from './messages.ts';

type Page = List<Observation>;
type FindsQuery<Key extends QueryKey> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  Key,
  string | undefined
>;

interface Props<Key extends QueryKey> extends Pick<MapViewProps, 'label' | 'frame' | 'shapes' | 'pin'> {
  spotsIn(view: Bounds): UseQueryOptions<List<Spot>>;
  findsIn(bounds: Bounds): FindsQuery<Key>;
}

function FindsSheet<Key extends QueryKey>({ query, onClose }: { query: FindsQuery<Key>; onClose(): void }) {
  const finds = useInfiniteQuery(query);
  return (
    <Sheet title={useMessages(nearbyMessages).findsHere} onClose={onClose}>
      <QueryView query={finds}>
        {({ pages }) => (
          <Column gap="none">
            {pages.flatMap(({ items }) => items.map((find) => <FindRow key={find.id} find={find} />))}
          </Column>
        )}
      </QueryView>
      <MoreButton query={finds} />
    </Sheet>
  );
}

const withMiddle = (spot: Spot) => ({ ...spot, lat: (spot.south + spot.north) / 2, lon: (spot.west + spot.east) / 2 });

const cornersOf = ({ south, north, west, east }: Spot) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

/** Asks the server for finer counts as the user zooms in, and lists the finds of a marker that cannot be parted. */
export function FindsMap<Key extends QueryKey>({ spotsIn, findsIn, ...map }: Props<Key>) {
  const [view, setView] = useState<Bounds>();
  const [opened, setOpened] = useState<Bounds>();
  const isInFront = useIsFocused();
  const spots = useQuery({ ...spotsIn(roundedView(view ?? map.frame)), placeholderData: keepPreviousData });
  const points = useMemo(() => spots.data?.items.map(withMiddle) ?? [], [spots.data]);
  return (
    <Column gap="s">
      <ClusteredMap
        {...map}
        size="large"
        points={points}
        onViewportChange={({ bounds }) => isInFront && setView(bounds)}
        onOpen={(chosen) => setOpened(boundsAround(chosen.flatMap(cornersOf), 0))}
      />
      <StaleNotice query={spots} />
      {opened && isInFront && <FindsSheet query={findsIn(opened)} onClose={() => setOpened(undefined)} />}
    </Column>
  );
}
