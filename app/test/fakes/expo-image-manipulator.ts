import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { device } from './device.ts';

export const SaveFormat = { JPEG: 'jpeg' };

function context(uri, size?) {
  return {
    resize: (size) => context(uri, size),
    async renderAsync() {
      const { width, height } = size ?? (await sharp(uri).metadata()).autoOrient;
      async function saveAsync() {
        const saved = join(device.folder, `${randomUUID()}.jpg`);
        await sharp(uri).autoOrient().resize(width, height).toFile(saved);
        return { uri: saved };
      }
      return { uri, width, height, saveAsync, release() {} };
    },
  };
}

export const ImageManipulator = { manipulate: (source) => context(source.uri ?? source) };
