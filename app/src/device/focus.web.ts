const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

// A button that is busy, or on a screen that has been covered, has lost the focus by the time it is asked for.
let lastFocused: HTMLElement | undefined;
const lastOnScreen = new WeakMap<Element, HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  lastFocused = target as HTMLElement;
  const screen = lastFocused.closest('main');
  if (screen) lastOnScreen.set(screen, lastFocused);
});

// Earlier screens stay in the page, hidden.
const isShown = (element: Element) => element.getClientRects().length > 0;
const lastShown = (selector: string) => [...document.querySelectorAll<HTMLElement>(selector)].findLast(isShown);

export function focusScreen() {
  lastShown('main h1')?.focus();
}

function focusOrScreen(element: HTMLElement | undefined) {
  element?.focus({ preventScroll: true });
  if (document.activeElement !== element && !lastShown('[aria-modal]')) focusScreen();
}

/** A new screen starts at its heading, and an earlier one where it was left. A page that is just loaded is let be. */
export function followNavigation() {
  requestAnimationFrame(() => {
    const screen = lastShown('main');
    if (screen && lastFocused && !screen.contains(document.activeElement) && !lastShown('[aria-modal]'))
      focusOrScreen(lastOnScreen.get(screen));
  });
}

export function focusFault() {
  requestAnimationFrame(() =>
    (lastShown('[aria-modal]') ?? lastShown('main'))?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(),
  );
}

export function focusChosenRadio(group: HTMLElement | null) {
  group?.querySelector<HTMLElement>('[aria-checked=true]')?.focus();
}

/** Gives the way to put the focus back. */
export function rememberFocus() {
  const element = lastFocused;
  return () => queueMicrotask(() => element && focusOrScreen(element));
}

export const radioGroupKeys = (arrows: 'choose' | 'move') => ({
  onKeyDown(event: KeyboardEvent) {
    const step = ARROW_STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const radios = [...(event.currentTarget as HTMLElement).querySelectorAll<HTMLElement>('[role=radio]')];
    const next = radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length);
    next?.focus();
    if (arrows === 'choose') next?.click();
  },
});

export const outOfTabOrder = { tabIndex: -1 };

/** A browser does not scroll sideways to a control that is partly in view. */
export const revealsFocused = {
  onFocus({ target }: { target: HTMLElement }) {
    if (target.matches(':focus-visible')) target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  },
};
