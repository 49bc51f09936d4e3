export const moderationErrors = {
  own_account: {
    status: 409,
    en: 'You cannot do this to your own account.',
    da: 'Det kan du ikke gøre ved din egen konto.',
  },
};
