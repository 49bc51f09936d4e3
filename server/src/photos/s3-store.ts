import { AwsClient } from 'aws4fetch';
import { StorageUnavailable } from '../database/storage-faults.ts';
import { OperatorError } from '../operator-error.ts';
import type { PhotoStore } from './store.ts';

const TIMEOUT_MS = 30_000;

/** The texts of an XML answer, by the name of their element. */
async function readXml(xml: Buffer) {
  const parser = new (await import('saxes')).SaxesParser();
  const texts = new Map<string, string[]>();
  let text = '';
  parser.on('text', (value) => {
    text = value;
  });
  parser.on('closetag', ({ name }) => {
    if (!texts.get(name)?.push(text)) texts.set(name, [text]);
    text = '';
  });
  parser.write(xml.toString()).close();
  return texts;
}

/** A bucket that holds nothing but this installation's photos. */
export function s3Store(bucket: URL, env: NodeJS.ProcessEnv): PhotoStore {
  const { FELTBOG_S3_ACCESS_KEY_ID: accessKeyId, FELTBOG_S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!accessKeyId || !secretAccessKey)
    throw new OperatorError('Set FELTBOG_S3_ACCESS_KEY_ID and FELTBOG_S3_SECRET_ACCESS_KEY beside FELTBOG_S3_URL.');
  const region = env.FELTBOG_S3_REGION || 'us-east-1';
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 2 });
  const base = bucket.origin + bucket.pathname.replace(/\/$/, '');
  const fileUrl = (key: string) => `${base}/${key.split('/').map(encodeURIComponent).join('/')}`;

  async function exchange(url: string, init: RequestInit) {
    const response = await client.fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  }

  /** The body of the answer, or undefined where there is no such file. */
  async function call(method: string, url: string, init: RequestInit = {}): Promise<Buffer | undefined> {
    const { status, body } = await exchange(url, { method, ...init }).catch((error) => {
      throw new StorageUnavailable(`The photo store at ${base} does not answer.`, { cause: error.cause ?? error });
    });
    if (status < 300) return body;
    const [code] = (await readXml(body).catch(() => undefined))?.get('Code') ?? [];
    if (status === 404 && method !== 'PUT' && (method === 'HEAD' || code === 'NoSuchKey')) return undefined;
    throw new StorageUnavailable(`The photo store at ${base} answered ${method} with ${status} ${code ?? ''}`.trim());
  }

  return {
    kind: 's3',
    async put(key, bytes) {
      await call('PUT', fileUrl(key), { body: new Uint8Array(bytes), headers: { 'content-type': 'image/jpeg' } });
    },
    get: (key) => call('GET', fileUrl(key)),
    has: async (key) => (await call('HEAD', fileUrl(key))) !== undefined,
    async remove(key) {
      await call('DELETE', fileUrl(key));
    },
    async *keys() {
      let token: string | undefined;
      do {
        const query = `list-type=2${token ? `&continuation-token=${encodeURIComponent(token)}` : ''}`;
        const listing = await call('GET', `${base}?${query}`);
        if (!listing) throw new StorageUnavailable(`FELTBOG_S3_URL must name a bucket, and ${base} does not.`);
        const page = await readXml(listing);
        yield* page.get('Key')?.filter((key) => !key.endsWith('/')) ?? [];
        token = page.get('NextContinuationToken')?.[0];
      } while (token);
    },
  };
}
