import { OperatorError } from '../operator-error.ts';
import type { DateOrder, OrderOf } from './dates.ts';

/** Reads dates day first, and notes what they reveal about the order that the file really has. */
export function watchDateOrder() {
  const examples: Partial<Record<DateOrder | 'either', string>> = {};
  const orderOf: OrderOf = (first, second, text) => {
    if (first > 12 !== second > 12) examples[first > 12 ? 'dmy' : 'mdy'] ??= text;
    // Danes write 03-04-2020, and nobody else does so often that it needs asking.
    else if (first <= 12 && first !== second && text.includes('/')) examples.either ??= text;
    return 'dmy';
  };
  return {
    orderOf,
    conclude(): DateOrder {
      const { dmy, mdy, either } = examples;
      const advice = 'Give --date-order dmy or --date-order mdy. Nothing was changed.';
      if (dmy && mdy)
        throw new OperatorError(`The file has both day first (${dmy}) and month first (${mdy}). ${advice}`);
      if (either && !dmy && !mdy)
        throw new OperatorError(`The date ${either} is ambiguous: it may have the day or the month first. ${advice}`);
      return mdy ? 'mdy' : 'dmy';
    },
  };
}
