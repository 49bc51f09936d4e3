export const hidingErrors = {
  still_sensitive: {
    status: 409,
    en: 'The place stays hidden while the species, or a suggested one, is on the sensitive list.',
    da: 'Stedet forbliver skjult, så længe arten eller en foreslået art står på listen over følsomme arter.',
  },
};
