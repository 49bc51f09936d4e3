// Every format is first read as usages: rows that each name a taxon of any rank, or a synonym of one.
import { OperatorError } from '../operator-error.ts';
import { classify, HIGHER_RANKS, type HigherRank, mayBeSameTaxon } from './classification.ts';
import type { ListedSpecies, SpeciesList } from './list.ts';
import { parseScientificName } from './name-parsing.ts';
import { capitalize, nameKey, tidyName } from './names.ts';

export const MAX_USAGES = 500_000;
const MAX_ANCESTORS = 40;
const MAX_OTHER_NAMES = 200;
const MAX_DANISH_NAME_LENGTH = 200;

export interface Usage
  extends Pick<
    ListedSpecies,
    'danishNames' | 'synonyms' | 'aliases' | 'description' | 'redList' | 'isProtected' | 'isInvasive'
  > {
  id: string;
  name: string;
  rank: string;
  status: string;
  acceptedId: string;
  acceptedName: string;
  parentId: string;
  higher: Partial<Record<HigherRank, string>>;
}

// The numbers are NOVANA's.
const RANK_WORDS = {
  kingdom: 'rige regnum 0',
  phylum: 'række division divisio 10',
  subphylum: 'underrække subdivision',
  class: 'klasse classis 20',
  order: 'orden ordo 30',
  superfamily: 'overfamilie',
  family: 'familie familia 40',
  genus: 'slægt 50',
  section: 'sektion undersektion subgenus underslægt tribe tribus subfamily underfamilie 57',
  species: 'art 60',
  aggregate: 'superart speciesaggregate superspecies complex 59',
  subspecies: 'underart 65',
  variety: 'varietet varietas 70',
  form: 'forma 75',
  hybrid: '80',
};
const ranksByWord = new Map(
  Object.entries(RANK_WORDS).flatMap(([rank, words]) => [rank, ...words.split(' ')].map((word) => [word, rank])),
);
const rankOf = ({ rank }: Usage) => ranksByWord.get(rank.toLowerCase().replace(/[ _]/g, ''));
const isAboveSpecies = (rank: string | undefined) => rank === 'section' || HIGHER_RANKS.includes(rank as HigherRank);

export const isMisapplied = (status: string) => /misappl|fejlanv|deleted|slettet/i.test(status);

function isSynonym({ id, name, status, acceptedId, acceptedName }: Usage): boolean {
  if (/synonym|invalid|unaccepted|not accepted/i.test(status)) return true;
  if (acceptedId && id) return acceptedId !== id;
  return acceptedName !== '' && parseScientificName(acceptedName)?.name !== parseScientificName(name)?.name;
}

/** A row's own columns, and for the ranks that they leave out, its ancestors. */
function classificationOf(usage: Usage, byId: Map<string, Usage>) {
  const names = { ...usage.higher };
  let ancestor = byId.get(usage.parentId);
  for (let step = 0; ancestor && step < MAX_ANCESTORS; step++, ancestor = byId.get(ancestor.parentId)) {
    const ancestorRank = rankOf(ancestor);
    for (const rank of HIGHER_RANKS)
      names[rank] ||= rank === ancestorRank ? ancestor.name.split(/\s/, 1)[0] : ancestor.higher[rank];
  }
  return classify((rank) => names[rank]);
}

const scientificNames = (texts: string[]) =>
  texts
    .slice(0, MAX_OTHER_NAMES)
    .flatMap((text) => (/\b(auct|auctt|sensu)\b/.test(text) ? [] : (parseScientificName(text)?.name ?? [])));

const danishNames = (texts: string[]) =>
  texts
    .slice(0, MAX_OTHER_NAMES)
    .map((text) => capitalize(tidyName(text)))
    .filter((name) => name !== '' && name.length <= MAX_DANISH_NAME_LENGTH);

