import type { ApiClient } from '@feltbog/core/api/client';
import { PAGE_SIZE } from '@feltbog/core/api/schemas';
import { MAX_CHECKED_IDS, observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { DeviceStorage } from '../device/storage-types.ts';

export interface SentFind {
  find: ExactObservation;
  /** The server has never heard of it, which means that it was restored from an older backup. */
  lost: boolean;
}

const latestFirst = (a: SentFind, b: SentFind) => Date.parse(b.find.createdAt) - Date.parse(a.find.createdAt);

/** Copies of the member's latest finds, for reading without signal and for sending again after a restore. */
export function openSentFinds(storage: DeviceStorage, scope: string, onChange: () => Promise<void>) {
  const key = `${scope}sent`;
  const list = async () => (await storage.get<SentFind[]>(key)) ?? [];

  async function change(update: (copies: SentFind[]) => SentFind[]) {
    await storage.update<SentFind[]>(key, (copies = []) =>
      update(copies)
        .sort(latestFirst)
        .filter(({ lost }, index) => lost || index < MAX_CHECKED_IDS),
    );
    await onChange();
  }

  return {
    list,
    get: async (id: string) => (await list()).find(({ find }) => find.id === id)?.find,

    /** Null forgets the find. */
    keep: (id: string, find: ExactObservation | null) =>
      change((copies) => [...(find ? [{ find, lost: false }] : []), ...copies.filter((copy) => copy.find.id !== id)]),

    clear: () => change((copies) => copies.filter(({ lost }) => lost)),

    async refresh(api: ApiClient) {
      const { items } = await api(observationsApi.mine, { query: { limit: PAGE_SIZE } });
      const isOlder = ({ find }: SentFind) => !items.some(({ id }) => id === find.id);
      const older = (await list()).filter(isOlder).slice(0, MAX_CHECKED_IDS);
      const ids = older.map(({ find }) => find.id);
      const { deleted = [], unknown = [] } = ids.length > 0 ? await api(observationsApi.check, { body: { ids } }) : {};
      await change((copies) => [
        ...items.map((find) => ({ find, lost: false })),
        ...copies
          .filter((copy) => isOlder(copy) && !deleted.includes(copy.find.id))
          .map(({ find, lost }) => ({ find, lost: ids.includes(find.id) ? unknown.includes(find.id) : lost })),
      ]);
    },
  };
}
