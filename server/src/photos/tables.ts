import type { Instant } from '../database/columns.ts';

export interface PhotoRow {
  id: string;
  uploaderId: string | null;
  observationId: string | null;
  position: number;
  /** Names the stored files. Each upload gets a new one, so two uploads of one id never share files. */
  storageHandle: string;
  width: number;
  height: number;
  /** Of all sizes together. */
  bytes: number;
  license: string;
  uploadedAt: Instant;
}

export interface PhotosTables {
  photos: PhotoRow;
  /** Files of a photo that has been deleted, or whose upload has not finished. */
  spareFiles: { storageHandle: string; removeAt: Instant };
}
