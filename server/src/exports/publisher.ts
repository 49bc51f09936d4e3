import type { Settings } from '../settings.ts';
import { publicOrigin } from '../settings.ts';

const DESCRIPTION =
  'Observations of wild animals, plants and fungi in Denmark, from the citizen-science app Feltbog. ' +
  'Finds of sensitive species, and those whose observer has hidden the place, are given by month and 10 km square.';

/** What a Darwin Core Archive says of the dataset and of who stands behind it. */
export function publisherOf(settings: Settings) {
  const { env, demo } = settings;
  return {
    title: demo ? 'Feltbog demonstration: made-up data' : env.FELTBOG_DATASET_TITLE || 'Feltbog: Danish nature finds',
    description: env.FELTBOG_DATASET_DESCRIPTION || DESCRIPTION,
    organization: env.FELTBOG_PUBLISHER || 'Feltbog',
    contactName: env.FELTBOG_PUBLISHER_CONTACT || undefined,
    email: env.FELTBOG_PUBLISHER_EMAIL || undefined,
    url: publicOrigin(settings),
  };
}

export type Publisher = ReturnType<typeof publisherOf>;
