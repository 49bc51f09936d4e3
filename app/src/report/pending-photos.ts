import { useSession } from '../accounts/session.ts';
import { takePendingPhotos } from '../device/camera';
import { newId } from '../device/ids.ts';
import { storage } from '../device/storage';
import { outbox } from '../outbox/current-outbox.ts';
import { emptyDraft } from './draft.ts';

const KEY = 'cameraFindId';

/** Names the find that the camera is open for, or none. */
export const noteCameraFind = (findId: string | undefined) => storage.update(KEY, () => findId).catch(() => {});

/** Puts a photo that was taken while the app was ended in its find's draft, or else in a draft of its own. */
export async function recoverPendingPhotos() {
  if (!useSession.getState().user) return;
  const [photo] = await takePendingPhotos();
  const findId = await storage.get<string>(KEY);
  // A library photo is still in the library, and is better picked again, with its date and place.
  if (!photo || !findId) return;
  const { addPhoto, drafts } = outbox();
  const id = newId();
  await addPhoto(id, await photo.toJpeg());
  const kept = (await drafts.list()).find((stored) => stored.findId === findId);
  const { draft, ...stored } = kept ?? { findId: newId(), asksForHelp: false, draft: emptyDraft() };
  await drafts.keep({ ...stored, draft: { ...draft, photoIds: [...draft.photoIds, id] } });
}
