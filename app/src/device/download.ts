import { Unreachable } from '@feltbog/core/api/client';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { authHeaders } from '../api/client.ts';
import { serverAddress } from '../api/server-address.ts';
import type { Download } from './download-types.ts';

/** Streams a file from the server to the cache folder, and opens the share sheet to keep or send it. */
export async function download({ url, fileName }: Download) {
  const file = await File.downloadFileAsync(serverAddress() + url, new File(Paths.cache, fileName), {
    headers: authHeaders(),
    idempotent: true,
  }).catch((cause) => {
    throw new Unreachable('The file did not arrive', { cause });
  });
  await shareAsync(file.uri);
}
