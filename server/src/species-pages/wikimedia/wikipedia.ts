import * as v from 'valibot';
import { queryPages } from './pages.ts';
import { StorableText, type Wikimedia } from './service.ts';

const Page = v.object({ title: v.string(), extract: v.optional(StorableText) });

/** The opening of each article, as plain text. Redirects are not followed: they tend to lead to the genus. */
export const readIntroductions = (wikimedia: Wikimedia, titles: string[]) =>
  queryPages(wikimedia, wikimedia.wikipediaUrl, titles, { prop: 'extracts', exintro: '1', explaintext: '1' }, Page);
