// The entries of a backup, in order: the heading, the tables in pieces, the photo files and the summary.
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Row } from '../../database/dump.ts';
import { OperatorError } from '../../operator-error.ts';
import { readArchive } from './archive.ts';

export const FORMAT_VERSION = 1;

export const HEADING = 'feltbog-backup.json';
export const TABLES = 'tables/';
export const PHOTOS = 'photos/';
export const SUMMARY = 'summary.json';

export interface Heading {
  format: number;
  feltbogVersion: string;
  createdAt: string;
  /** They say which tables and columns the rows belong to. */
  migrations: string[];
}

export interface Summary {
  rows: Record<string, number>;
  files: number;
  /** The ids of photos that members deleted after the tables were read, and before their files were. */
  deletedMeanwhile: string[];
}

export interface TablePiece {
  table: string;
  columns: string[];
  rows: unknown[][];
}

const toJsonValue = (value: unknown) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);

const fromJsonValue = (value: unknown) =>
  value && typeof value === 'object' && 'base64' in value ? Buffer.from(String(value.base64), 'base64') : value;

export function encodePiece(table: string, rows: Row[]): Promise<Buffer> {
  const columns = Object.keys(rows[0] ?? {});
  const piece: TablePiece = { table, columns, rows: rows.map((row) => Object.values(row).map(toJsonValue)) };
  return promisify(gzip)(JSON.stringify(piece), { level: 1 });
}

export async function decodePiece(bytes: Buffer): Promise<TablePiece> {
  const piece: TablePiece = JSON.parse((await promisify(gunzip)(bytes)).toString());
  return { ...piece, rows: piece.rows.map((row) => row.map(fromJsonValue)) };
}

/** Reads a backup from end to end, and says what it holds. */
export async function verifyBackup(path: string): Promise<Heading & Summary> {
  const parts: Buffer[] = [];
  for await (const { name, bytes } of readArchive(path)) {
    if (name === HEADING || name === SUMMARY) parts.push(bytes);
    if (name.split(/[/\\]/).includes('..')) throw new OperatorError(`${path} names a file outside the backup.`);
  }
  const contents = Object.assign({}, ...parts.map((bytes) => JSON.parse(bytes.toString())));
  if (contents.format !== FORMAT_VERSION)
    throw new OperatorError(`This backup belongs to a newer Feltbog (format ${contents.format}). Upgrade Feltbog.`);
  return contents;
}
