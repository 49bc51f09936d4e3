import { defineMessages } from '../language/messages.ts';

export const outboxMessages = defineMessages({
  en: {
    local: 'Waiting to send',
    synced: 'Sent',
    failed: 'Not sent',
    savedHere: 'Saved on this device. It is sent as soon as the server can be reached.',
    gaveUp: 'Sending failed five times. The find is safe on this device.',
    conflict: 'The same thing was also changed on another device. Below is your version.',
    retry: 'Retry',
    keepMine: 'Keep my version',
    discard: 'Discard my changes',
  },
  da: {
    local: 'Venter på at blive sendt',
    synced: 'Sendt',
    failed: 'Ikke sendt',
    savedHere: 'Gemt på enheden. Fundet sendes, så snart der er forbindelse.',
    gaveUp: 'Afsendelsen mislykkedes fem gange. Fundet ligger sikkert på enheden.',
    conflict: 'Det samme er også ændret på en anden enhed. Nedenfor ses din udgave.',
    retry: 'Prøv igen',
    keepMine: 'Behold min udgave',
    discard: 'Kassér mine ændringer',
  },
});
