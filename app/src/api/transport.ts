import type { Transport } from '@feltbog/core/api/client';
import { cookiePolicy } from '../device/token';
import { sendPhoto } from '../device/upload';
import { toFormData } from '../device/upload-types.ts';
import { unlessStalled } from './stall.ts';

export const bearer = (token: string | null): Record<string, string> =>
  token ? { authorization: `Bearer ${token}` } : {};

export function httpTransport(address: string, headers: Record<string, string>): Transport {
  return ({ method, url, json, upload, ...limits }) =>
    unlessStalled(limits, async (signal) => {
      const response = await fetch(address + url, {
        method,
        headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
        body: upload ? toFormData(upload) : json,
        credentials: cookiePolicy,
        signal,
      });
      return { status: response.status, text: await response.text() };
    });
}

/** Lets the upload of a photo from the device's storage take as long as it keeps moving, which `fetch` cannot tell. */
export function outboxTransport(address: string, headers: Record<string, string>): Transport {
  return ({ upload, ...request }) =>
    upload
      ? unlessStalled(request, (signal, onProgress) =>
          sendPhoto({ url: address + request.url, headers, upload, signal, onProgress }),
        )
      : httpTransport(address, headers)(request);
}
