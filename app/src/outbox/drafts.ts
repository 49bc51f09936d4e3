import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { DeviceStorage } from '../device/storage-types.ts';
import type { Draft } from '../report/draft.ts';

/** What an open form held when it last changed. */
export interface StoredDraft {
  findId: string;
  asksForHelp: boolean;
  /** For an edit: the find as the form first showed it. */
  shown?: ExactObservation;
  draft: Draft;
}

export function openDrafts(storage: DeviceStorage, scope: string, onChange: () => Promise<void>) {
  const prefix = `${scope}drafts/`;
  return {
    list: () => storage.list<StoredDraft>(prefix),
    keep: (stored: StoredDraft) => storage.update(prefix + stored.findId, () => stored).then(onChange),
    remove: (findId: string) => storage.update(prefix + findId, () => undefined).then(onChange),
  };
}
