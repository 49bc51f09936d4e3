import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';

/** A setting that holds an address. The message leaves the value out, since it may hold a password. */
export function urlSetting({ env }: Pick<Settings, 'env'>, name: string, protocols = ['https:', 'http:']) {
  const text = env[name];
  if (!text) return undefined;
  const url = URL.parse(text);
  if (url && protocols.includes(url.protocol)) return url;
  throw new OperatorError(`${name} must be an address that starts with ${protocols.join('// or ')}//.`);
}

/** Where members reach the website. Links are never built from a request's Host header, which the sender chooses. */
export const publicOrigin = (settings: Settings) => urlSetting(settings, 'FELTBOG_URL')?.origin;

export const limitsApply = ({ env }: Settings) => env.FELTBOG_RATE_LIMITS !== 'off';
