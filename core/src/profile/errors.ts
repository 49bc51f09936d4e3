export const profileErrors = {
  reset_link_invalid: {
    status: 400,
    en: 'This link has been used or has expired. Ask for a new one.',
    da: 'Linket er brugt eller udløbet. Bed om et nyt.',
  },
  fate_required: {
    status: 400,
    en: 'Choose what is to become of your finds.',
    da: 'Vælg, hvad der skal ske med dine fund.',
  },
  wrong_password: { status: 403, en: 'The password is wrong.', da: 'Adgangskoden er forkert.' },
  mail_not_set_up: {
    status: 409,
    en: 'This server cannot send e-mail. Ask an administrator for a reset link.',
    da: 'Denne server kan ikke sende e-mail. Bed en administrator om et link til ny adgangskode.',
  },
  mail_failed: {
    status: 503,
    en: 'The e-mail could not be sent. Try again later, or ask an administrator for a reset link.',
    da: 'E-mailen kunne ikke sendes. Prøv igen senere, eller bed en administrator om et link til ny adgangskode.',
  },
};
