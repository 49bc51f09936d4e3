export const atlasErrors = {
  square_invalid: {
    status: 400,
    en: 'A square code looks like 32U57622.',
    da: 'En kvadratkode ser ud som 32U57622.',
  },
  project_link_invalid: {
    status: 400,
    en: 'Enter a web address that starts with https:// or http://.',
    da: 'Skriv en webadresse, der begynder med https:// eller http://.',
  },
  project_placeholder_unknown: {
    status: 400,
    en: 'Only {code}, {ddkn} and {mgrs} can stand in curly brackets.',
    da: 'Kun {code}, {ddkn} og {mgrs} kan stå i krøllede parenteser.',
  },
};
