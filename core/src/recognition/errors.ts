export const recognitionErrors = {
  recognition_unavailable: {
    status: 503,
    en: 'Automatic identification unavailable',
    da: 'Automatisk bestemmelse er ikke tilgængelig',
  },
  recognition_busy: {
    status: 503,
    en: 'Too many photos are waiting for recognition. Try again shortly.',
    da: 'For mange fotos venter på genkendelse. Prøv igen om lidt.',
  },
};
