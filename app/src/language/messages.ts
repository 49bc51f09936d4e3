import type { Language } from '@feltbog/core/language';
import { getLocales } from 'expo-localization';
import { type Preferences, usePreferences } from '../settings/preferences.ts';

function resolveLanguage({ language }: Preferences): Language {
  if (language !== 'device') return language;
  return getLocales()[0]?.languageCode === 'da' ? 'da' : 'en';
}

export const currentLanguage = () => resolveLanguage(usePreferences.getState());

export const useLanguage = () => usePreferences(resolveLanguage);

/** A feature's texts. The compiler sees to it that Danish has all that English has. */
export const defineMessages = <Texts>(messages: { en: Texts; da: NoInfer<Texts> }) => messages;

export const useMessages = <Texts>(messages: Record<Language, Texts>) => messages[useLanguage()];
