import { atlasApi } from '@feltbog/core/atlas/api';
import type { AtlasProject } from '@feltbog/core/atlas/project';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client.ts';
import { QUIET } from '../api/queries.ts';
import { serverAddress } from '../api/server-address.ts';
import { storage } from '../device/storage';

const storageKey = () => `atlasProjects:${serverAddress()}`;

/** Reads the active projects, and keeps them on the device for when there is no signal. */
export async function refreshAtlasProjects(): Promise<AtlasProject[]> {
  const key = storageKey();
  const { items } = await api(atlasApi.projects, {});
  // A full device can still show them.
  await storage.update(key, () => items).catch(() => {});
  return items;
}

/** What the device holds shows at once, as a weak signal can take long to answer or fail. */
export function useAtlasProjects() {
  const stored = useQuery({
    queryKey: [atlasApi.projects.path, 'stored'],
    queryFn: async () => (await storage.get<AtlasProject[]>(storageKey())) ?? null,
    meta: QUIET,
  });
  const { data, error, refetch } = useQuery({
    queryKey: [atlasApi.projects.path],
    queryFn: refreshAtlasProjects,
    meta: QUIET,
  });
  return { data: data ?? stored.data ?? undefined, error, refetch };
}
