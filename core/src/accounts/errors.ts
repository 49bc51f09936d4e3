export const accountsErrors = {
  email_invalid: { status: 400, en: 'Enter a valid e-mail address.', da: 'Skriv en gyldig e-mailadresse.' },
  password_length: {
    status: 400,
    en: 'The password must have 12 to 128 characters.',
    da: 'Adgangskoden skal have 12 til 128 tegn.',
  },
  password_common: {
    status: 400,
    en: 'This password is too easy to guess. Try a few unrelated words.',
    da: 'Adgangskoden er for let at gætte. Prøv nogle ord uden sammenhæng.',
  },
  display_name_length: {
    status: 400,
    en: 'The name must have 2 to 40 characters.',
    da: 'Navnet skal have 2 til 40 tegn.',
  },
  terms_required: {
    status: 400,
    en: 'You must accept the terms to create an account.',
    da: 'Du skal acceptere vilkårene for at oprette en konto.',
  },
  sign_in_required: { status: 401, en: 'Sign in to continue.', da: 'Log ind for at fortsætte.' },
  wrong_credentials: {
    status: 401,
    en: 'The e-mail address or password is wrong.',
    da: 'E-mailadressen eller adgangskoden er forkert.',
  },
  account_suspended: { status: 403, en: 'This account is suspended.', da: 'Kontoen er spærret.' },
  email_taken: {
    status: 409,
    en: 'This e-mail address already has an account.',
    da: 'Der findes allerede en konto med denne e-mailadresse.',
  },
};
