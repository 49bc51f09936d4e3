// expo-file-system's interface over real folders.
import { Blob } from 'node:buffer';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from './device.ts';

const pathOf = (parts) => join(...parts.map((part) => part.uri ?? part));

export const Paths = {
  get document() {
    return device.folder;
  },
};

export class Directory {
  constructor(...parts) {
    this.uri = pathOf(parts);
  }
  create = () => mkdirSync(this.uri, { recursive: true });
}

export class File extends Blob {
  constructor(...parts) {
    const uri = pathOf(parts);
    super(existsSync(uri) ? [readFileSync(uri)] : []);
    this.uri = uri;
  }
  get exists() {
    return existsSync(this.uri);
  }
  write = async (bytes) => writeFileSync(this.uri, bytes);
  delete = () => rmSync(this.uri);
}
