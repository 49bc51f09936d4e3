import { fieldReader, findTables, hasColumn, type Layout, type Part } from '../importing/table.ts';
import { readYesNo } from '../importing/values.ts';
import { describe } from './descriptions.ts';
import { readInvasive, readRedList } from './statuses.ts';
import { isMisapplied, type Usage } from './usages.ts';

const KEYS = { coreId: ['coreid'], id: ['taxonID', 'id'] };

export const isDanish = (language: string) => /^(da|dan|dk|danish|dansk)([-_].*)?$/i.test(language);
const isDenmark = (place: string) => /^((iso ?3166(-1)?|tdwg):)?(dk|dnk|den|denmark|danmark)$/i.test(place);

/** Adds what a list's other files and sheets say: Danish names, synonyms, descriptions and statuses. */
export async function addExtensions(
  parts: Part[],
  credit: string,
  usageOf: (coreId: string, id: string) => Usage | undefined,
) {
  /** A table is taken for this extension when it has the first of the layout's fields. */
  async function eachRow<Field extends string>(
    rowType: string,
    layout: Layout<Field>,
    apply: (usage: Usage, row: Record<Field, string>) => void,
  ) {
    const [required = []] = Object.values<string[]>(layout);
    for (const table of await findTables(parts, rowType, (headings) => hasColumn(headings, required))) {
      const readKeys = fieldReader(table.headings, KEYS);
      const read = fieldReader(table.headings, layout, ['threatStatus' as Field]);
      for await (const rows of table.batches()) {
        for (const { cells } of rows) {
          const { coreId, id } = readKeys(cells);
          const usage = usageOf(coreId, id);
          if (usage) apply(usage, read(cells));
        }
      }
    }
  }

  await eachRow(
    'VernacularName',
    { name: ['vernacularName'], language: ['language'], country: ['countryCode'], preferred: ['isPreferredName'] },
    ({ danishNames }, { name, language, country, preferred }) => {
      if (language ? !isDanish(language) : country && !isDenmark(country)) return;
      if (readYesNo(preferred)) danishNames.unshift(name);
      else danishNames.push(name);
    },
  );
  await eachRow(
    'Synonym',
    { name: ['Synonym'], status: ['Taxononomisk Status', 'Taxonomisk status', 'taxonomicStatus'] },
    ({ synonyms }, { name, status }) => isMisapplied(status) || synonyms.push(name),
  );
  await eachRow('Description', { text: ['description'], language: ['language'] }, (usage, { text, language }) => {
    const isEnglish = /^en/i.test(language);
    if (isEnglish || !language || isDanish(language))
      usage.description = describe(usage.description, text, isEnglish ? 'en' : 'da', credit);
  });
  await eachRow(
    'Distribution',
    {
      anyStatus: ['threatStatus', 'establishmentMeans', 'degreeOfEstablishment'],
      threatStatus: ['threatStatus'],
      establishment: ['degreeOfEstablishment', 'establishmentMeans'],
      place: ['countryCode', 'country', 'locationID', 'locality'],
    },
    (usage, { threatStatus, establishment, place }) => {
      if (place && !isDenmark(place)) return;
      usage.redList = readRedList(threatStatus) ?? usage.redList;
      if (/^(widespread ?)?invasive/i.test(establishment)) usage.isInvasive = 1;
    },
  );
  await eachRow('SpeciesProfile', { invasive: ['isInvasive'] }, (usage, { invasive }) => {
    usage.isInvasive = readInvasive([invasive]) ?? usage.isInvasive;
  });
}
