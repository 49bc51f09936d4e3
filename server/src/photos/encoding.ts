import { Problem } from '@feltbog/core/api/problem';
import { MAX_PHOTO_PIXELS, PHOTO_SIZE_NAMES, PHOTO_SIZES } from '@feltbog/core/photos/photo';
import sharp from 'sharp';

const READABLE_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

// Each photo is seen once, so libvips' cache would only hold memory.
sharp.cache(false);

const within = (side: number) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

/** Upright sRGB pixels, no longer than `side`. Nothing but pixels comes through, so no metadata can. */
export async function decodePhoto(image: Buffer, side: number, field: string) {
  const unreadable = () => {
    throw new Problem('photo_unreadable', field);
  };
  if (image.length === 0) unreadable();
  const { format, width, height, compression } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (compression === 'hevc') throw new Problem('photo_heic', field);
  if (!READABLE_FORMATS.includes(format)) unreadable();
  if (width * height > MAX_PHOTO_PIXELS) throw new Problem('photo_too_many_pixels', field);

  // Cameras write files with harmless warnings, which sharp would refuse by default.
  const { data, info } = await sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(within(side))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { pixels: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export async function encodePhoto(image: Buffer) {
  const { pixels, raw } = await decodePhoto(image, PHOTO_SIZES.full, 'file');
  const files = await Promise.all(
    PHOTO_SIZE_NAMES.map(async (size) => ({
      size,
      jpeg: await sharp(pixels, { raw }).resize(within(PHOTO_SIZES[size])).jpeg({ quality: JPEG_QUALITY }).toBuffer(),
    })),
  );
  return { width: raw.width, height: raw.height, files };
}
