import { once } from 'node:events';
import { InvalidArgumentError } from 'commander';
import type { Context } from '../context.ts';
import { fetchMissingInBackground } from '../fetching/first-start.ts';
import { OperatorError } from '../operator-error.ts';
import { startBackgroundWork } from './background.ts';
import { type CommandGroups, withContext } from './command.ts';

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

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
    console.log(`Feltbog is running at ${await app.listen({ host, port })}`);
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
