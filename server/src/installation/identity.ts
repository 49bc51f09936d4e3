import { randomBytes, randomUUID, type webcrypto } from 'node:crypto';
import type { Db } from '../database/database.ts';
import { valueSetOnce } from './values.ts';

/** Made at first start and kept in the database, so that every server on it agrees. */
export interface Identity {
  id: string;
  signingKey: webcrypto.CryptoKey;
}

export async function loadIdentity(db: Db): Promise<Identity> {
  const secret = Buffer.from(await valueSetOnce(db, 'signingKey', randomBytes(32).toString('hex')), 'hex');
  return {
    id: await valueSetOnce(db, 'id', randomUUID()),
    signingKey: await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]),
  };
}
