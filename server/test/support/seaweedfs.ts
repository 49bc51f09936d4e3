import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres.ts';
import { temporaryFolder } from './command-line.ts';

const KEYS = { accessKeyId: 'feltbog-test', secretAccessKey: 'only-for-this-test' };
const SERVICES = ['master', 'volume', 'filer', 's3'];

export const findWeed = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'weed'))
    .find(existsSync);

/** Starts a throw-away S3 store on loopback, with one bucket. Gives Feltbog's settings for it. */
export async function startSeaweedFs() {
  const folder = await temporaryFolder();
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'feltbog', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
  const ports = Object.fromEntries(await Promise.all(portFlags.map(async (flag) => [flag, await freePort()])));
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const weed = spawn(findWeed(), ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {
    cwd: folder,
    env: { HOME: folder, TMPDIR: folder },
    stdio: 'ignore',
  });
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const bucket = `http://127.0.0.1:${ports['s3.port']}/feltbog`;
  const s3 = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  async function makeBucket() {
    await s3.fetch(bucket, { method: 'PUT' });
    expect((await s3.fetch(`${bucket}/ready`, { method: 'PUT', body: 'x'.repeat(2000) })).status).toBe(200);
    await s3.fetch(`${bucket}/ready`, { method: 'DELETE' });
  }
  await vi.waitFor(makeBucket, { timeout: 90_000, interval: 200 }).catch(async (error) => {
    await stop();
    throw error;
  });

  const env = {
    FELTBOG_S3_URL: bucket,
    FELTBOG_S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    FELTBOG_S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
  return { env, stop };
}
