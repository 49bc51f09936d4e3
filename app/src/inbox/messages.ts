import type { NoticeKind } from '@feltbog/core/inbox/notice';
import { defineMessages } from '../language/messages.ts';

type Headlines = Record<NoticeKind, (who: string, species: string) => string>;

const headlines: Headlines = {
  suggestion: (who, species) => `${who} suggests ${species} for your find`,
  comment: (who) => `${who} commented on your find`,
  reply: (who) => `${who} replied`,
  accepted: (who, species) => `${who} accepted your suggestion, ${species}`,
  approved: () => 'Your find was approved',
  rejected: () => 'Your find was rejected',
  unhidden: () => 'A reviewer has made the place of your find public',
  removed: () => 'An administrator removed one of your finds',
};

export const inboxMessages = defineMessages({
  en: {
    inbox: 'Inbox',
    headlines,
    new: 'New',
    unread: (count: string) => `${count} unread`,
    news: (count: string) => `${count} new`,
    empty: 'No news yet',
    emptyHint: 'Suggestions, comments and reviews of your finds arrive here, and so do answers to your help.',
  },
  da: {
    inbox: 'Indbakke',
    headlines: {
      suggestion: (who, species) => `${who} foreslår ${species} til dit fund`,
      comment: (who) => `${who} har kommenteret dit fund`,
      reply: (who) => `${who} har svaret`,
      accepted: (who, species) => `${who} har accepteret dit forslag, ${species}`,
      approved: () => 'Dit fund er godkendt',
      rejected: () => 'Dit fund er afvist',
      unhidden: () => 'En kvalitetssikrer har gjort stedet for dit fund offentligt',
      removed: () => 'En administrator har fjernet et af dine fund',
    },
    new: 'Ny',
    unread: (count) => `${count} ${count === '1' ? 'ulæst' : 'ulæste'}`,
    news: (count) => `${count} ${count === '1' ? 'ny' : 'nye'}`,
    empty: 'Intet nyt endnu',
    emptyHint: 'Her kommer forslag, kommentarer og afgørelser om dine fund, og svar på din hjælp.',
  },
});
