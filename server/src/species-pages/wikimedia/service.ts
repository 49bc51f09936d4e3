import { setTimeout } from 'node:timers/promises';
import * as v from 'valibot';
import { request, ServiceError } from '../../fetching/request.ts';
import type { Settings } from '../../settings.ts';

/** Wikimedia allows a client that names itself 200 requests a minute. */
const PAUSE_MS = 320;

export const WebLink = v.pipe(v.string(), v.regex(/^https?:\/\//), v.url());

/** Text from outside, which both databases can store. */
export const StorableText = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\0', '').toWellFormed().trim()),
);

/** Wikidata, Wikipedia and Commons share one limit, so they are asked in turn and at one pace. */
export function openWikimedia(settings: Settings) {
  const { env } = settings;
  const pauseMs = Number(env.FELTBOG_WIKIMEDIA_PAUSE_MS || PAUSE_MS);
  let freeAt = 0;

  async function waitForTurn() {
    if (freeAt > Date.now()) await setTimeout(freeAt - Date.now());
    freeAt = Date.now() + pauseMs;
  }

  /** A form is posted because a batch of names is too long for an address. */
  async function ask<Schema extends v.GenericSchema>(url: string, form: Record<string, string>, schema: Schema) {
    await waitForTurn();
    const headers = { accept: 'application/sparql-results+json, application/json' };
    const response = await request(settings, url, { method: 'POST', headers, body: new URLSearchParams(form) });
    const answer = v.safeParse(schema, await response.json().catch(() => undefined));
    if (!answer.success) throw new ServiceError(url, 'gave an answer that is cut off or not what was asked for.');
    return answer.output;
  }

  return {
    settings,
    wikidataUrl: env.FELTBOG_WIKIDATA_URL || 'https://query.wikidata.org/sparql',
    wikipediaUrl: env.FELTBOG_WIKIPEDIA_URL || 'https://da.wikipedia.org/w/api.php',
    commonsUrl: env.FELTBOG_COMMONS_URL || 'https://commons.wikimedia.org/w/api.php',
    waitForTurn,
    ask,
  };
}

export type Wikimedia = ReturnType<typeof openWikimedia>;

export const inBatches = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
