import * as v from 'valibot';
import { route } from '../api/route.ts';
import { numeric, Text } from '../api/schemas.ts';
import { ListedSpecies } from '../species/api.ts';

export const RECOGNITION_TIMEOUT_MS = 20_000;
export const MAX_SUGGESTIONS = 3;
/** Below this, a suggestion is shown as uncertain. */
export const SURE_CONFIDENCE = 0.5;

const Share = v.pipe(v.number(), v.minValue(0, 'out_of_range'), v.maxValue(1, 'out_of_range'));

export const Suggestions = v.pipe(
  v.array(v.object({ scientificName: v.string(), confidence: Share })),
  v.maxLength(MAX_SUGGESTIONS),
);
export type Suggestion = v.InferOutput<typeof Suggestions>[number];

/** A place in a photo, as shares of its width and height from the top left. */
export interface Focus {
  x: number;
  y: number;
}

export const recognitionApi = {
  describe: route({
    method: 'GET',
    path: '/recognition',
    summary: 'Whether recognition is ready, and the butterflies that it knows. A member’s call wakes the model',
    access: 'anyone',
    response: v.object({ available: v.boolean(), species: v.array(ListedSpecies) }),
  }),
  recognize: route({
    method: 'POST',
    path: '/recognize',
    summary: 'Up to three butterflies that a photo may show, the likeliest first. The photo is not kept',
    access: 'member',
    upload: 'photo',
    body: v.object({
      allowedNames: v.optional(
        v.pipe(
          v.string(),
          v.description('A JSON array of scientific names or synonyms. By default all Danish butterflies.'),
          v.parseJson(),
          v.array(v.pipe(Text, v.maxLength(200, 'too_long'))),
        ),
      ),
      focusX: v.optional(
        v.pipe(numeric(Share), v.description('With focusY: where a small butterfly is, from 0 to 1.')),
      ),
      focusY: v.optional(numeric(Share)),
    }),
    response: Suggestions,
  }),
};
