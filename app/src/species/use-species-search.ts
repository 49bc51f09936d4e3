import { speciesApi } from '@feltbog/core/species/api';
import type { GroupId } from '@feltbog/core/species/groups';
import { type SpeciesSummary, summarize } from '@feltbog/core/species/species';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUIET, routeQuery } from '../api/queries.ts';
import { useInstallation } from '../installation/installation.ts';
import { useDeviceNames } from '../name-list/device-names.ts';

/** The names that match, from the device at once. The server is asked too, until the device has its current list. */
export function useSpeciesSearch(text: string, limit: number, groupId?: GroupId): SpeciesSummary[] {
  const { version, search } = useDeviceNames();
  const isCurrent = useInstallation(({ known }) => known?.speciesList.version === version);
  const { data } = useQuery({
    ...routeQuery(speciesApi.search, { query: { q: text, groupId, limit } }),
    enabled: !isCurrent && text.trim() !== '',
    meta: QUIET,
  });
  const onDevice = useMemo(() => search({ text, groupId, limit }).map(summarize), [search, text, groupId, limit]);
  return data?.items ?? onDevice;
}
