import type { Installation } from '@feltbog/core/installation/api';
import { nameListApi } from '@feltbog/core/name-list/api';
import { decodeNameList, type NameList } from '@feltbog/core/name-list/format';
import { createNameSearch, type NameSearch } from '@feltbog/core/species/name-search';
import { rankSpecies } from '@feltbog/core/species/ranking';
import type { NamedSpecies } from '@feltbog/core/species/species';
import { starterSpecies } from '@feltbog/core/species/starter';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchFile } from '../api/fetch-file.ts';
import { QUIET, queryClient } from '../api/queries.ts';
import { storage } from '../device/storage';
import { useInstallation } from '../installation/installation.ts';

const listKey = (installationId?: string) => `${installationId}/names/list`;
const versionKey = (installationId: string) => `${installationId}/names/version`;

export interface DeviceNames {
  /** Null for the starter list. */
  version: string | null;
  species: NamedSpecies[];
  search: NameSearch<NamedSpecies>;
}

const indexed = (version: string | null, species: NamedSpecies[]): DeviceNames => ({
  version,
  species,
  search: createNameSearch(species),
});

let starterNames: DeviceNames | undefined;

function starter() {
  starterNames ??= indexed(null, rankSpecies(starterSpecies()));
  return starterNames;
}

const namesQuery = (installationId?: string) =>
  queryOptions({
    queryKey: ['names', installationId],
    async queryFn() {
      const list = await storage.get<NameList>(listKey(installationId));
      return list ? indexed(list.version, decodeNameList(list)) : starter();
    },
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
    meta: QUIET,
  });

/** The names on the device, read when a screen first needs them. The starter list stands in until then. */
export function useDeviceNames(enabled = true): DeviceNames {
  return useQuery({ ...namesQuery(useInstallation(({ known }) => known?.id)), enabled }).data ?? starter();
}

async function refreshNameList({ id, speciesList }: Installation) {
  if (speciesList.starterOnly || (await storage.get(versionKey(id))) === speciesList.version) return;
  const bytes = await fetchFile(nameListApi.download, {});
  if (!bytes) return;
  const list: NameList = JSON.parse(new TextDecoder().decode(bytes));
  await storage.update(listKey(id), () => list);
  await storage.update(versionKey(id), () => list.version);
  await queryClient.invalidateQueries(namesQuery(id));
}

/** Each time the server has described itself, fetches its name list if that has changed. Gives the way to stop. */
export function followNameList(): () => void {
  let refreshing = Promise.resolve();
  return useInstallation.subscribe(({ known }) => {
    // A download that fails is tried again the next time.
    if (known) refreshing = refreshing.then(() => refreshNameList(known)).catch(() => {});
  });
}
