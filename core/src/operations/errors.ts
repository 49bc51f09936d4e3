export const operationsErrors = {
  too_many_attempts: {
    status: 429,
    en: 'Too many wrong passwords. Wait a quarter of an hour, or reset your password.',
    da: 'For mange forkerte adgangskoder. Vent et kvarter, eller nulstil din adgangskode.',
  },
  upload_limit: {
    status: 429,
    en: "Today's limit on photos has been reached. The rest can be sent tomorrow.",
    da: 'Dagens grænse for fotos er nået. Resten kan sendes i morgen.',
  },
  storage_full: {
    status: 503,
    en: "The server's disk is full, so this was not saved. Try again later.",
    da: 'Serverens disk er fuld, så det blev ikke gemt. Prøv igen senere.',
  },
  storage_unavailable: {
    status: 503,
    en: 'The server cannot reach its database or its photos. Try again later.',
    da: 'Serveren kan ikke nå sin database eller sine fotos. Prøv igen senere.',
  },
};
