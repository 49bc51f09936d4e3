import type { HttpRequest, Transport } from '@feltbog/core/api/client';
import { cookiePolicy } from '../device/token';

function toFormData({ field, file, fields }: NonNullable<HttpRequest['upload']>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(field, file, 'photo.jpg');
  return form;
}

export function httpTransport(address: string, headers: Record<string, string>): Transport {
  return async ({ method, url, json, upload, timeoutMs, signal }) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(address + url, {
        method,
        headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
        body: upload ? toFormData(upload) : json,
        credentials: cookiePolicy,
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } finally {
      clearTimeout(timer);
    }
  };
}
