import { operationsApi } from '@feltbog/core/operations/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { readLegalPage } from './legal-pages.ts';
import { loadedData } from './loaded-data.ts';

export const operationsRoutes = (context: Context) => [
  handle(operationsApi.legalPage, async ({ params, query }) => ({
    text: await readLegalPage(context.db, params.name, query.language),
  })),

  handle(operationsApi.loadedData, () => loadedData(context)),
];
