import type { ApiClient } from '@feltbog/core/api/client';
import { Problem } from '@feltbog/core/api/problem';
import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { photosApi } from '@feltbog/core/photos/api';
import { hasCode } from '../api/has-code.ts';
import type { DevicePhotos } from './device-photos.ts';
import { toChanges } from './find-fields.ts';
import type { Queue } from './queue.ts';
import {
  type Attempt,
  acknowledged,
  nextAttempt,
  photosToUpload,
  type QueuedFind,
  rebased,
  syncStateOf,
} from './queued-find.ts';

/** Longer than a call's limit, because progress is not seen while the last bytes drain from the device's buffers. */
export const UPLOAD_STALL_MS = 30_000;

export interface SenderDependencies {
  api: ApiClient;
  queue: Queue;
  photos: DevicePhotos;
  newId(): string;
  /** Told of the find as the server now holds it, or null once it is deleted, before it leaves the queue. */
  onAnswer(id: string, find: ExactObservation | null): Promise<void>;
}

async function sendPhoto({ api, queue, photos }: SenderDependencies, findId: string, id: string) {
  const file = await photos.bestCopy(id);
  if (!file) throw new Problem('photo_missing', 'photoIds');
  await api(photosApi.upload, { body: { id }, file, timeoutMs: UPLOAD_STALL_MS });
  await queue.change(findId, (find) => ({ ...find, uploadedPhotoIds: [...find.uploadedPhotoIds, id] }));
}

async function sendDeletion({ api, queue, onAnswer }: SenderDependencies, id: string) {
  await api(observationsApi.remove, { params: { id } });
  await onAnswer(id, null);
  await queue.change(id, () => undefined);
}

async function sendAttempt({ api, queue, onAnswer }: SenderDependencies, id: string, attempt: Attempt) {
  // Another tab may have had the answer first.
  const conclude = (change: (find: QueuedFind) => QueuedFind | undefined) =>
    queue.change(id, (find) => (find.attempt?.id === attempt.id ? change(find) : find));
  try {
    const answer = await ('create' in attempt
      ? api(observationsApi.create, { body: attempt.create })
      : api(observationsApi.edit, { params: { id }, body: attempt.edit }));
    await onAnswer(id, answer);
    await conclude((find) => acknowledged(find, attempt, answer));
  } catch (error) {
    if (hasCode(error, 'stale_version')) {
      const current = await api(observationsApi.get, { params: { id } }).catch((cause) => {
        // It was there a moment ago, and its owner always sees it.
        throw hasCode(cause, 'not_found') ? new Problem('observation_deleted') : cause;
      });
      await onAnswer(id, current as ExactObservation);
      await conclude((find) => rebased(find, current as ExactObservation));
    } else if (hasCode(error, 'photo_missing')) {
      await conclude((find) => ({ ...find, attempt: null, uploadedPhotoIds: [], failures: find.failures + 1 }));
    } else if (hasCode(error, 'observation_deleted')) {
      await onAnswer(id, null);
      // A report that arrived unanswered and was then deleted elsewhere leaves nothing to ask about.
      const left = await conclude((find) =>
        'create' in attempt && !toChanges(attempt.sent, find.wanted) ? undefined : find,
      );
      if (left) throw error;
    } else throw error;
  }
}

/** Fixes the next write on disk before it is sent, or takes a find with nothing more to say off the queue. */
function prepareAttempt({ queue, newId }: SenderDependencies, id: string) {
  return queue.change(id, (find) => {
    if (find.deleted || find.attempt || syncStateOf(find) === 'failed' || photosToUpload(find).length > 0) return find;
    const attempt = nextAttempt(find, newId());
    return attempt ? { ...find, attempt } : undefined;
  });
}

/** Sends one find's writes in order, until it is done or needs the member. Throws what the server or the link throws. */
export async function sendFind(dependencies: SenderDependencies, id: string) {
  for (;;) {
    const find = await dependencies.queue.get(id);
    if (!find || syncStateOf(find) === 'failed') return;
    const [photoId] = photosToUpload(find);
    if (find.deleted) await sendDeletion(dependencies, id);
    else if (find.attempt) await sendAttempt(dependencies, id, find.attempt);
    else if (photoId) await sendPhoto(dependencies, id, photoId);
    else await prepareAttempt(dependencies, id);
  }
}
