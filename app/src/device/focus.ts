// The keyboard's focus is looked after on the website only. A phone's own screens and dialogs do that themselves.

export function focusScreen() {}

export function followNavigation() {}

export function focusFault() {}

export function focusChosenRadio(_group: unknown) {}

export const rememberFocus = () => () => {};

export const radioGroupKeys = (_arrows: 'choose' | 'move') => ({});

export const outOfTabOrder = {};

export const revealsFocused = {};
