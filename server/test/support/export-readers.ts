// Reads exports back with programs that we did not write.
import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';

const output = async (command, ...args) => (await promisify(execFile)(command, args, { maxBuffer: 2 ** 26 })).stdout;

const works = (command, ...args) => spawnSync(command, args).status === 0;

export const needOgrinfo = ({ skip }) => skip(!works('ogrinfo', '--version'), "GDAL's ogrinfo is not installed");

export const needDwcaReader = ({ skip }) =>
  skip(!works('python3', '-c', 'import dwca'), 'python-dwca-reader is not installed');

export const ogrinfo = (...args) => output('ogrinfo', '-ro', '-al', ...args);

const READ_ARCHIVE = `
import json, sys
from dwca.read import DwCAReader
with DwCAReader(sys.argv[1]) as archive:
    dataset = archive.metadata.find('dataset')
    print(json.dumps({
        'rowType': archive.descriptor.core.type,
        'rows': [{'id': row.id, **row.data} for row in archive],
        'metadata': {child.tag: ' '.join(' '.join(child.itertext()).split()) for child in dataset},
        'licenses': [link.get('url') for link in dataset.findall('intellectualRights/para/ulink')],
    }))
`;

export const readArchive = async (path) => JSON.parse(await output('python3', '-c', READ_ARCHIVE, path));

export const readCsv = (bytes) => parse(bytes, { bom: true, delimiter: ';', columns: true });
