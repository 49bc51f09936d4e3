import { API_PREFIX, namesIn, type Route, type RouteInput } from './route.ts';

type Values = Record<string, unknown>;

/** The path and query string of a call, without the server's address. */
export function routeUrl<R extends Route>(route: R, input: Omit<RouteInput<R>, 'body'>): string {
  const { params = {}, query = {} } = input as { params?: Values; query?: Values };
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name])));
  // The types let a spread object bring further properties, which the server would refuse.
  const known = namesIn(route.query);
  const given = Object.entries(query).filter(
    ([name, value]) => known.includes(name) && value !== undefined && value !== null,
  );
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)])).toString();
  return `${API_PREFIX}${path}${search && `?${search}`}`;
}
