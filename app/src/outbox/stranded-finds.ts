// Finds that are left on the device by an account that the server no longer has, after a reinstall or a restore.
import type { ApiClient } from '@feltbog/core/api/client';
import { observationsApi } from '@feltbog/core/observations/api';
import { hasCode } from '../api/has-code.ts';
import type { DeviceStorage } from '../device/storage-types.ts';
import { openDevicePhotos, withThumbnails } from './device-photos.ts';
import { openDrafts, type StoredDraft } from './drafts.ts';
import { type FindFields, fieldsOf } from './find-fields.ts';
import type { Outbox } from './outbox.ts';
import { openQueue } from './queue.ts';
import { openSentFinds } from './sent-finds.ts';

/** Whose the entries under a scope are. */
export interface Holder {
  scope: string;
  email: string;
  serverAddress: string;
}

export interface Stranded {
  scope: string;
  finds: { id: string; fields: FindFields }[];
  drafts: StoredDraft[];
}

const HOLDERS = 'holders/';
const ASKED_AT_ONCE = 20;

function openScope(storage: DeviceStorage, scope: string) {
  const unwatched = async () => {};
  return {
    queue: openQueue(storage, scope, unwatched),
    sent: openSentFinds(storage, scope, unwatched),
    drafts: openDrafts(storage, scope, unwatched),
    photos: openDevicePhotos(storage, scope),
  };
}

/** Unsent changes come before the copy of what was sent. */
async function heldUnder(storage: DeviceStorage, scope: string): Promise<Stranded> {
  const { queue, sent, drafts } = openScope(storage, scope);
  const finds = new Map((await sent.list()).reverse().map(({ find }) => [find.id, fieldsOf(find)]));
  for (const { id, wanted, deleted } of await queue.list()) {
    if (deleted) finds.delete(id);
    else finds.set(id, wanted);
  }
  return { scope, finds: [...finds].map(([id, fields]) => ({ id, fields })), drafts: await drafts.list() };
}

export const countStranded = ({ finds, drafts }: Stranded) => finds.length + drafts.length;

export const noteHolder = (storage: DeviceStorage, holder: Holder) =>
  storage.update(HOLDERS + holder.scope, () => holder);

/** An e-mail address stays on the device only with finds that may need it. */
export async function forgetIdleHolder(storage: DeviceStorage, scope: string) {
  if (countStranded(await heldUnder(storage, scope)) === 0) await storage.update(HOLDERS + scope, () => undefined);
}

const isShown = (api: ApiClient, id: string) =>
  api(observationsApi.get, { params: { id } }).then(
    () => true,
    (error) => (hasCode(error, 'not_found') ? false : Promise.reject(error)),
  );

/** An account that was deleted may have left its finds on the server, so it is not enough to ask for one's own. */
async function unknownTo(api: ApiClient, ids: string[]) {
  const unknown: string[] = [];
  for (let start = 0; start < ids.length; start += ASKED_AT_ONCE) {
    const checked = await api(observationsApi.check, { body: { ids: ids.slice(start, start + ASKED_AT_ONCE) } });
    const shown = await Promise.all(checked.unknown.map((id) => isShown(api, id)));
    unknown.push(...checked.unknown.filter((_, index) => !shown[index]));
  }
  return unknown;
}

/**
 * What earlier accounts with this holder's e-mail address have left. The server's address must be the same too, or
 * whoever borrows the phone could claim the finds from a server of their own.
 */
export async function listStranded(storage: DeviceStorage, api: ApiClient, holder: Holder): Promise<Stranded[]> {
  const earlier = (await storage.list<Holder>(HOLDERS)).filter(
    ({ scope, email, serverAddress }) =>
      scope !== holder.scope && email === holder.email && serverAddress === holder.serverAddress,
  );
  const own = await heldUnder(storage, holder.scope);
  const stranded: Stranded[] = [];
  for (const { scope } of earlier) {
    const { finds, drafts } = await heldUnder(storage, scope);
    // A hand-over that was cut short leaves some in both places.
    const ids = finds.map(({ id }) => id).filter((id) => !own.finds.some((find) => find.id === id));
    const unknown = await unknownTo(api, ids);
    stranded.push({
      scope,
      finds: finds.filter(({ id }) => unknown.includes(id)),
      drafts: drafts.filter(({ findId }) => !own.drafts.some((draft) => draft.findId === findId)),
    });
  }
  return stranded.filter((left) => countStranded(left) > 0);
}

/** Removes all that the earlier account holds, but for the files of photos that the present one has taken over. */
export async function discardStranded(storage: DeviceStorage, { scope }: Stranded, presentScope: string) {
  const { queue, sent, drafts, photos } = openScope(storage, scope);
  // Copies go first, or one whose deletion was queued could be offered after a crash.
  for (const { find } of await sent.list()) await sent.keep(find.id, null);
  for (const { id } of await queue.list()) await queue.change(id, () => undefined);
  for (const { findId } of await drafts.list()) await drafts.remove(findId);
  const takenOver = await openDevicePhotos(storage, presentScope).storedIds();
  for (const id of await photos.storedIds()) await (takenOver.has(id) ? photos.unlist(id) : photos.remove(id));
  await forgetIdleHolder(storage, scope);
}

/** The finds keep their ids, and nothing is removed until all are queued, so a crash loses and doubles nothing. */
export async function adoptStranded(storage: DeviceStorage, stranded: Stranded, outbox: Outbox, presentScope: string) {
  const { finds, drafts, scope } = stranded;
  const held = await openDevicePhotos(storage, scope).storedIds();
  const photoIds = [...finds.map(({ fields }) => fields), ...drafts.map(({ draft }) => draft)].flatMap(
    ({ photoIds }) => photoIds,
  );
  const photos = openDevicePhotos(storage, presentScope);
  for (const id of withThumbnails(photoIds)) if (held.has(id)) await photos.enlist(id);
  for (const { id, fields } of finds) await outbox.reportAnew(id, fields);
  for (const draft of drafts) await outbox.drafts.keep(draft);
  await discardStranded(storage, stranded, presentScope);
}
