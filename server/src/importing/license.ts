const CREATIVE_COMMONS =
  /(?:\bcc|creativecommons\.org\/licenses)[-_ /](by(?:[-_ ](?:nc|nd|sa))*)\)?[-_ /]*(\d[._]\d)?/i;
const PUBLIC_DOMAIN = /\bcc[- ]?0|publicdomain\/zero/i;

/** A Creative Commons licence by its short name, such as `CC BY-NC 4.0`, however it is spelt. Others as they are. */
export function licenseName(text: string): string {
  if (PUBLIC_DOMAIN.test(text)) return 'CC0 1.0';
  const [, terms, version = ''] = CREATIVE_COMMONS.exec(text) ?? [];
  return terms
    ? `CC ${terms.toUpperCase().replace(/[_ ]/g, '-')} ${version.replace('_', '.')}`.trim()
    : text.slice(0, 300).toWellFormed();
}
