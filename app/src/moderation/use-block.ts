import { moderationApi } from '@feltbog/core/moderation/api';
import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { refreshDiscussions } from '../identification/refresh.ts';

export const useBlockChange = (change: 'block' | 'unblock', onSuccess?: () => void) =>
  useMutation({
    mutationFn: (id: string) => api(moderationApi[change], { params: { id } }),
    onSuccess,
    onSettled: () => Promise.all([refreshRoutes(moderationApi.blocked), refreshDiscussions()]),
  });
