export const exportsErrors = {
  day_invalid: { status: 400, en: 'Give a real date as YYYY-MM-DD.', da: 'Angiv en gyldig dato som ÅÅÅÅ-MM-DD.' },
  dates_reversed: {
    status: 400,
    en: 'The last day lies before the first.',
    da: 'Den sidste dag ligger før den første.',
  },
};
