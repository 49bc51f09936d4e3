import { accountsApi } from '../accounts/api.ts';
import { installationApi } from '../installation/api.ts';
import { observationsApi } from '../observations/api.ts';
import { photosApi } from '../photos/api.ts';
import { speciesApi } from '../species/api.ts';
import type { Route } from './route.ts';

/** The whole API, by feature. The server refuses to start unless it serves exactly these routes. */
export const apiDeclaration: Record<string, Record<string, Route>> = {
  installation: installationApi,
  accounts: accountsApi,
  species: speciesApi,
  photos: photosApi,
  observations: observationsApi,
};

export const allRoutes = Object.entries(apiDeclaration).flatMap(([feature, routes]) =>
  Object.entries(routes).map(([name, route]) => ({ feature, name, route })),
);
