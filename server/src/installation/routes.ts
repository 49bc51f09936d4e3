import { installationApi } from '@feltbog/core/installation/api';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { openApiDocument } from '../http/openapi.ts';

export const installationRoutes = ({ db, identity, settings, catalog }: Context) => [
  handle(installationApi.health, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  }),

  handle(installationApi.describe, async () => {
    const { version, species, starterOnly } = await catalog();
    return {
      id: identity.id,
      demo: settings.demo,
      mapStyleUrl: settings.mapStyleUrl,
      speciesList: { version, count: species.length, starterOnly },
    };
  }),

  handle(installationApi.openApi, async () => openApiDocument()),
];
