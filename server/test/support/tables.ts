import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { ZipFile } from 'yazl';

export function zipOf(files) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

export async function workbookOf(sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export const csvOf = (rows, separator = ',') => `${rows.map((row) => row.join(separator)).join('\n')}\n`;

/** A Darwin Core archive, the core first. Each table is `[terms, ...rows]`, and its first column is the joining id. */
export function archiveOf(tables, { folder = '', title = 'Test archive', defaults = {} } = {}) {
  const declarations = Object.entries(tables).map(([rowType, [terms]], index) => {
    const [element, id] = index === 0 ? ['core', 'id'] : ['extension', 'coreid'];
    const fields = terms.map((term, column) =>
      column ? `<field index="${column}" term="http://rs.tdwg.org/dwc/terms/${term}"/>` : '',
    );
    const constants = Object.entries(defaults[rowType] ?? {}).map(
      ([term, value]) => `<field default="${value}" term="${term}"/>`,
    );
    return `<${element} encoding="UTF-8" fieldsTerminatedBy="\\t" fieldsEnclosedBy="" rowType="http://rs.tdwg.org/dwc/terms/${rowType}">
      <files><location>${rowType}.txt</location></files><${id} index="0"/>${[...fields, ...constants].join('')}</${element}>`;
  });
  return zipOf({
    [`${folder}meta.xml`]: `<archive xmlns="http://rs.tdwg.org/dwc/text/">${declarations.join('')}</archive>`,
    [`${folder}eml.xml`]: `<eml><dataset><title>${title}</title><intellectualRights><para>See
      <ulink url="http://creativecommons.org/licenses/by-nc/4.0/legalcode"/></para></intellectualRights></dataset></eml>`,
    ...Object.fromEntries(
      Object.entries(tables).map(([rowType, [, ...rows]]) => [`${folder}${rowType}.txt`, csvOf(rows, '\t')]),
    ),
  });
}
