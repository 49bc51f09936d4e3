import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const PASSWORD = 'heather under grey clouds';

/** A valid report of a peacock butterfly in Aarhus. */
export const newFind = (changes = {}) => ({
  id: randomUUID(),
  speciesId: '1',
  observedAt: '2026-07-14T10:30:00.000Z',
  lat: 56.1572,
  lon: 10.2107,
  accuracyM: 8,
  count: 1,
  wildConfirmed: true,
  photoIds: [],
  ...changes,
});

export const plainPhoto = (width = 64, height = 48, background = '#6a8f4e') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Calls the API over HTTP, as any outside program would. Each call gives `{status, headers, body}`. */
export function apiClient(address: string, token?: string) {
  async function send(method: string, path: string, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${address}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = /[/+]json/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function upload(image?: Buffer, id = randomUUID()) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([image ?? (await plainPhoto())]), 'secret-place.jpg');
    return send('POST', '/photos', form);
  }

  return {
    token,
    send,
    upload,
    get: (path) => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body?) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path, body?) => send('DELETE', path, body),
    photoId: async () => (await upload()).body.id,
    speciesId: async (name) => (await send('GET', `/species/search?q=${encodeURIComponent(name)}`)).body.items[0].id,
    /** Stores a find, and gives it. */
    async report(changes = {}) {
      const { status, body } = await send('POST', '/observations', newFind(changes));
      if (status !== 201) throw new Error(`The report was refused: ${JSON.stringify(body)}`);
      return body;
    },
  };
}

export async function signUp(address: string, displayName = 'Observer') {
  const email = `${randomUUID()}@example.org`;
  const { body } = await apiClient(address).post('/auth/sign-up', {
    email,
    password: PASSWORD,
    displayName,
    acceptTerms: true,
  });
  return { ...apiClient(address, body.token), user: body.user, email };
}
