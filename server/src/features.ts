import { accountsRoutes } from './accounts/routes.ts';
import { areasRoutes } from './areas/routes.ts';
import { atlasRoutes } from './atlas/routes.ts';
import type { Context } from './context.ts';
import { exportsRoutes } from './exports/routes.ts';
import { hidingRoutes } from './hiding/routes.ts';
import type { Endpoint } from './http/endpoint.ts';
import { identificationRoutes } from './identification/routes.ts';
import { inboxRoutes } from './inbox/routes.ts';
import { installationRoutes } from './installation/routes.ts';
import { moderationRoutes } from './moderation/routes.ts';
import { nameListRoutes } from './name-list/routes.ts';
import { nearbyRoutes } from './nearby/routes.ts';
import { observationsRoutes } from './observations/routes.ts';
import { operationsRoutes } from './operations/routes.ts';
import { photosRoutes } from './photos/routes.ts';
import { plausibilityRoutes } from './plausibility/routes.ts';
import { profileRoutes } from './profile/routes.ts';
import { recognitionRoutes } from './recognition/routes.ts';
import { reviewRoutes } from './review/routes.ts';
import { speciesRoutes } from './species/routes.ts';
import { speciesPagesRoutes } from './species-pages/routes.ts';

export const featureRoutes: ((context: Context) => Endpoint[])[] = [
  installationRoutes,
  accountsRoutes,
  speciesRoutes,
  photosRoutes,
  observationsRoutes,
  areasRoutes,
  atlasRoutes,
  nearbyRoutes,
  speciesPagesRoutes,
  nameListRoutes,
  identificationRoutes,
  inboxRoutes,
  moderationRoutes,
  reviewRoutes,
  plausibilityRoutes,
  hidingRoutes,
  recognitionRoutes,
  exportsRoutes,
  profileRoutes,
  operationsRoutes,
];
