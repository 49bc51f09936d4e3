import { HOUR_MS } from '@feltbog/core/calendar/danish-time';
import type { FastifyInstance } from 'fastify';
import { forgetLapsedSignIns } from '../accounts/sign-ins.ts';
import type { Context } from '../context.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { noteUnfinishedImport } from '../imported-finds/unfinished.ts';
import { removeSpareFiles } from '../photos/spare-files.ts';
import { clearUnattachedPhotos } from '../photos/unattached.ts';
import { forgetExpiredResetLinks } from '../profile/reset-links.ts';
import { forgetOldAllowances } from './allowances.ts';

const INTERVAL_MS = HOUR_MS;

/** Several servers may do these at the same time. */
export async function doChores(context: Context) {
  // Finishes a hiding that was cut short.
  await hideFindsOfSensitiveSpecies(context);
  await noteUnfinishedImport(context.db);
  await forgetLapsedSignIns(context.db);
  await forgetExpiredResetLinks(context.db);
  await forgetOldAllowances(context.db);
  await clearUnattachedPhotos(context);
  await removeSpareFiles(context);
}

export function scheduleChores(app: FastifyInstance, context: Context) {
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const run = () => {
    running = running.then(() => doChores(context)).catch((err) => app.log.error({ err }, 'clearing up failed'));
  };
  app.addHook('onListen', async () => {
    run();
    timer = setInterval(run, INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
