import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { pagedQuery, queryClient, refreshRoutes, routeQuery } from '../api/queries.ts';

export const findQuery = (id: string) => routeQuery(observationsApi.get, { params: { id } });

export const ownFindsQuery = (filter: OwnFindFilter = {}) => pagedQuery(observationsApi.mine, { query: filter });

export const refreshOwnFinds = () =>
  refreshRoutes(observationsApi.mine, observationsApi.minePoints, observationsApi.lifeList);

/** Puts the server's answer in the cache at once, so that a find never blinks out between outbox and list. */
export function rememberFind(id: string, find: ExactObservation | null) {
  if (find) queryClient.setQueryData(findQuery(id).queryKey, find);
  else queryClient.removeQueries(findQuery(id));

  queryClient.setQueryData(ownFindsQuery().queryKey, (data) => {
    if (!data) return data;
    const isNew = find?.version === 1 && !data.pages.some(({ items }) => items.some((item) => item.id === id));
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: [
        ...(isNew && index === 0 ? [find] : []),
        ...page.items.flatMap((item) => (item.id === id ? (find ?? []) : item)),
      ],
    }));
    return { ...data, pages };
  });
}
