import { hasRole } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { plausibilityApi } from '@feltbog/core/plausibility/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { derivedColumns } from '../observations/derived-columns.ts';
import { requireVisible } from '../observations/visibility.ts';
import { photosOf } from '../photos/attachments.ts';
import { doubtsAbout, doubtsAboutStored } from './doubts.ts';

export const plausibilityRoutes = (context: Context) => [
  handle(plausibilityApi.ofDraft, async ({ viewer, query: { findId, photoCount, lifeStage = null, ...draft } }) => {
    const species = (await context.catalog()).byId(draft.speciesId);
    if (!species) throw new Problem('species_unknown', 'speciesId');
    const observedAt = Date.parse(draft.observedAt);
    const claim = {
      ...draft,
      ...derivedColumns({ ...draft, observedAt, timePrecision: 'time', sourceName: null }),
      id: findId,
      ownerId: viewer.id,
      speciesId: Number(species.id),
      lifeStage,
      createdAt: Date.now(),
    };
    return wholeList(await doubtsAbout(context, claim, photoCount > 0));
  }),

  handle(plausibilityApi.ofFind, async ({ viewer, params }) => {
    const find = await requireVisible(context.db, params.id, viewer);
    if (find.ownerId !== viewer.id && !hasRole(viewer, 'reviewer')) throw new Problem('forbidden');
    return wholeList(await doubtsAboutStored(context, find, (await photosOf(context.db, [find.id])).length > 0));
  }),
];
