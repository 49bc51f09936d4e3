import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { openApiDocument } from './openapi.ts';

export async function serveReferencePage(app: FastifyInstance) {
  await app.register(swagger, { mode: 'static', specification: { document: openApiDocument() } as StaticDocumentSpec });
  await app.register(swaggerUi, {
    routePrefix: '/api/docs',
    theme: { title: 'Feltbog API' },
    uiConfig: { layout: 'BaseLayout' },
  });
}
