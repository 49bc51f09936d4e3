import { Piscina } from 'piscina';

type Options = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** With Piscina's atomics a thread's event loop never turns, and it is there that collected native objects are freed. */
export const workerThreads = (module: URL, options: Options) =>
  new Piscina({ filename: module.href, minThreads: 0, maxThreads: 1, atomics: 'disabled', ...options });
