import { type Href, router, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';

/** The sign-in screen, set to come back to the screen that is open now. */
export const useSignInHref = (): Href => ({ pathname: '/sign-in', params: { next: useUnstableGlobalHref() } });

/** Only a path within the app is followed, so a link cannot send someone elsewhere after signing in. */
export function useReturnPath(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/(?![/\\\s]|sign-)/.test(next) ? next : '/';
}

export const returnTo = (path: string) => router.dismissTo(path);
