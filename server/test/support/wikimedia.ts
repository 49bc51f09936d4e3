import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { plainPhoto } from './client.ts';

const literal = (value) => value && { type: 'literal', value };
const uri = (value) => value && { type: 'uri', value };

function bindingsFor(query, taxa) {
  const names = query
    .match(/VALUES \?name \{(.*)\}/)[1]
    .match(/"(?:[^"\\]|\\.)*"/g)
    .map((name) => JSON.parse(name));
  return [{ name: 'Turdus merula' }, ...taxa].flatMap(({ name, title, file }, index) =>
    names.includes(name)
      ? {
          name: literal(name),
          taxon: uri(`http://www.wikidata.org/entity/Q${index}`),
          title: literal(title),
          article: uri(title && `https://da.wikipedia.org/wiki/${encodeURIComponent(title)}`),
          image: uri(file && `http://commons.wikimedia.org/wiki/Special:FilePath/${encodeURIComponent(file)}`),
        }
      : [],
  );
}

/**
 * Stands in for Wikidata, Danish Wikipedia and Commons, in their documented formats. `taxa` are
 * `{name, title, extract, file, metadata}`. A test may change them, or answer first with `intercept`.
 */
export async function startWikimedia(taxa) {
  const service = { taxa, requests: [], intercept: undefined };

  function pageFor(path, title) {
    const taxon = service.taxa.find((one) => title === (path === '/commons' ? `File:${one.file}` : one.title));
    if (!taxon) return { title, missing: true };
    if (path === '/wikipedia') return { pageid: 1, ns: 0, title, extract: taxon.extract };
    const metadata = {
      LicenseShortName: 'CC BY-SA 4.0',
      Artist: '<a href="//commons.wikimedia.org/wiki/User:Example">Example &amp; Co</a>',
      AttributionRequired: 'true',
      ...taxon.metadata,
    };
    const imageinfo = {
      thumburl: `${address}/thumb/${encodeURIComponent(taxon.file)}`,
      descriptionurl: `https://commons.wikimedia.org/wiki/${encodeURIComponent(title)}`,
      extmetadata: Object.fromEntries(Object.entries(metadata).map(([name, value]) => [name, { value }])),
    };
    return { pageid: 1, ns: 6, title, imageinfo: [imageinfo] };
  }

  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const path = request.url;
    service.requests.push({ path, form, userAgent: request.headers['user-agent'] });
    if (service.intercept?.(path, response)) return;
    if (path.startsWith('/thumb/')) return response.end(await plainPhoto(960, 640));
    const answer =
      path === '/sparql'
        ? { head: {}, results: { bindings: bindingsFor(form.query, service.taxa) } }
        : { batchcomplete: true, query: { pages: form.titles.split('|').map((title) => pageFor(path, title)) } };
    response.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const address = `http://127.0.0.1:${server.address().port}`;
  service.env = {
    FELTBOG_WIKIDATA_URL: `${address}/sparql`,
    FELTBOG_WIKIPEDIA_URL: `${address}/wikipedia`,
    FELTBOG_COMMONS_URL: `${address}/commons`,
    FELTBOG_WIKIMEDIA_PAUSE_MS: '0',
    FELTBOG_FETCH_RETRY_MS: '1',
  };
  return service;
}
