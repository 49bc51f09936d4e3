export const requestErrors = {
  required: { status: 400, en: 'Fill this in.', da: 'Udfyld dette felt.' },
  invalid_value: { status: 400, en: 'This value is not valid.', da: 'Værdien er ikke gyldig.' },
  out_of_range: { status: 400, en: 'This number is out of range.', da: 'Tallet er for stort eller for lille.' },
  too_long: { status: 400, en: 'This text is too long.', da: 'Teksten er for lang.' },
  not_a_calendar_date: {
    status: 400,
    en: 'Give a date that exists, as YYYY-MM-DD.',
    da: 'Angiv en dato, der findes, som ÅÅÅÅ-MM-DD.',
  },
  invalid_characters: {
    status: 400,
    en: 'The text holds characters that cannot be stored.',
    da: 'Teksten indeholder tegn, der ikke kan gemmes.',
  },
  unknown_parameter: {
    status: 400,
    en: 'This call has no parameter of that name. Check the spelling at /api/docs.',
    da: 'Kaldet har ingen parameter med det navn. Se stavemåden på /api/docs.',
  },
  malformed_request: { status: 400, en: 'The request could not be read.', da: 'Forespørgslen kunne ikke læses.' },
  forbidden: { status: 403, en: 'Your account may not do this.', da: 'Din konto har ikke adgang til dette.' },
  cross_site_request: {
    status: 403,
    en: 'Requests from other websites are refused.',
    da: 'Forespørgsler fra andre hjemmesider afvises.',
  },
  not_found: {
    status: 404,
    en: 'This does not exist, or you may not see it.',
    da: 'Det findes ikke, eller du har ikke adgang til det.',
  },
  id_taken: { status: 409, en: 'This id belongs to something else.', da: 'Dette id er allerede i brug.' },
  body_too_large: { status: 413, en: 'The request is too large.', da: 'Forespørgslen er for stor.' },
  unsupported_media_type: {
    status: 415,
    en: 'The request has the wrong content type.',
    da: 'Forespørgslen har en forkert indholdstype.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many requests. Wait a little and try again.',
    da: 'For mange forespørgsler. Vent lidt, og prøv igen.',
  },
  internal_error: { status: 500, en: 'Something went wrong on the server.', da: 'Noget gik galt på serveren.' },
  unavailable: {
    status: 503,
    en: 'The server cannot do this right now. Try again later.',
    da: 'Serveren kan ikke klare det lige nu. Prøv igen senere.',
  },
};
