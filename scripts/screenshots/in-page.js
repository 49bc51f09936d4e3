// Runs in the browser, and finds the faults that axe does not look for.
(() => {
  /** A longer word may be broken where it does not fit. */
  const SHORT_WORD = /(?<!\S)\p{L}{2,12}(?![^\s.,:?])/gu;
  const CONTROLS = 'a[href], button, input, textarea, [role=checkbox], [role=radio][aria-checked=true]';
  const RING_REACH = 5;

  const front = () => [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector) => [...front().querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const nameOf = (element) => `"${(element.ariaLabel || element.textContent || element.tagName).slice(0, 40)}"`;
  const isOnMap = (element) => element.closest('.maplibregl-map');
  const scrollers = () => shown('div, section').filter((element) => getComputedStyle(element).overflowY === 'auto');
  const mainScroller = () => scrollers().find((element) => !element.closest('nav'));

  function* ancestors(element) {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) yield parent;
  }

  function sticksOut(element) {
    if (getComputedStyle(element).position === 'absolute') return false;
    const { left, right } = element.getBoundingClientRect();
    for (const parent of ancestors(element)) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
      const frame = parent.getBoundingClientRect();
      if (frame.width > 0 && (right > frame.right + 9 || left < frame.left - 9)) return true;
    }
    return false;
  }

  function brokenWord(element) {
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue;
      for (const { 0: word, index } of node.data.matchAll(SHORT_WORD)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) return word;
      }
    }
  }

  function layoutFaults() {
    const texts = shown('[dir=auto], input').filter((element) => !isOnMap(element));
    const room = mainScroller();
    const isSqueezed = room && room.scrollHeight > room.clientHeight && room.clientHeight < innerHeight * 0.5;
    return [
      ...new Set([
        ...texts.filter(sticksOut).map((element) => `${nameOf(element)} sticks out`),
        ...texts.flatMap((element) => brokenWord(element) ?? []).map((word) => `"${word}" is broken`),
        ...(isSqueezed ? ['the content has less than half the window'] : []),
      ]),
    ];
  }

  function hiddenHeight() {
    const room = mainScroller();
    return room ? room.scrollHeight - room.clientHeight : 0;
  }

  function ringFault(element) {
    const { outlineStyle, outlineOffset } = getComputedStyle(element);
    if (outlineStyle === 'none') return 'has no focus ring';
    const reach = Number.parseFloat(outlineOffset) < 0 ? 0 : RING_REACH;
    const box = element.getBoundingClientRect();
    const isCut = [...ancestors(element)]
      .filter((parent) => getComputedStyle(parent).overflowX !== 'visible')
      .map((parent) => parent.getBoundingClientRect())
      .some((frame) => box.left - reach < frame.left - 1 || box.right + reach > frame.right + 1);
    return isCut && 'has its focus ring cut off';
  }

  const reached = new Map();
  let previous;

  /** Tells whether the focus has come round. A date field keeps it for several presses. */
  function noteFocus() {
    const element = document.activeElement;
    const hasComeRound = reached.has(element) && element !== previous;
    previous = element;
    if (element !== document.body) reached.set(element, ringFault(element));
    return hasComeRound;
  }

  function focusFaults() {
    const missed = shown(CONTROLS).filter(
      (element) => !reached.has(element) && element.ariaDisabled !== 'true' && !isOnMap(element),
    );
    return [
      ...[...reached].filter(([, fault]) => fault).map(([element, fault]) => `${nameOf(element)} ${fault}`),
      ...missed.map((element) => `Tab does not reach ${nameOf(element)}`),
    ].slice(0, 5);
  }

  globalThis.inspector = { layoutFaults, hiddenHeight, noteFocus, focusFaults };
})();
