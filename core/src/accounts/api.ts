import * as v from 'valibot';
import { route } from '../api/route.ts';
import { DisplayName, Email, GivenPassword, NewPassword, PHOTO_LICENSES, User } from './user.ts';

export const SignUp = v.object({
  email: Email,
  password: NewPassword,
  displayName: DisplayName,
  acceptTerms: v.pipe(v.boolean('terms_required'), v.value(true, 'terms_required')),
  photoLicense: v.optional(v.picklist(PHOTO_LICENSES), 'CC BY 4.0'),
});
export type SignUp = v.InferOutput<typeof SignUp>;

export const SignIn = v.object({ email: Email, password: GivenPassword });
export type SignIn = v.InferOutput<typeof SignIn>;

export const SignedIn = v.object({ token: v.string(), user: User });
export type SignedIn = v.InferOutput<typeof SignedIn>;

export const accountsApi = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'anyone',
    body: SignUp,
    response: SignedIn,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in. The token is also set as an HttpOnly cookie for the website',
    access: 'anyone',
    body: SignIn,
    response: SignedIn,
  }),
  signOut: route({ method: 'POST', path: '/auth/sign-out', summary: 'End this sign-in', access: 'member' }),
  me: route({ method: 'GET', path: '/account', summary: 'The signed-in account', access: 'member', response: User }),
};
