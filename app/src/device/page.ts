import type { Language } from '@feltbog/core/language';

/** Only a browser has a page to describe. */
export function describePage(_title: string, _language: Language) {}
