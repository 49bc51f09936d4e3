import { RECORD_LICENSE, type User } from '@feltbog/core/accounts/user';
import { atlasSquare } from '@feltbog/core/atlas/grid';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { statusAfterEdit, unreviewedStatus } from '@feltbog/core/observations/status';
import type { QueuedFind } from './queued-find.ts';

/** The find as the server will show it once the queued changes have arrived. Version 0 has never been there. */
export function localView({ id, base, wanted, queuedAt }: QueuedFind, owner: User): ExactObservation {
  const { identity, position, ...fields } = wanted;
  const said = { ...fields, ...identity, ...position, speciesId: identity.species?.id ?? null };
  const now = new Date(queuedAt).toISOString();
  return {
    view: 'exact',
    id,
    ownerId: owner.id,
    observer: { id: owner.id, displayName: owner.displayName },
    photos: [],
    timePrecision: 'time',
    wildConfirmed: true,
    rejectReason: null,
    source: null,
    license: RECORD_LICENSE,
    version: 0,
    createdAt: now,
    updatedAt: now,
    ...base,
    ...said,
    hidden: wanted.hidePlace,
    atlasSquare: atlasSquare(position),
    status: base ? statusAfterEdit(base, said) : unreviewedStatus(said.speciesId !== null),
  };
}
