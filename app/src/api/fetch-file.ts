import type { Route, RouteInput } from '@feltbog/core/api/route';
import { routeUrl } from '@feltbog/core/api/url';
import { cookiePolicy } from '../device/token';
import { authHeaders } from './client.ts';
import { serverAddress } from './server-address.ts';
import { unlessStalled } from './stall.ts';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** The file that a route serves, or undefined if something else came, such as a refusal or a captive portal's page. */
export function fetchFile<R extends Route & { download: string }>(route: R, input: Omit<RouteInput<R>, 'body'>) {
  return unlessStalled({ timeoutMs: DOWNLOAD_TIMEOUT_MS }, async (signal) => {
    const url = serverAddress() + routeUrl(route, input);
    const response = await fetch(url, { headers: authHeaders(), credentials: cookiePolicy, signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return response.ok && response.headers.get('content-type')?.startsWith(route.download) ? bytes : undefined;
  });
}
