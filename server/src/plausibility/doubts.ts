import { GOOD_ACCURACY_M } from '@feltbog/core/observations/position';
import type { Doubt } from '@feltbog/core/plausibility/doubt';
import type { Context } from '../context.ts';
import { readFigure } from '../figures/cache.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { storedIds } from '../species/stored-ids.ts';
import { isUnusualCount } from './counts.ts';
import { earlierReportId } from './duplicates.ts';
import { isRare, type Profile, profileFigure } from './profiles.ts';
import { kmOutsideRange } from './range.ts';
import { doubtsFromSuggestions } from './suggested.ts';

const RED_LISTED = ['RE', 'CR', 'EN', 'VU', 'NT'];

/** A stored find, or one that is about to be reported. */
export interface Claim
  extends Pick<
    ObservationRow,
    | 'ownerId'
    | 'speciesId'
    | 'observedOn'
    | 'week'
    | 'lat'
    | 'lon'
    | 'atlasSquare'
    | 'accuracyM'
    | 'count'
    | 'lifeStage'
    | 'createdAt'
  > {
  id?: string;
}

function* learntDoubts({ week, atlasSquare, count, lifeStage }: Claim, profile: Profile): Generator<Doubt> {
  // The finds held are mostly of adults, and say little about when and in what numbers the other stages occur.
  const isComparable = lifeStage === null || lifeStage === 'adult';
  if (isComparable && week !== null && profile.offWeeks.includes(week)) yield { kind: 'season' };

  const distanceKm = kmOutsideRange(profile.range, atlasSquare);
  if (distanceKm) yield { kind: 'range', distanceKm };

  const { usualMax } = profile;
  if (isComparable && count && usualMax && isUnusualCount(count, usualMax)) yield { kind: 'count', usualMax };
}

/** The reasons to doubt a find, for the Report form and the review queue alike. */
export async function doubtsAbout(context: Context, claim: Claim, hasPhoto: boolean): Promise<Doubt[]> {
  const species = (await context.catalog()).byId(claim.speciesId);
  if (!species) return [];
  const profile = await readFigure(context, profileFigure(storedIds(species)));
  const doubts = [...learntDoubts(claim, profile)];

  const category = RED_LISTED.find((listed) => listed === species.redList);
  if (!hasPhoto && category) doubts.push({ kind: 'redListed', category });
  else if (!hasPhoto && (await isRare(context, species, profile))) doubts.push({ kind: 'rare' });

  const findId = await earlierReportId(context.db, claim, storedIds(species));
  if (findId) doubts.push({ kind: 'duplicate', findId });

  const { accuracyM } = claim;
  if (accuracyM !== null && accuracyM > GOOD_ACCURACY_M) doubts.push({ kind: 'accuracy', accuracyM });
  return doubts;
}

export const doubtsAboutStored = async (context: Context, find: ObservationRow, hasPhoto: boolean) => [
  ...(await doubtsFromSuggestions(context, find)),
  ...(await doubtsAbout(context, find, hasPhoto)),
];
