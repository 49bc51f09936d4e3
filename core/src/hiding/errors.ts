export const hidingErrors = {
  id_holds_time: {
    status: 400,
    en: 'The id holds a time, which would give away the day of a hidden find. Use a random UUID (version 4).',
    da: 'Id’et indeholder et tidspunkt, som ville røbe dagen for et skjult fund. Brug et tilfældigt UUID (version 4).',
  },
  still_sensitive: {
    status: 409,
    en: 'The place stays hidden while the species, or a suggested one, is on the sensitive list.',
    da: 'Stedet forbliver skjult, så længe arten eller en foreslået art står på listen over følsomme arter.',
  },
};
