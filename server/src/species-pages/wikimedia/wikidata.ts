import * as v from 'valibot';
import { ServiceError } from '../../fetching/request.ts';
import { WebLink, type Wikimedia } from './service.ts';

export interface TaxonLinks {
  article?: { title: string; link: string };
  /** On Commons, without `File:`. */
  fileName?: string;
}

/** Asked for in every query, so that an empty answer cannot pass for one about little-known species. */
const WELL_KNOWN_NAME = 'Turdus merula';

const Text = v.object({ value: v.string() });
const Link = v.object({ value: WebLink });
const Binding = v.object({
  name: Text,
  taxon: Text,
  article: v.optional(Link),
  title: v.optional(Text),
  image: v.optional(Link),
});
type Binding = v.InferOutput<typeof Binding>;
const Answer = v.object({ results: v.object({ bindings: v.array(Binding) }) });

// A JSON string is a SPARQL string too.
const queryFor = (names: string[]) => `SELECT ?name ?taxon ?article ?title ?image WHERE {
  VALUES ?name { ${[...new Set(names)].map((name) => JSON.stringify(name)).join(' ')} }
  ?taxon wdt:P225 ?name .
  OPTIONAL { ?article schema:about ?taxon ; schema:isPartOf <https://da.wikipedia.org/> ; schema:name ?title . }
  OPTIONAL { ?taxon wdt:P18 ?image . }
}`;

/** A name that several taxa bear gives nothing, since a wrong picture is worse than none. */
function linksOf(bindings: Binding[]): TaxonLinks {
  const useful = bindings.filter(({ article, image }) => article || image);
  if (new Set(useful.map(({ taxon }) => taxon.value)).size !== 1) return {};
  const { article, title } = useful[0] as Binding;
  const [imageLink] = useful.flatMap(({ image }) => image?.value ?? []).sort();
  return {
    article: article && title && { title: title.value, link: article.value },
    fileName: imageLink && decodeURIComponent(imageLink.slice(imageLink.lastIndexOf('/') + 1)),
  };
}

/** The Danish article and the picture that Wikidata names for each scientific name. */
export async function lookUpTaxa({ ask, wikidataUrl }: Wikimedia, names: string[]): Promise<Map<string, TaxonLinks>> {
  const { results } = await ask(wikidataUrl, { query: queryFor([WELL_KNOWN_NAME, ...names]) }, Answer);
  const byName = Map.groupBy(results.bindings, ({ name }) => name.value);
  if (!byName.has(WELL_KNOWN_NAME)) throw new ServiceError(wikidataUrl, 'gave an empty or incomplete answer.');
  return new Map(byName.entries().map(([name, bindings]) => [name, linksOf(bindings)]));
}
