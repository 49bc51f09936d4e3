import { danishClock } from '@feltbog/core/calendar/danish-time';
import type { Language } from '@feltbog/core/language';

export const MONTHS = {
  en: 'January February March April May June July August September October November December'.split(' '),
  da: 'januar februar marts april maj juni juli august september oktober november december'.split(' '),
};

/** Spells out `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function formatDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-').map(Number);
  const dayText = day && (language === 'da' ? `${day}.` : day);
  return [dayText, month && MONTHS[language][month - 1], year].filter(Boolean).join(' ');
}

export const formatClockTime = (clock: string, language: Language) =>
  clock.slice(11, 16).replace(':', language === 'da' ? '.' : ':');

/** Always in Danish time, wherever the device is. */
export function formatInstant(iso: string, language: Language): string {
  const clock = danishClock(Date.parse(iso));
  return `${formatDate(clock.slice(0, 10), language)}${language === 'da' ? ' kl.' : ','} ${formatClockTime(clock, language)}`;
}

export const formatNumber = (value: number, language: Language, maximumFractionDigits = 0) =>
  value.toLocaleString(language === 'da' ? 'da-DK' : 'en-GB', { maximumFractionDigits });

export const formatDistance = (metres: number, language: Language) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${formatNumber(metres / 1000, language, 1)} km`;

/** A number as people type it, with a decimal comma or point. NaN if it is none. */
export const parseNumber = (text: string) =>
  /^-?\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : Number.NaN;
