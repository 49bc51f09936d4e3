export const STATUSES = ['pendingId', 'identified', 'approved', 'rejected'] as const;
export type Status = (typeof STATUSES)[number];

export const unreviewedStatus = (hasSpecies: boolean): Status => (hasSpecies ? 'identified' : 'pendingId');

/** What a reviewer's decision rests on. */
interface Evidence<Id, Time> {
  speciesId: Id | null;
  lat: number;
  lon: number;
  observedAt: Time;
  photoIds: string[];
}

export function statusAfterEdit<Id, Time>(
  before: Evidence<Id, Time> & { status: Status },
  after: Evidence<Id, Time>,
): Status {
  const evidenceChanged =
    before.speciesId !== after.speciesId ||
    before.lat !== after.lat ||
    before.lon !== after.lon ||
    before.observedAt !== after.observedAt ||
    before.photoIds.some((id) => !after.photoIds.includes(id));
  return evidenceChanged ? unreviewedStatus(after.speciesId !== null) : before.status;
}
