import type { DataFile } from '../importing/data-file.ts';
import { licenseName } from '../importing/license.ts';
import type { Progress } from '../importing/progress.ts';
import {
  fieldReader,
  findTables,
  firstHeading,
  hasColumn,
  headingKey,
  isShifted,
  type Table,
} from '../importing/table.ts';
import { withoutDecimalZero } from '../importing/values.ts';
import { OperatorError } from '../operator-error.ts';
import { describe } from './descriptions.ts';
import { addExtensions, isDanish } from './list-extensions.ts';
import { readInvasive, readProtected, readRedList } from './statuses.ts';
import { MAX_USAGES, type Usage } from './usages.ts';

// Darwin Core, then Arter.dk and Allearter, then NOVANA.
const COLUMNS = {
  id: ['taxonID', 'ArtID', 'id'],
  coreId: ['id'],
  name: [
    'scientificName',
    'canonicalName',
    'Videnskabeligt navn',
    'Latinsk navn',
    'Taxon latinsk navn',
    'LatArt',
    'species',
  ],
  rank: ['taxonRank', 'rank', 'Taxonrang', 'Taxonkategori', 'Rang', 'TaxRang'],
  status: ['taxonomicStatus', 'Taxonomisk status', 'Taxonstatus'],
  acceptedId: ['acceptedNameUsageID', 'HenvisID'],
  acceptedName: ['acceptedNameUsage', 'acceptedScientificName'],
  parentId: ['parentNameUsageID', 'ParentTaxonId', 'ParentID'],
  synonyms: ['synonyms', 'Synonymer'],
  submittedName: ['matched_name2', 'verbatimScientificName'],
  danishName: ['danishName', 'Accepteret dansk navn', 'Dansk navn', 'Taxon dansk navn', 'NavnDansk', 'species.dk'],
  danishSynonyms: ['Dansk synonym', 'Danske synonymer', 'Synonymer_dk'],
  vernacularName: ['vernacularName'],
  language: ['language'],
  kingdom: ['kingdom', 'Rige', 'LatRige'],
  phylum: ['phylum', 'Række', 'LatDivision'],
  subphylum: ['subphylum', 'Underrække'],
  class: ['class', 'Klasse', 'LatKla'],
  order: ['order', 'Orden', 'LatOrd'],
  superfamily: ['superfamily', 'Overfamilie'],
  family: ['family', 'Familie', 'LatFam'],
  genus: ['genus', 'Slægt'],
  description: ['description', 'Beskrivelse'],
  redList: ['threatStatus', 'redList', 'Den danske rødliste', 'Rødliste', 'Rødlisten', 'Rødlisten 2019'],
  protection: ['isProtected', 'protected', 'Fredede arter', 'Fredet'],
  invasive: ['isInvasive', 'invasive', 'Invasiv', 'Invasive arter i Danmark', 'NOBANIS_invasiv_optraeden'],
  invasiveInEu: ['Invasive arter på EU-listen'],
  invasiveInLaw: ['Invasive arter på national liste'],
};

const SYNONYM_SHEET = ['Synonym'];
const FINDS = ['decimalLatitude', 'Observationsdato', 'occurrenceID'];

const split = (text: string, separator: RegExp) => (text ? text.split(separator) : []);

function usageReader({ headings }: Table, credit: string) {
  const read = fieldReader(headings, COLUMNS, ['redList']);
  return (cells: string[]): Usage & { coreId: string } => {
    const row = read(cells);
    const vernacular = !row.language || isDanish(row.language) ? row.vernacularName : '';
    const preferred = split(row.danishName || vernacular, /[;|]/);
    const { coreId, name, status, acceptedName } = row;
    const { kingdom, phylum, subphylum, order, superfamily, family, genus } = row;
    return {
      id: withoutDecimalZero(row.id),
      coreId,
      name,
      rank: withoutDecimalZero(row.rank),
      status,
      acceptedId: withoutDecimalZero(row.acceptedId),
      acceptedName,
      parentId: withoutDecimalZero(row.parentId),
      higher: { kingdom, phylum, subphylum, class: row.class, order, superfamily, family, genus },
      // A comma parts two names where a genus and an epithet follow it. Other commas belong to authors.
      synonyms: split(row.synonyms, /[;|\n]|,\s*(?=\p{Lu}\p{Ll}+ (?!(?:et|ex|in|non)\b)\p{Ll}{3})/u),
      // A name that was matched to a species may be one of its subspecies.
      aliases: row.submittedName.split(' ').length === 2 ? [row.submittedName] : [],
      danishNames: preferred.length > 0 ? [...preferred, ...split(row.danishSynonyms, /[;|]/)] : [],
      description: row.description
        ? describe(undefined, row.description, /^en/i.test(row.language) ? 'en' : 'da', credit)
        : undefined,
      redList: readRedList(row.redList),
      isProtected: readProtected(row.protection),
      isInvasive: readInvasive([row.invasive, row.invasiveInEu, row.invasiveInLaw]),
    };
  };
}

/** Lists have no name of their own unless they are archives, so a release is known by its title or key columns. */
const sourceOf = ({ title }: DataFile, { headings }: Table) =>
  title
    ? headingKey(title).replace(/\d/g, '')
    : [COLUMNS.id, COLUMNS.name].map((wanted) => headingKey(firstHeading(headings, wanted) ?? '')).join('+');

export async function readTableList(file: DataFile, fileName: string, progress: Progress) {
  const named = await findTables(file.parts, 'Taxon', (headings) => hasColumn(headings, COLUMNS.name));
  const others = named.filter(({ headings }) => !hasColumn(headings, SYNONYM_SHEET));
  const tables = others.length > 0 ? others : named;
  const [first] = tables;
  const holdsFinds = first
    ? hasColumn(first.headings, FINDS)
    : file.parts.some(({ rowType }) => rowType === 'Occurrence');
  if (holdsFinds) throw new OperatorError(`${fileName} holds finds, not a species list. Use "import finds".`);
  if (!first)
    throw new OperatorError(
      `${fileName} has no column of scientific names. It must be headed one of: ${COLUMNS.name.join(', ')}.`,
    );

  const credit = [file.title ?? fileName, file.license && `(${licenseName(file.license)})`].filter(Boolean).join(' ');
  const usages: (Usage & { coreId: string })[] = [];
  for (const table of tables) {
    const toUsage = usageReader(table, credit);
    for await (const rows of table.batches()) {
      for (const row of rows) {
        if (isShifted(row, table))
          throw new OperatorError(
            `${table.name}, row ${row.number}: it has more cells than the header. Nothing was changed.`,
          );
        usages.push(toUsage(row.cells));
      }
      if (usages.length > MAX_USAGES)
        throw new OperatorError(`A species list may have at most ${MAX_USAGES.toLocaleString('en-GB')} names.`);
      progress('Reading species', file.position.done, file.position.total);
    }
  }

  const byId = new Map(usages.flatMap((usage) => (usage.id ? [[usage.id, usage] as const] : [])));
  const byCoreId = new Map(usages.flatMap((usage) => (usage.coreId ? [[usage.coreId, usage] as const] : [])));
  const extensions = file.parts.filter(({ name }) => !tables.some((table) => table.name === name));
  await addExtensions(extensions, credit, (coreId, id) => byCoreId.get(coreId) ?? byId.get(id || coreId));
  const isNational =
    usages.some(({ id }) => id.startsWith('MSTSNM:Arter:')) || hasColumn(first.headings, ['ParentTaxonId']);
  return { source: sourceOf(file, first), isNational, usages };
}
