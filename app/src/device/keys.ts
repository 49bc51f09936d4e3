import type { KeyHandler } from './keys-types.ts';

/** Only the website has keys. */
export const hasKeys: boolean = false;

export const watchKeys = (_onKey: KeyHandler) => () => {};
