import { PHOTO_SIZES } from '@feltbog/core/photos/photo';

export type PhotoSource = 'camera' | 'library';

/** By their EXIF names, with dates as the camera wrote them. */
export type ExifTags = Record<string, unknown>;

export interface PickedPhoto {
  /** Those of the original file, since resizing drops them. */
  readTags(): Promise<ExifTags>;
  /** Upright and resized. Rejects with a Problem if the file cannot be read. */
  toJpeg(): Promise<Uint8Array<ArrayBuffer>>;
}

/** An empty list means that the user cancelled. */
export type PickPhotos = (source: PhotoSource, limit: number) => Promise<PickedPhoto[] | 'denied'>;

/** Even pure noise at the full size stays below the 5 MB limit at this quality. */
export const JPEG_QUALITY = 0.85;

export function uploadSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO_SIZES.full / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
