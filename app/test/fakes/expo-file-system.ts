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

export const UploadType = { MULTIPART: 1 };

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
  async write(bytes) {
    device.requireSpace();
    writeFileSync(this.uri, bytes);
  }
  async upload(url, { fieldName, parameters, headers, signal }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(parameters)) body.append(name, value);
    body.append(fieldName, this, 'photo.jpg');
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  }
  delete = () => rmSync(this.uri);
}
