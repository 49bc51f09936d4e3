import * as v from 'valibot';
import { Timestamp } from '../api/schemas.ts';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** The longest side of each served size, in pixels. */
export const PHOTO_SIZES = { thumb: 320, medium: 1024, full: 2048 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;
export const PHOTO_SIZE_NAMES = Object.keys(PHOTO_SIZES) as PhotoSize[];

export const Photo = v.object({
  id: v.string(),
  observationId: v.nullable(v.string()),
  storageHandle: v.string(),
  width: v.number(),
  height: v.number(),
  license: v.string(),
  uploadedAt: Timestamp,
});
export type Photo = v.InferOutput<typeof Photo>;

export const PhotoSummary = v.pick(Photo, ['id', 'width', 'height', 'license']);
export type PhotoSummary = v.InferOutput<typeof PhotoSummary>;
