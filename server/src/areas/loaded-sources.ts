import type { Db } from '../database/database.ts';
import { selectPublishedParts } from './publish.ts';

/** Each source with how many areas it has of each kind. */
export const listAreaSources = (db: Db) =>
  selectPublishedParts(db)
    .select(({ fn }) => ['areaSources.name', 'kind', fn.count<number>('areaId').distinct().as('areas')])
    .groupBy(['areaSources.name', 'kind'])
    .orderBy('areaSources.name')
    .orderBy('kind')
    .execute();

export const areasOfSource = (db: Db, source: string) =>
  selectPublishedParts(db)
    .select(['areaId', 'kind', 'areaParts.name'])
    .distinct()
    .where('areaSources.name', '=', source)
    .execute();
