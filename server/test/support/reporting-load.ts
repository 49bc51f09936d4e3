import { PHOTO_SIZE_NAMES } from '@feltbog/core/photos/photo';
import { expect } from 'vitest';
import { apiClient, newFind, plainPhoto } from './client.ts';

const photo = await plainPhoto(480, 360);

/** Sends a find as a phone does: photos first, and the same ids every time. Throws if the server falls silent. */
export async function sendFind(client, find) {
  for (const id of find.photoIds) expect((await client.upload(photo, id)).status).toBeOneOf([200, 201]);
  expect((await client.post('/observations', find)).status).toBeOneOf([200, 201]);
}

/** Several phones report finds with photos, without pause, until `stop` or until the server falls silent. */
export function startReporting(address: string, token: string, phones = 6) {
  const client = apiClient(address, token);
  const acknowledged = [];
  const unanswered = [];
  let stopped = false;

  async function report(photos: number) {
    while (!stopped) {
      const find = newFind({ photoIds: Array.from({ length: photos }, () => crypto.randomUUID()) });
      try {
        await sendFind(client, find);
        acknowledged.push(find);
      } catch (error) {
        if (!(error instanceof TypeError)) throw error;
        unanswered.push(find);
        return;
      }
    }
  }

  const running = Promise.all(Array.from({ length: phones }, (_, phone) => report(1 + (phone % 3))));
  return {
    acknowledged,
    unanswered,
    async stop() {
      stopped = true;
      await running;
    },
  };
}

/** The find is there, with each of its photos in every size. */
export async function expectWhole(client, { id, photoIds }) {
  expect((await client.get(`/observations/${id}`)).body).toMatchObject({ id, photoIds });
  const paths = photoIds.flatMap((photoId) => PHOTO_SIZE_NAMES.map((size) => `/photos/${photoId}?size=${size}`));
  for (const { status, body } of await Promise.all(paths.map(client.get)))
    expect([status, body.subarray?.(-2).toString('hex')]).toEqual([200, 'ffd9']);
}
