export const exportsErrors = {
  day_invalid: { status: 400, en: 'Give a real date as YYYY-MM-DD.', da: 'Angiv en gyldig dato som ÅÅÅÅ-MM-DD.' },
  dates_reversed: {
    status: 400,
    en: 'The last day lies before the first.',
    da: 'Den sidste dag ligger før den første.',
  },
  square_code_invalid: {
    status: 400,
    en: 'Give the code of a 10 km square, such as 32U57622.',
    da: 'Angiv koden for et 10 km-kvadrat, fx 32U57622.',
  },
};
