import * as v from 'valibot';
import { route } from '../api/route.ts';
import { Timestamp } from '../api/schemas.ts';
import { AREA_KINDS } from '../areas/area.ts';
import { LANGUAGES } from '../language.ts';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LoadedData = v.object({
  members: v.number(),
  species: v.object({ count: v.number(), starterOnly: v.boolean() }),
  areas: v.array(v.object({ kind: v.picklist(AREA_KINDS), count: v.number() })),
  ownFinds: v.number(),
  importedFinds: v.array(v.object({ source: v.string(), count: v.number() })),
  photos: v.object({ count: v.number(), bytes: v.number() }),
  fetches: v.array(
    v.object({
      source: v.string(),
      last: v.nullable(
        v.object({
          state: v.picklist(['running', 'done', 'failed']),
          message: v.string(),
          updatedAt: Timestamp,
          succeededAt: v.nullable(Timestamp),
        }),
      ),
    }),
  ),
  server: v.object({
    version: v.string(),
    database: v.picklist(['sqlite', 'postgres']),
    photoStore: v.picklist(['folder', 's3']),
    freeBytes: v.pipe(v.number(), v.description('On the disk of the data folder')),
    sendsMail: v.boolean(),
    offline: v.boolean(),
    lastBackupAt: v.nullable(Timestamp),
  }),
});
export type LoadedData = v.InferOutput<typeof LoadedData>;

export const operationsApi = {
  legalPage: route({
    method: 'GET',
    path: '/pages/:name',
    summary: 'The terms or the privacy page. Blank lines part paragraphs, and a line that starts with # is a heading',
    access: 'anyone',
    params: v.object({ name: v.picklist(LEGAL_PAGES) }),
    query: v.object({ language: v.optional(v.picklist(LANGUAGES), 'da') }),
    response: v.object({ text: v.string() }),
  }),
  loadedData: route({
    method: 'GET',
    path: '/admin/data',
    summary: 'What data is loaded, and how the last fetch of each source went',
    access: 'admin',
    response: LoadedData,
  }),
};
