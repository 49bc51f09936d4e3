import type { Instant } from '../database/columns.ts';

/** What Wikipedia had on a species when it was last asked. */
export interface SpeciesArticleRow {
  speciesId: number;
  /** Null, like the link, when there is no article. */
  text: string | null;
  link: string | null;
  checkedAt: Instant;
}

export interface ReferencePhotoRow {
  id: string;
  speciesId: number;
  storageHandle: string;
  width: number;
  height: number;
  bytes: number;
  /** Its name on Wikimedia Commons. */
  fileName: string;
  author: string | null;
  license: string;
  link: string;
}

export interface SpeciesPagesTables {
  speciesArticles: SpeciesArticleRow;
  referencePhotos: ReferencePhotoRow;
}
