import { once } from 'node:events';
import { InvalidArgumentError } from 'commander';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { fetchMissingInBackground } from '../fetching/first-start.ts';
import { OperatorError } from '../operator-error.ts';
import { startBackgroundWork } from './background.ts';
import { type CommandGroups, withContext } from './command.ts';

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

const BECOMING_ADMIN = `It has no administrator yet. Sign up on the website, and then run:
  ${process.env.npm_lifecycle_event === 'start' ? 'npm run feltbog --' : 'feltbog'} user grant EMAIL admin`;

const hasAdmin = (db: Db) => db.selectFrom('userRoles').select('role').where('role', '=', 'admin').executeTakeFirst();

function explainListening(error: NodeJS.ErrnoException & { port?: number }): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new OperatorError(`Port ${error.port} is in use. Stop the program that has it, or choose another with --port.`);
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

async function startDemo(context: Context, host: string) {
  if (!LOOPBACK.test(host))
    throw new OperatorError('The demo has published passwords, so it listens on loopback only.');
  const { prepareDemo, DEMO_SIGN_INS } = await import('../demo/demo.ts');
  await prepareDemo(context);
  console.log(`This is a demo with made-up data. ${DEMO_SIGN_INS}`);
}

async function serve(context: Context, { host, port }: { host: string; port: number }) {
  const { settings } = context;
  if (settings.demo) await startDemo(context, host);
  const { buildServer } = await import('../http/server.ts');
  const app = await buildServer(context);
  const stopping = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const background = startBackgroundWork(context, (error) => app.log.error(error));
  try {
    const advice = (await hasAdmin(context.db)) ? '' : `\n${BECOMING_ADMIN}`;
    console.log(`Feltbog is running at ${await app.listen({ host, port }).catch(explainListening)}${advice}`);
    using _fetching = settings.offline ? undefined : fetchMissingInBackground(settings);
    await stopping;
  } finally {
    await Promise.all([app.close(), background.stop()]);
  }
}

export function addServeCommand({ program }: CommandGroups) {
  program
    .command('serve')
    .description('serve the API and the website')
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option('--port <port>', 'the port to listen on', parsePort, 8080)
    .option('--offline', 'fetch nothing from outside, map tiles included')
    .option('--demo', 'serve made-up data from a folder of its own')
    .action(withContext(serve));
}
