import {
  type Focus,
  RECOGNITION_TIMEOUT_MS,
  recognitionApi,
  type Suggestion,
  Suggestions,
} from '@feltbog/core/recognition/api';
import * as v from 'valibot';
import { api } from '../api/client.ts';
import { openLocalFile } from '../device/local-file';

export interface ButterflyRecognizer {
  /** `focus` says where in the photo a small butterfly is. */
  identify(photoUri: string, allowedNames: string[], focus?: Focus): Promise<Suggestion[]>;
}

/** Recognition on Feltbog's own server. */
export const serverRecognizer: ButterflyRecognizer = {
  async identify(photoUri, allowedNames, focus) {
    const answer = await api(recognitionApi.recognize, {
      file: await openLocalFile(photoUri),
      body: {
        allowedNames: JSON.stringify(allowedNames),
        ...(focus && { focusX: focus.x.toFixed(3), focusY: focus.y.toFixed(3) }),
      },
      timeoutMs: RECOGNITION_TIMEOUT_MS,
    });
    return v.parse(
      v.pipe(
        Suggestions,
        v.everyItem(({ scientificName }) => allowedNames.includes(scientificName)),
      ),
      answer,
    );
  },
};
