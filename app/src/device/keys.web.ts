import type { KeyHandler } from './keys-types.ts';

export const hasKeys = true;

/** Reports single keys, but not those typed in a field or meant for the browser. */
export function watchKeys(onKey: KeyHandler) {
  function listener(event: KeyboardEvent) {
    const isTyping = event.target instanceof HTMLElement && event.target.matches('input, textarea');
    if (isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
    const key = event.shiftKey ? event.key.toUpperCase() : event.key.toLowerCase();
    const inDialog = document.querySelector('[aria-modal="true"]') !== null;
    if (onKey({ key, isRepeat: event.repeat, inDialog })) event.preventDefault();
  }
  document.addEventListener('keydown', listener, { capture: true });
  return () => document.removeEventListener('keydown', listener, { capture: true });
}