function toSpecies(usage: Usage, byId: Map<string, Usage>): ListedSpecies | undefined {
  const statedRank = rankOf(usage);
  if (isAboveSpecies(statedRank)) return undefined;
  // A genus with its author looks like a species with a capital on its epithet, so only the rank can tell.
  const mayBeMiscased = statedRank === 'species' && /^\S+ \p{Lu}\p{Ll}+$/u.test(usage.name);
  const parsed = parseScientificName(mayBeMiscased ? usage.name.toLowerCase() : usage.name);
  if (!parsed) return undefined;
  const { description, redList, isProtected, isInvasive } = usage;
  const genus = parsed.name.split(' ', 1)[0];
  // Some lists give only the epithet of a synonym, and leave its genus to be guessed.
  const guessed = usage.synonyms.filter((text) => /^\s*\p{Ll}+\s*$/u.test(text)).map((text) => `${genus} ${text}`);
  return {
    sourceId: usage.id || undefined,
    scientificName: statedRank === 'aggregate' && parsed.rank === 'species' ? `${parsed.name} agg.` : parsed.name,
    rank: statedRank ?? parsed.rank,
    classification: classificationOf(usage, byId),
    synonyms: scientificNames(usage.synonyms),
    aliases: scientificNames([...usage.aliases, ...guessed]),
    danishNames: danishNames(usage.danishNames),
    description,
    redList,
    isProtected,
    isInvasive,
  };
}

function absorb(species: ListedSpecies, repeat: ListedSpecies) {
  for (const names of ['synonyms', 'aliases', 'danishNames'] as const)
    if (species[names].length < MAX_OTHER_NAMES) species[names].push(...repeat[names]);
  if (repeat.classification.length > species.classification.length) species.classification = repeat.classification;
  species.description ??= repeat.description;
  species.redList ??= repeat.redList;
  species.isProtected ??= repeat.isProtected;
  species.isInvasive ??= repeat.isInvasive;
}

/** Keeps the accepted species and lower taxa, each once, with their synonyms. */
export function gatherSpecies(usages: Usage[]): Pick<SpeciesList, 'species' | 'skipped'> {
  const byId = new Map(usages.filter(({ id }) => id).map((usage) => [usage.id, usage]));
  const byKey = new Map<string, ListedSpecies[]>();
  const byUsage = new Map<Usage | undefined, ListedSpecies>();
  const skipped = new Map<string, number>();
  const skip = (reason: string) => skipped.set(reason, (skipped.get(reason) ?? 0) + 1);

  function accept(usage: Usage) {
    const species = toSpecies(usage, byId);
    if (!species) return skip(usage.name ? 'not a species or lower taxon' : 'no scientific name');
    const key = nameKey(species.scientificName);
    const namesakes = byKey.get(key) ?? [];
    const earlier = namesakes.find(({ classification }) => mayBeSameTaxon(classification, species.classification));
    byUsage.set(usage, earlier ?? species);
    if (!earlier) return byKey.set(key, [...namesakes, species]);
    absorb(earlier, species);
    return skip('a name that came earlier in the list');
  }

  function acceptedSpeciesOf(synonym: Usage) {
    let usage = byId.get(synonym.acceptedId || synonym.parentId);
    for (let step = 0; usage && !byUsage.has(usage) && step < MAX_ANCESTORS; step++) usage = byId.get(usage.acceptedId);
    return byUsage.get(usage) ?? byKey.get(nameKey(parseScientificName(synonym.acceptedName)?.name ?? ''))?.[0];
  }

  const synonyms: Usage[] = [];
  for (const usage of usages) {
    if (isMisapplied(usage.status)) skip('a misapplied or deleted name');
    else if (isSynonym(usage)) synonyms.push(usage);
    else accept(usage);
  }
  for (const usage of synonyms) {
    const [accepted, synonym] = [acceptedSpeciesOf(usage), toSpecies(usage, byId)];
    if (accepted && synonym) {
      const synonyms = scientificNames([usage.name]);
      absorb(accepted, { ...accepted, synonyms, aliases: [], danishNames: synonym.danishNames });
    } else if (synonym && usage.acceptedName) {
      accept({ ...usage, id: usage.acceptedId, name: usage.acceptedName, rank: '', synonyms: [usage.name] });
    } else if (usage.status) skip('a synonym of no species in the list');
    else accept(usage);
  }

  const species = [...byKey.values()].flat();
  if (species.length === 0) throw new OperatorError('The list names no species. Nothing was changed.');
  return { species, skipped };
}
