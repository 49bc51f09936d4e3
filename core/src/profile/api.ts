import * as v from 'valibot';
import { SignedIn } from '../accounts/api.ts';
import { DisplayName, Email, GivenPassword, NewPassword, PHOTO_LICENSES, User } from '../accounts/user.ts';
import { route } from '../api/route.ts';
import { IdParams, listOf, Timestamp } from '../api/schemas.ts';
import { LANGUAGES } from '../language.ts';

export const ProfileChange = v.partial(
  v.object({ displayName: DisplayName, photoLicense: v.picklist(PHOTO_LICENSES) }),
);

export const EmailChange = v.object({ email: Email, password: GivenPassword });

export const PasswordChange = v.object({ password: GivenPassword, newPassword: NewPassword });

export const FIND_FATES = ['erase', 'keep'] as const;
export type FindFate = (typeof FIND_FATES)[number];

export const AccountDeletion = v.object({
  finds: v.pipe(
    v.picklist(FIND_FATES, 'fate_required'),
    v.description('`keep` leaves the finds and their photos without a name'),
  ),
  password: GivenPassword,
});

export const ResetRequest = v.object({ email: Email, language: v.optional(v.picklist(LANGUAGES), 'da') });

export const PasswordReset = v.object({ token: v.pipe(v.string(), v.maxLength(100)), newPassword: NewPassword });

export const SignInSummary = v.object({
  id: v.string(),
  device: v.pipe(v.nullable(v.string()), v.description('Browser and system, where they can be told')),
  current: v.boolean(),
  createdAt: Timestamp,
  lastUsedAt: v.pipe(Timestamp, v.description('To within an hour')),
});
export type SignInSummary = v.InferOutput<typeof SignInSummary>;

export const ResetLink = v.object({
  path: v.string(),
  url: v.pipe(v.nullable(v.string()), v.description('Null when the server has not been told its public address')),
  expiresAt: Timestamp,
});
export type ResetLink = v.InferOutput<typeof ResetLink>;

export const profileApi = {
  change: route({
    method: 'PATCH',
    path: '/account',
    summary: 'Change your display name, or the licence of the photos that you upload from now on',
    access: 'member',
    body: ProfileChange,
    response: User,
  }),
  changeEmail: route({
    method: 'PUT',
    path: '/account/email',
    summary: 'Change your e-mail address',
    access: 'member',
    body: EmailChange,
    response: User,
  }),
  changePassword: route({
    method: 'PUT',
    path: '/account/password',
    summary: 'Change your password. All your sign-ins end, and a new one begins',
    access: 'member',
    body: PasswordChange,
    response: SignedIn,
  }),
  signIns: route({
    method: 'GET',
    path: '/account/sign-ins',
    summary: 'Your sign-ins, the last used first',
    access: 'member',
    response: listOf(SignInSummary),
  }),
  endSignIn: route({
    method: 'DELETE',
    path: '/account/sign-ins/:id',
    summary: 'End one of your sign-ins',
    access: 'member',
    params: IdParams,
  }),
  endOtherSignIns: route({
    method: 'DELETE',
    path: '/account/sign-ins',
    summary: 'End all your sign-ins but this one',
    access: 'member',
  }),
  download: route({
    method: 'GET',
    path: '/account/data',
    summary: 'All your data, with photos',
    access: 'member',
    download: 'application/zip',
  }),
  remove: route({
    method: 'DELETE',
    path: '/account',
    summary: 'Delete your account for good',
    access: 'member',
    body: AccountDeletion,
  }),
  requestReset: route({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a one-time reset link, if the address has an account',
    access: 'anyone',
    body: ResetRequest,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with the token from a reset link. All sign-ins end, and a new one begins',
    access: 'anyone',
    body: PasswordReset,
    response: SignedIn,
  }),
  makeResetLink: route({
    method: 'POST',
    path: '/admin/members/:id/reset-link',
    summary: 'Make a one-time reset link to hand to a member',
    access: 'admin',
    params: IdParams,
    response: ResetLink,
  }),
};
