import { Unreachable } from '@feltbog/core/api/client';
import type { Download } from './download-types.ts';

/** Hands the address to the browser, which streams the file to disk and shows how that goes. */
export async function download({ url, fileName }: Download) {
  if (!navigator.onLine) throw new Unreachable('The browser is offline');
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
