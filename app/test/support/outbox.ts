// The real outbox, wired to a real server by a link that a test can tamper with.
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../core/src/api/client.ts';
import { ACCOUNT_HEADER } from '../../../core/src/api/route.ts';
import { localView } from '../../src/outbox/local-view.ts';
import { createOutbox } from '../../src/outbox/outbox.ts';

export const PEACOCK = { id: '1', scientificName: 'Aglais io', danishName: 'Dagpåfugleøje', groupId: 'butterflies' };

export const identityOf = (species) => ({ species, categoryGroupId: species.groupId });

export const newFields = (changes = {}) => ({
  identity: identityOf(PEACOCK),
  observedAt: '2026-07-14T10:30:00.000Z',
  position: { lat: 56.1572, lon: 10.2107, accuracyM: 8, positionSource: 'gps' },
  count: 1,
  lifeStage: null,
  note: null,
  hidePlace: false,
  photoIds: [],
  ...changes,
});

async function deliver(address, headers, { method, url, json, upload }) {
  const form = upload && new FormData();
  form?.append('id', upload.fields.id);
  form?.append(upload.field, upload.file, 'photo.jpg');
  const response = await fetch(address + url, {
    method,
    headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
    body: form ?? json,
  });
  return { status: response.status, text: await response.text() };
}

/** Starts the app's outbox on a device. `link(request, deliver)` carries each request; nothing is sent unasked. */
export function startOutbox({ address, member, storage, link = (_request, deliver) => deliver(), ...overrides }) {
  const app = { link, token: member.token, wakes: [] };
  const headers = () => ({ authorization: `Bearer ${app.token}`, [ACCOUNT_HEADER]: member.user.id });
  const scope = `installation/${member.user.id}/`;
  const api = createApiClient(async (request) => app.link(request, () => deliver(address, headers(), request)));
  const outbox = createOutbox({
    storage,
    scope,
    api,
    newId: randomUUID,
    maySend: () => true,
    exclusively: (work) => work(),
    wake: (delayMs) => app.wakes.push(delayMs),
    async downloadThumbnail(id) {
      const response = await fetch(`${address}/api/v1/photos/${id}?size=thumb`, { headers: headers() });
      return response.ok ? response.bytes() : undefined;
    },
    async onChange() {},
    onSent() {},
    onError() {},
    onProgress() {},
    ...overrides,
  });
  return Object.assign(app, outbox, {
    scope,
    api,
    /** The find as the app shows it without asking the server. */
    async shown(id) {
      const queued = (await outbox.read.queued()).find((find) => find.id === id);
      if (queued) return queued.deleted ? undefined : localView(queued, member.user);
      return (await outbox.read.sent()).find(({ find }) => find.id === id)?.find;
    },
  });
}
