export const areasErrors = {
  area_unknown: { status: 400, en: 'The server does not know this area.', da: 'Serveren kender ikke dette område.' },
};
