import { areasApi } from '@feltbog/core/areas/api';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';

export const useAreaOutline = (id: string | undefined) =>
  useQuery({ ...routeQuery(areasApi.outline, { params: { id: id ?? '' } }), enabled: Boolean(id), meta: QUIET }).data;
