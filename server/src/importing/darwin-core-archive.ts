import { posix } from 'node:path';
import { OperatorError } from '../operator-error.ts';
import { type Dialect, readDelimited } from './delimited.ts';
import { isFilled, type Part, type Row } from './table.ts';
import type { ByteSource } from './text.ts';
import { type Attributes, readXml } from './xml.ts';

const MAX_COLUMNS = 2000;

/** What an archive says about itself in `eml.xml`. */
export interface Metadata {
  title?: string;
  license?: string;
}

interface Column {
  heading: string;
  index?: string;
  default?: string;
}

interface DeclaredFile {
  attributes: Attributes;
  locations: string[];
  columns: Column[];
}

const lastWord = (uri = '') => uri.replace(/.*[/#:]/, '');

const dialectOf = ({ fieldsTerminatedBy = ',', fieldsEnclosedBy, encoding }: Attributes): Dialect => {
  const delimiter = fieldsTerminatedBy.replace('\\t', '\t');
  return {
    delimiter,
    quote: fieldsEnclosedBy ?? (delimiter === '\t' ? '' : '"'),
    // A file that was opened and saved again is no longer in the UTF-8 that the archive goes on claiming.
    encoding: /^utf-?8$/i.test(encoding ?? '') ? undefined : encoding,
  };
};

/** The id that joins the files has the heading `id` in the core, and `coreid` in an extension. */
function declaredPart({ attributes, locations, columns }: DeclaredFile, locate: (name: string) => ByteSource): Part {
  const name = locations.join(', ');
  const headings = columns.map(({ heading }) => heading);
  const indices = columns.map(({ index }) => Number(index ?? -1));
  const headerLines = Number(attributes.ignoreHeaderLines ?? 0);
  const inDeclaredOrder = ({ number, cells }: Row) => ({
    number,
    cells: indices.map((index, column) => cells[index] || (columns[column]?.default ?? '')),
  });
  async function* batches() {
    for (const location of locations)
      for await (const rows of readDelimited(locate(location), dialectOf(attributes)))
        yield rows.filter((row) => row.number > headerLines && isFilled(row)).map(inDeclaredOrder);
  }
  return {
    name,
    rowType: lastWord(attributes.rowType),
    findTable: async (isHeader) => (isHeader(headings) ? { name, headings, batches } : undefined),
  };
}

async function readMetadata(eml: ByteSource | undefined): Promise<Metadata> {
  const metadata: Metadata = {};
  let inRights = false;
  if (!eml) return metadata;
  await readXml(eml, {
    open(name, { url }) {
      if (name === 'intellectualRights') inRights = true;
      if (inRights) metadata.license ||= url;
    },
    close(name, text) {
      if (name === 'title') metadata.title ||= text.trim();
      if (inRights) metadata.license ||= text.trim();
      if (name === 'intellectualRights') inRights = false;
    },
  });
  return metadata;
}

/** The files that `meta.xml` declares, the core first. */
export async function readArchive(meta: ByteSource, files: ByteSource[]): Promise<{ parts: Part[] } & Metadata> {
  const declared: DeclaredFile[] = [];
  let current: DeclaredFile | undefined;
  let metadataName = 'eml.xml';
  await readXml(meta, {
    open(name, attributes) {
      if (name === 'archive') metadataName = attributes.metadata ?? metadataName;
      if (name === 'core' || name === 'extension') {
        current = { attributes, locations: [], columns: [] };
        declared.splice(name === 'core' ? 0 : declared.length, 0, current);
      }
      if (name === 'id' || name === 'coreid') current?.columns.push({ ...attributes, heading: name });
      if (name === 'field') current?.columns.push({ ...attributes, heading: lastWord(attributes.term) });
      if (Math.max(declared.length, current?.columns.length ?? 0) > MAX_COLUMNS)
        throw new OperatorError(`${meta.name} declares more than ${MAX_COLUMNS} files or columns.`);
    },
    close: (name, text) => name === 'location' && current?.locations.push(text.trim()),
  });

  const find = (location: string) => {
    const path = posix.join(posix.dirname(meta.name), location).toLowerCase();
    return files.find(({ name }) => name.toLowerCase() === path);
  };
  const locate = (location: string) => {
    const file = find(location);
    if (!file) throw new OperatorError(`The archive lacks ${location}, which its meta.xml names.`);
    return file;
  };
  // GBIF adds the rows as they came from the publisher as an extension of the core's own type.
  const isVerbatim = (file: DeclaredFile, index: number) =>
    index > 0 && file.attributes.rowType === declared[0]?.attributes.rowType;
  return {
    parts: declared.filter((file, index) => !isVerbatim(file, index)).map((file) => declaredPart(file, locate)),
    ...(await readMetadata(find(metadataName))),
  };
}
