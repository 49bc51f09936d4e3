import { accountRoutes } from './accounts/routes.ts';
import type { Context } from './context.ts';
import type { Endpoint } from './http/endpoint.ts';
import { installationRoutes } from './installation/routes.ts';
import { observationRoutes } from './observations/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { speciesRoutes } from './species/routes.ts';

export const featureRoutes: ((context: Context) => Endpoint[])[] = [
  installationRoutes,
  accountRoutes,
  speciesRoutes,
  photoRoutes,
  observationRoutes,
];
