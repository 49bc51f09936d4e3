import { Problem } from '@feltbog/core/api/problem';

const VERSION_DIGIT = 14;
const TIMED_VERSIONS = ['1', '2', '6', '7'];

/** Ids are public, and any find may come to be hidden. So none may be a UUID that holds the moment it was made. */
export function refuseTimedIds(field: string, ids: string[]) {
  if (ids.some((id) => TIMED_VERSIONS.includes(id.charAt(VERSION_DIGIT)))) throw new Problem('id_holds_time', field);
}
