import { once } from 'node:events';
import { InvalidArgumentError } from 'commander';
import { type CommandGroups, withContext } from './command.ts';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

export function addServeCommand({ program }: CommandGroups) {
  program
    .command('serve')
    .description('serve the API and the website')
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option('--port <port>', 'the port to listen on', parsePort, 8080)
    .option('--offline', 'fetch nothing from outside, map tiles included')
    .action(
      withContext(async (context, { host, port }: { host: string; port: number }) => {
        const { buildServer } = await import('../http/server.ts');
        const app = await buildServer(context);
        console.log(`Feltbog is running at ${await app.listen({ host, port })}`);
        await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
        await app.close();
      }),
    );
}
