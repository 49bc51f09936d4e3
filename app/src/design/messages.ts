import { defineMessages } from '../language/messages.ts';

export const designMessages = defineMessages({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    loading: 'Loading',
    tryAgain: 'Try again',
    offline: 'Offline — try again',
    refresh: 'Refresh',
    showMore: 'Show more',
    skip: 'Skip to the content',
  },
  da: {
    back: 'Tilbage',
    close: 'Luk',
    cancel: 'Annuller',
    loading: 'Henter',
    tryAgain: 'Prøv igen',
    offline: 'Offline — prøv igen',
    refresh: 'Opdater',
    showMore: 'Vis flere',
    skip: 'Gå til indholdet',
  },
});
