import { type Cell, COLUMNS, type FindRecord, HEADINGS } from '../columns.ts';
import { emlOf } from './eml.ts';
import type { Writer } from './writer.ts';
import { XML_DECLARATION } from './xml.ts';
import { zipOf } from './zip.ts';

const NAMESPACES = { dwc: 'http://rs.tdwg.org/dwc/terms/', dc: 'http://purl.org/dc/terms/' };

const FIELDS = HEADINGS.flatMap((heading) => {
  const { terms } = COLUMNS[heading];
  return terms ? { heading, term: NAMESPACES[terms] + heading } : [];
});

const META = `${XML_DECLARATION}<archive xmlns="http://rs.tdwg.org/dwc/text/" metadata="eml.xml">
  <core encoding="UTF-8" fieldsTerminatedBy="\\t" linesTerminatedBy="\\n" fieldsEnclosedBy="" ignoreHeaderLines="1"
    rowType="${NAMESPACES.dwc}Occurrence">
    <files><location>occurrence.txt</location></files>
    <id index="0"/>
${FIELDS.map(({ term }, index) => `    <field index="${index}" term="${term}"/>`).join('\n')}
  </core>
</archive>
`;

const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
const MIGHT_BE_FORMULA = /^[=+\-@"]/;

/**
 * Many readers of archives take a line for a record, so text is put on one line. A leading space, which unlike an
 * apostrophe is no part of the words, keeps it from being a formula for those who open the file in a spreadsheet.
 */
function toField(value: Cell) {
  if (typeof value !== 'string') return value;
  const line = value.replace(BREAKS, ' ');
  return MIGHT_BE_FORMULA.test(line) ? ` ${line}` : line;
}

async function* occurrences(batches: AsyncIterable<FindRecord[]>) {
  yield `${FIELDS.map(({ heading }) => heading).join('\t')}\n`;
  for await (const records of batches) {
    yield records.map((record) => `${FIELDS.map(({ heading }) => toField(record[heading])).join('\t')}\n`).join('');
  }
}

export const writeDarwinCore: Writer = (batches, facts) =>
  zipOf(
    [
      { name: 'meta.xml', content: [META] },
      { name: 'eml.xml', content: [emlOf(facts)] },
      { name: 'occurrence.txt', content: occurrences(batches) },
    ],
    facts.date,
  );
