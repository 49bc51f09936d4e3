export const exportsErrors = {
  dates_reversed: {
    status: 400,
    en: 'The last day lies before the first.',
    da: 'Den sidste dag ligger før den første.',
  },
};
