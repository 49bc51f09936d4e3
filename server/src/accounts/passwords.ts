import { Problem } from '@feltbog/core/api/problem';
import { hash, verify } from '@node-rs/argon2';

const MIN_DISTINCT_CHARACTERS = 5;
const LOCAL_FAVOURITES = ['adgangskode', 'kodeord', 'feltbog', 'danmark', 'sommerfugl'];

/** A common password stays common with digits or marks after it, or said twice. */
async function isCommon(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.toLowerCase();
  const stems = [plain, plain.replace(/[\d\W_]{1,6}$/, ''), plain.replace(/^(.+?)\1+$/, '$1')];
  return (
    new Set(plain).size < MIN_DISTINCT_CHARACTERS ||
    '01234567890123456789012345 abcdefghijklmnopqrstuvwxyz qwertyuiopasdfghjklzxcvbnm'.includes(plain) ||
    stems.some((stem) => LOCAL_FAVOURITES.includes(stem) || dictionary['passwords-common'].includes(stem))
  );
}

// Keyboards differ in how they compose å, so passwords are normalised. The library's default is Argon2id.
export async function hashNewPassword(password: string, field = 'password'): Promise<string> {
  if (await isCommon(password)) throw new Problem('password_common', field);
  return hash(password.normalize('NFKC'));
}

/** Takes as long without an account as with one. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hash(password);
  return false;
}
