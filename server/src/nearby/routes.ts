import { wholeList } from '@feltbog/core/api/schemas';
import { nearbyApi } from '@feltbog/core/nearby/api';
import { meshSize, overlap } from '@feltbog/core/nearby/spots';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { watchRankedSpecies } from '../species-pages/ranked-species.ts';
import { boundsOfCircle } from './circle.ts';
import { pageOfLatestFinds } from './latest-finds.ts';
import { matchingFinds } from './matching-finds.ts';
import { pageOfNearbySpecies } from './species-list.ts';
import { mergeSpots, pointsAsSpots } from './spots.ts';

export function nearbyRoutes(context: Context) {
  const rankedSpecies = watchRankedSpecies(context);
  return [
    handle(nearbyApi.species, async ({ viewer, query }) =>
      pageOfNearbySpecies(context, await rankedSpecies(), query, viewer),
    ),

    handle(nearbyApi.map, async ({ query }) => {
      const view = overlap(query, boundsOfCircle(query));
      const spots = pointsAsSpots(matchingFinds(query, ['lat', 'lon'], view));
      return wholeList(await mergeSpots(context.reader, spots, meshSize(view)));
    }),

    handle(nearbyApi.finds, ({ viewer, query }) =>
      pageOfLatestFinds(context, matchingFinds(query, ['id', 'observedAt'], query), query, viewer),
    ),
  ];
}
