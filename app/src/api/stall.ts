import type { HttpRequest } from '@feltbog/core/api/client';

/** Aborts work that has not reported progress for `timeoutMs`. */
export async function unlessStalled<Result>(
  { timeoutMs, signal }: Pick<HttpRequest, 'timeoutMs' | 'signal'>,
  work: (signal: AbortSignal, onProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    return await work(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    });
  } finally {
    clearTimeout(timer);
  }
}
