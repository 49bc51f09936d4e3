import type { ApiClient } from '@feltbog/core/api/client';
import { Problem } from '@feltbog/core/api/problem';
import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { photosApi } from '@feltbog/core/photos/api';
import type { DeviceStorage } from '../device/storage-types.ts';
import type { Queue } from './queue.ts';
import { type Attempt, acknowledged, nextAttempt, rebased, syncStateOf } from './queued-find.ts';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface SenderDependencies {
  api: ApiClient;
  storage: DeviceStorage;
  newId(): string;
  /** Told of the find as the server now holds it, or null once it is deleted, before it leaves the queue. */
  onSent(id: string, find: ExactObservation | null): void;
}

async function deliver({ api, storage }: SenderDependencies, id: string, attempt: Attempt): Promise<ExactObservation> {
  for (const photoId of attempt.photoIds) {
    const file = await storage.readPhoto(photoId);
    if (file) await api(photosApi.upload, { body: { id: photoId }, file, timeoutMs: UPLOAD_TIMEOUT_MS });
  }
  return 'create' in attempt
    ? api(observationsApi.create, { body: attempt.create })
    : api(observationsApi.edit, { params: { id }, body: attempt.edit });
}

/** Sends one find's writes in order, until it is done or needs the member. Throws what the server or the link throws. */
export async function sendFind(dependencies: SenderDependencies, queue: Queue, id: string) {
  const { api, newId, onSent } = dependencies;
  for (;;) {
    const find = await queue.change(id, (find) => {
      if (find.deleted || syncStateOf(find) === 'failed') return find;
      const attempt = find.attempt ?? nextAttempt(find, newId());
      return attempt ? { ...find, attempt } : undefined;
    });
    if (!find || syncStateOf(find) === 'failed') return;

    const { attempt } = find;
    if (find.deleted || !attempt) {
      await api(observationsApi.remove, { params: { id } });
      onSent(id, null);
      await queue.change(id, () => undefined);
      return;
    }

    try {
      const answer = await deliver(dependencies, id, attempt);
      onSent(id, answer);
      await queue.change(id, (find) => acknowledged(find, attempt, answer));
    } catch (error) {
      if (!(error instanceof Problem && error.code === 'stale_version')) throw error;
      const current = (await api(observationsApi.get, { params: { id } })) as ExactObservation;
      onSent(id, current);
      await queue.change(id, (find) => rebased(find, current));
    }
  }
}
