import * as v from 'valibot';
import { inBatches, type Wikimedia } from './service.ts';

/** The most extracts that one call gives. */
const TITLES_PER_CALL = 20;

/** Asks a MediaWiki about some pages. Gives each answer by the title as it was asked. */
export async function queryPages<Page extends { title: string }>(
  { ask }: Wikimedia,
  url: string,
  titles: string[],
  parameters: Record<string, string>,
  page: v.GenericSchema<unknown, Page>,
): Promise<Map<string, Page>> {
  const Answer = v.object({
    query: v.object({
      normalized: v.optional(v.array(v.object({ from: v.string(), to: v.string() })), []),
      pages: v.pipe(v.array(page), v.nonEmpty()),
    }),
  });
  const pages = new Map<string, Page>();
  for (const batch of inBatches([...new Set(titles)], TITLES_PER_CALL)) {
    const form = { action: 'query', format: 'json', formatversion: '2', titles: batch.join('|'), ...parameters };
    const { query } = await ask(url, form, Answer);
    for (const title of batch) {
      const normalized = query.normalized.find(({ from }) => from === title)?.to ?? title;
      const found = query.pages.find(({ title }) => title === normalized);
      if (found) pages.set(title, found);
    }
  }
  return pages;
}
