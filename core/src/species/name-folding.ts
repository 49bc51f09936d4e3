/**
 * Spells names the way search compares them: lower case, æ ø å as ae oe aa, no other accents, and hyphens as
 * spaces. Other punctuation is left as it is.
 */
export function foldNames(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll('a\u030a', 'aa')
    .replaceAll('æ', 'ae')
    .replaceAll('ø', 'oe')
    .replace(/[\u0300-\u036f.'’()×]/g, '')
    .replace(/[-\u2010-\u2015\u00a0]/g, ' ');
}
