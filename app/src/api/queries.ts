import { type CallInput, Unreachable } from '@feltbog/core/api/client';
import { Problem } from '@feltbog/core/api/problem';
import type { Route, RouteResponse } from '@feltbog/core/api/route';
import type { List } from '@feltbog/core/api/schemas';
import {
  infiniteQueryOptions,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toastError } from '../language/errors.ts';
import { api } from './client.ts';

const TOAST_INTERVAL_MS = 30_000;
let lastToastAt = 0;

/** Several queries tend to fail together, and a device that knows it is offline needs no reminder. */
function toastFailedQuery(error: Error, quiet: unknown) {
  if (quiet || (error instanceof Unreachable && !onlineManager.isOnline())) return;
  if (Date.now() - lastToastAt < TOAST_INTERVAL_MS) return;
  lastToastAt = Date.now();
  toastError(error);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error, query) => toastFailedQuery(error, query.meta?.quiet) }),
  mutationCache: new MutationCache({ onError: toastError }),
  defaultOptions: {
    // By default a query waits in silence while offline. Failing lets the screen say so.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof Problem && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** For `meta`, on a query whose failure the user need not hear of. */
export const QUIET = { quiet: true };

/** The options for `useQuery` that read a route. */
export function routeQuery<R extends Route>(route: R, input: CallInput<R>) {
  return queryOptions<RouteResponse<R>>({
    queryKey: [route.path, input],
    queryFn: ({ signal }) => api(route, { ...input, signal }),
  });
}

/** The options for `useInfiniteQuery` that read a list page by page. */
export function pagedQuery<R extends Route>(route: R, input: CallInput<R> & { query: object }) {
  return infiniteQueryOptions({
    queryKey: [route.path, input, 'pages'],
    queryFn: ({ signal, pageParam }) => api(route, { ...input, query: { ...input.query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as List<unknown>).nextCursor,
  });
}

/** Reads these routes again, wherever they are shown. */
export const refreshRoutes = (...routes: Route[]) =>
  Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
