import * as v from 'valibot';
import { Text, Timestamp } from '../api/schemas.ts';

/** No role implies another: an admin sees hidden places only if also a reviewer or manager. */
export const ROLES = ['reviewer', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const PHOTO_LICENSES = ['CC BY 4.0', 'CC0 1.0', 'CC BY-NC 4.0', 'All rights reserved'] as const;
export type PhotoLicense = (typeof PHOTO_LICENSES)[number];
export const RECORD_LICENSE = 'CC BY 4.0';

export const Email = v.pipe(
  Text,
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(254, 'email_invalid'),
  v.regex(/^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/, 'email_invalid'),
);

export const NewPassword = v.pipe(Text, v.minLength(12, 'password_length'), v.maxLength(128, 'password_length'));

export const GivenPassword = v.pipe(v.string(), v.nonEmpty('required'), v.maxLength(128, 'password_length'));

export const DisplayName = v.pipe(
  Text,
  v.trim(),
  v.minLength(2, 'display_name_length'),
  v.maxLength(40, 'display_name_length'),
  v.check((name) => !/[\p{Cc}\p{Bidi_Control}]/u.test(name), 'invalid_characters'),
);

/** A member's own account. Others only ever get a PublicMember. */
export const User = v.object({
  id: v.string(),
  authSubject: v.string(),
  email: v.string(),
  displayName: v.string(),
  isReviewer: v.boolean(),
  roles: v.array(v.picklist(ROLES)),
  photoLicense: v.picklist(PHOTO_LICENSES),
  createdAt: Timestamp,
});
export type User = v.InferOutput<typeof User>;

export const PublicMember = v.pick(User, ['id', 'displayName']);
export type PublicMember = v.InferOutput<typeof PublicMember>;

export const hasRole = (user: Pick<User, 'roles'> | null, role: Role) => user?.roles.includes(role) ?? false;
