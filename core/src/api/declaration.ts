import { accountsApi } from '../accounts/api.ts';
import { areasApi } from '../areas/api.ts';
import { atlasApi } from '../atlas/api.ts';
import { exportsApi } from '../exports/api.ts';
import { hidingApi } from '../hiding/api.ts';
import { identificationApi } from '../identification/api.ts';
import { inboxApi } from '../inbox/api.ts';
import { installationApi } from '../installation/api.ts';
import { moderationApi } from '../moderation/api.ts';
import { nameListApi } from '../name-list/api.ts';
import { nearbyApi } from '../nearby/api.ts';
import { observationsApi } from '../observations/api.ts';
import { operationsApi } from '../operations/api.ts';
import { photosApi } from '../photos/api.ts';
import { plausibilityApi } from '../plausibility/api.ts';
import { profileApi } from '../profile/api.ts';
import { recognitionApi } from '../recognition/api.ts';
import { reviewApi } from '../review/api.ts';
import { speciesApi } from '../species/api.ts';
import { speciesPagesApi } from '../species-pages/api.ts';
import type { Route } from './route.ts';

/** The whole API, by feature. The server refuses to start unless it serves exactly these routes. */
export const apiDeclaration: Record<string, Record<string, Route>> = {
  installation: installationApi,
  accounts: accountsApi,
  species: speciesApi,
  photos: photosApi,
  observations: observationsApi,
  areas: areasApi,
  atlas: atlasApi,
  nearby: nearbyApi,
  speciesPages: speciesPagesApi,
  nameList: nameListApi,
  identification: identificationApi,
  inbox: inboxApi,
  moderation: moderationApi,
  review: reviewApi,
  plausibility: plausibilityApi,
  hiding: hidingApi,
  recognition: recognitionApi,
  exports: exportsApi,
  profile: profileApi,
  operations: operationsApi,
};

export const allRoutes = Object.entries(apiDeclaration).flatMap(([feature, routes]) =>
  Object.entries(routes).map(([name, route]) => ({ feature, name, route })),
);
