import { Problem } from '@feltbog/core/api/problem';
import { JPEG_QUALITY, type PickedPhoto, type PickPhotos, uploadSize } from './camera-types.ts';

async function readTags(file: File) {
  const { parse } = await import('exifr/dist/lite.esm.js');
  return (await parse(await file.arrayBuffer(), { reviveValues: false })) ?? {};
}

async function toJpeg(file: File) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Problem(/hei[cf]$/i.test(file.type || file.name) ? 'photo_heic' : 'photo_unreadable');
  });
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const takePendingPhotos = async (): Promise<PickedPhoto[]> => [];

// expo-image-picker rejects a whole selection for one unreadable file, without saying which kind it was.
export const pickPhotos: PickPhotos = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: source === 'library',
      hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    const finish = () => {
      resolve([...(input.files ?? [])].map((file) => ({ readTags: () => readTags(file), toJpeg: () => toJpeg(file) })));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
