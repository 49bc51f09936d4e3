// The operator's own texts are kept in the database, so every server shows them and a backup holds them.
import { readFile } from 'node:fs/promises';
import type { Language } from '@feltbog/core/language';
import type { LegalPage } from '@feltbog/core/operations/api';
import type { Db } from '../database/database.ts';
import { readValue, writeValue } from '../installation/values.ts';

const valueName = (page: LegalPage, language: Language) => `page:${page}:${language}`;

/** The operator's text in the other language comes before the built-in one, which may say something else. */
export async function readLegalPage(db: Db, page: LegalPage, language: Language): Promise<string> {
  return (
    (await readValue(db, valueName(page, language))) ??
    (await readValue(db, valueName(page, language === 'da' ? 'en' : 'da'))) ??
    (await readFile(new URL(`./pages/${page}.${language}.txt`, import.meta.url), 'utf8'))
  );
}

export const replaceLegalPage = (db: Db, page: LegalPage, language: Language, text: string) =>
  writeValue(db, valueName(page, language), text);
