import { type NearbyQuery, nearbyApi } from '@feltbog/core/nearby/api';
import { pagedQuery, routeQuery } from '../api/queries.ts';
import { useMessages } from '../language/messages.ts';
import { boundsAround, circleShape } from '../maps/geometry.ts';
import { FindsMap } from './FindsMap.tsx';
import { nearbyMessages } from './messages.ts';

export function NearbyMap({ query }: { query: NearbyQuery }) {
  const { lat, lon, radiusM } = query;
  return (
    <FindsMap
      label={useMessages(nearbyMessages).mapLabel}
      frame={boundsAround([{ lat, lon }], radiusM * 1.1)}
      shapes={[circleShape(query, radiusM)]}
      spotsIn={(view) => routeQuery(nearbyApi.map, { query: { ...query, ...view } })}
      findsIn={(bounds) => pagedQuery(nearbyApi.finds, { query: { ...query, ...bounds } })}
    />
  );
}
