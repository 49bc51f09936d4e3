const RANK_MARKERS = / (?:subsp|ssp|var|f)\.? /g;

/** One line, single spaces. */
export const tidyName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Two scientific names are the same name when their keys are equal. */
export const nameKey = (name: string) => tidyName(name).toLowerCase().replace(RANK_MARKERS, ' ');
