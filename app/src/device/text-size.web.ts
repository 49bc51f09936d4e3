import { create } from 'zustand';

const NORMAL_FONT_SIZE = 16;

const measure = () => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_SIZE;

export const useTextScale = create(measure);

// No event tells of a new font size, but the browser's settings are in another tab.
addEventListener('focus', () => useTextScale.setState(measure()));

export function textSize(points: number, maxScale?: number) {
  const rem = `${points / NORMAL_FONT_SIZE}rem`;
  return maxScale ? `min(${rem}, ${points * maxScale}px)` : rem;
}
