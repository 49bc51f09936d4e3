import { join, resolve } from 'node:path';
import { OperatorError } from './operator-error.ts';

const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/styles/liberty';
const HARMLESS_IN_DEMO = [
  'FELTBOG_LOG_LEVEL',
  'FELTBOG_MAP_ORIGINS',
  'FELTBOG_MAP_STYLE',
  'FELTBOG_MODEL_HUB',
  'FELTBOG_RATE_LIMITS',
];

export interface Settings {
  dataDir: string;
  /** Selects PostgreSQL. */
  databaseUrl: string | undefined;
  /** Nothing is fetched from outside, by the server or by the website. */
  offline: boolean;
  demo: boolean;
  mapStyleUrl: string | null;
  websiteDir: string;
  /** Each feature reads and checks its own variables from here, never from `process.env`. */
  env: NodeJS.ProcessEnv;
}

export interface SettingOptions {
  data?: string;
  offline?: boolean;
  demo?: boolean;
}

/** A demo leaves out the database, photo store and mail of the real installation, and shares only its models. */
function demoEnv(env: NodeJS.ProcessEnv, dataDir: string): NodeJS.ProcessEnv {
  const kept = Object.entries(env).filter(
    ([name]) => HARMLESS_IN_DEMO.includes(name) || !/^(FELTBOG|DATABASE|SMTP|S3|AWS)_/.test(name),
  );
  return { ...Object.fromEntries(kept), FELTBOG_MODELS: env.FELTBOG_MODELS || join(dataDir, 'models') };
}

export function readSettings(
  { data, offline = false, demo = false }: SettingOptions,
  given: NodeJS.ProcessEnv,
): Settings {
  const dataDir = resolve(data ?? (given.FELTBOG_DATA || 'data'));
  const env = demo ? demoEnv(given, dataDir) : given;
  return {
    dataDir: demo ? join(dataDir, 'demo') : dataDir,
    databaseUrl: env.DATABASE_URL || undefined,
    offline,
    demo,
    mapStyleUrl: offline ? null : env.FELTBOG_MAP_STYLE || OPEN_FREE_MAP,
    websiteDir: resolve(import.meta.dirname, '../../app/dist'),
    env,
  };
}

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
