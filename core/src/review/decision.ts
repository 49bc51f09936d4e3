import * as v from 'valibot';
import { Text, Uuid } from '../api/schemas.ts';
import { SeenVersion } from '../observations/fields.ts';

export const MAX_REASON_LENGTH = 500;
export const MAX_BULK_FINDS = 200;

const Reason = v.pipe(Text, v.trim(), v.maxLength(MAX_REASON_LENGTH, 'too_long'));

export const RejectReason = v.pipe(Reason, v.nonEmpty('reason_required'));

export const Decision = v.pipe(
  v.object({ version: SeenVersion, status: v.picklist(['approved', 'rejected']), rejectReason: v.nullish(Reason) }),
  v.forward(
    v.check(({ status, rejectReason }) => status === 'approved' || Boolean(rejectReason), 'reason_required'),
    ['rejectReason'],
  ),
);
export type Decision = v.InferOutput<typeof Decision>;

const FindVersion = v.object({ id: Uuid, version: SeenVersion });
export type FindVersion = v.InferOutput<typeof FindVersion>;

export const FindVersions = v.object({
  finds: v.pipe(v.array(FindVersion), v.nonEmpty('required'), v.maxLength(MAX_BULK_FINDS, 'too_many_finds')),
});

/** One find's part in a bulk call: its new version, or the error code that says why it was left as it is. */
export const Outcome = v.union([
  v.object({ id: v.string(), version: v.number() }),
  v.object({ id: v.string(), refusal: v.string() }),
]);
export type Outcome = v.InferOutput<typeof Outcome>;
