import { compile } from 'html-to-text';
import type { Description } from './record.ts';

const MAX_LENGTH = 10_000;

const plainText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Adds a paragraph, which may be HTML, to a description as plain text. */
export function describe(before: Description | undefined, text: string, language: 'da' | 'en', source: string) {
  const markup = text.slice(0, 5 * MAX_LENGTH);
  const paragraph = (/<\/?[a-z][^>]*>|&#?\w+;/i.test(markup) ? plainText(markup) : markup).replaceAll('\r', '').trim();
  if (!paragraph) return before;
  const whole = [before?.[language], paragraph].filter(Boolean).join('\n\n').slice(0, MAX_LENGTH);
  return { ...before, [language]: whole, source, modelWritten: false } satisfies Description;
}
