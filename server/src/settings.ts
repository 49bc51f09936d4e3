import { resolve } from 'node:path';

const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/styles/liberty';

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

export function readSettings(
  { data, offline = false, demo = false }: SettingOptions,
  env: NodeJS.ProcessEnv,
): Settings {
  return {
    dataDir: resolve(data ?? (env.FELTBOG_DATA || 'data')),
    databaseUrl: env.DATABASE_URL || undefined,
    offline,
    demo,
    mapStyleUrl: offline ? null : env.FELTBOG_MAP_STYLE || OPEN_FREE_MAP,
    websiteDir: resolve(import.meta.dirname, '../../app/dist'),
    env,
  };
}
