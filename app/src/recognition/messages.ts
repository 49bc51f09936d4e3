import { defineMessages } from '../language/messages.ts';

export const recognitionMessages = defineMessages({
  en: {
    autoIdentify: 'Auto-identify',
    needsPhoto: 'Add a photo, and Feltbog can suggest the species.',
    looking: 'Looking at the photo…',
    suggestions: 'Automatic suggestions',
    caution: 'Look-alikes are often confused. Compare with the species page before you choose.',
    nothing: 'No Danish butterfly was recognised in the photo.',
    uncertain: 'uncertain',
    choose: 'Choose',
    chooseSpecies: (name: string) => `Choose ${name}`,
    askMembers: 'Ask the members instead',
    point: 'Point at the butterfly',
    pointHint: 'Is the butterfly small in the photo? Tap it, and Feltbog looks closer.',
    pointByKeys: 'Or aim with the arrow keys and press Enter.',
  },
  da: {
    autoIdentify: 'Bestem automatisk',
    needsPhoto: 'Tilføj et foto, så kan Feltbog foreslå arten.',
    looking: 'Kigger på fotoet…',
    suggestions: 'Automatiske forslag',
    caution: 'Arter, der ligner hinanden, forveksles ofte. Sammenlign med artssiden, før du vælger.',
    nothing: 'Der blev ikke genkendt en dansk dagsommerfugl på fotoet.',
    uncertain: 'usikker',
    choose: 'Vælg',
    chooseSpecies: (name) => `Vælg ${name}`,
    askMembers: 'Spørg medlemmerne i stedet',
    point: 'Peg på sommerfuglen',
    pointHint: 'Er sommerfuglen lille på fotoet? Tryk på den, så kigger Feltbog nærmere.',
    pointByKeys: 'Eller sigt med piletasterne, og tryk Enter.',
  },
});
