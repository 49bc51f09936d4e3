import type { Language } from '@feltbog/core/language';

export function describePage(title: string, language: Language) {
  document.title = title === 'Feltbog' ? title : `${title} · Feltbog`;
  document.documentElement.lang = language;
}
