import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdirSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

export function findPostgres(): string | undefined {
  const folders = [
    ...globSync('/usr/lib/postgresql/*/bin').sort().reverse(),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a cluster on loopback. It is thrown away when stopped, unless it has a folder to be kept in. */
export async function startPostgres(
  binaries: string,
  { settings = ['fsync=off', 'max_connections=200'], keptIn = '' } = {},
) {
  const folder = keptIn || mkdtempSync(join(tmpdir(), 'feltbog-postgres-'));
  mkdirSync(folder, { recursive: true });
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, args: string[]) =>
    execFileSync(join(binaries, program), ['-D', join(folder, 'data'), ...args], { cwd: folder, ...user });

  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', `unix_socket_directories=${folder}`, ...settings];
  if (!existsSync(join(folder, 'data')))
    call('initdb', ['--username=feltbog', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync']);
  call('pg_ctl', [
    'start',
    '--wait',
    '--log',
    join(folder, 'log'),
    '-o',
    options.map((option) => `-c ${option}`).join(' '),
  ]);
  return {
    url: `postgres://feltbog@127.0.0.1:${port}/postgres`,
    async stop() {
      call('pg_ctl', ['stop', `--mode=${keptIn ? 'fast' : 'immediate'}`]);
      if (!keptIn) await rm(folder, { recursive: true });
    },
  };
}
