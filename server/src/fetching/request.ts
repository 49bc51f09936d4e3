import { setTimeout } from 'node:timers/promises';
import manifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';

const MAX_TRIES = 5;
const MAX_WAIT_MS = 5 * 60_000;

function waitMs(response: Response | undefined, tries: number, { env }: Settings): number {
  const retryAfter = response?.headers.get('retry-after');
  const asked =
    retryAfter && (/^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now());
  return typeof asked === 'number' && asked >= 0
    ? asked
    : Number(env.FELTBOG_FETCH_RETRY_MS || 2000) * 2 ** (tries - 1);
}

/** A refusal by an outside service. */
export class ServiceError extends OperatorError {
  readonly status: number | undefined;

  constructor(url: string | URL, reason: string, status?: number) {
    super(`${new URL(url).origin}${new URL(url).pathname} ${reason}`);
    this.status = status;
  }
}

/** Calls an outside service as such services ask: with a name and contact, and waiting when told to. Gives only a 2xx. */
export async function request(
  settings: Settings,
  url: string | URL,
  init: RequestInit & { headers?: Record<string, string> } = {},
): Promise<Response> {
  if (settings.offline) throw new OperatorError('Nothing is fetched while offline.');
  const contact = settings.env.FELTBOG_CONTACT || 'citizen-science server for Denmark';
  const headers = {
    'user-agent': `Feltbog/${manifest.version} (${contact}) Node/${process.versions.node}`,
    ...init.headers,
  };
  for (let tries = 1; ; tries++) {
    const outcome = await fetch(url, { ...init, headers }).catch((error: Error) => error);
    const response = outcome instanceof Response ? outcome : undefined;
    if (response?.ok) return response;
    await response?.body?.cancel();

    const wait = waitMs(response, tries, settings);
    const mayPass = !response || response.status === 429 || response.status >= 500;
    if (!mayPass || tries === MAX_TRIES || wait > MAX_WAIT_MS) {
      const reason =
        outcome instanceof Response
          ? `answered ${outcome.status}.`
          : `could not be reached (${outcome.cause ?? outcome.message}).`;
      throw new ServiceError(url, reason, response?.status);
    }
    await setTimeout(wait);
  }
}
