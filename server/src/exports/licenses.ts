const ADDRESSES = new Map([
  ['CC BY 4.0', 'http://creativecommons.org/licenses/by/4.0/legalcode'],
  ['CC BY-NC 4.0', 'http://creativecommons.org/licenses/by-nc/4.0/legalcode'],
  ['CC0 1.0', 'http://creativecommons.org/publicdomain/zero/1.0/legalcode'],
]);

/** The address that GBIF knows a licence by. Any other licence stays as its source worded it. */
export const licenseAddress = (license: string | null) =>
  license === null ? 'Not stated by the source' : (ADDRESSES.get(license) ?? license);
