import { defineMessages } from '../language/messages.ts';

export const hidingMessages = defineMessages({
  en: {
    becomesPublic:
      'Everyone can see your find with its exact place, time, photos, note and your display name, unless you choose Hide place or the species is sensitive: then they see only the species, photos, month and 10 km square.',
    title: 'Sensitive species',
    explanation:
      'Every find of these species is hidden, old and new, and so is a find for which one of them is suggested. The list follows synonyms, subspecies and splits.',
    add: 'Add a species',
    hide: 'Hide its finds',
    hideWarning: 'Finds stay hidden if you later take the species off the list.',
    added: (name: string, finds: number) => `${name} is on the list. Finds newly hidden: ${finds}.`,
    listed: (count: number) => `On the list (${count})`,
    ourChoice: "Feltbog's choice",
    ourChoiceHint:
      "The rare orchids and disturbance-prone breeding birds marked Feltbog's choice were picked by a language model. They are no authority's list, so edit them as you see fit.",
    notLoaded: 'No single species has this name now',
    none: 'No species is sensitive',
    noneHint: 'Places are hidden only where the owner chooses Hide place.',
    remove: 'Remove',
    removeNamed: (name: string) => `Remove ${name}`,
    removeText: 'New finds will show their exact place to everyone. Finds that are hidden now stay hidden.',
    lift: 'Make the place public',
    liftTitle: 'Show the place to everyone?',
    liftText: 'Everyone will see the exact place, the time, the note, all comments and who observed it.',
    ownersChoice: 'The owner chose Hide place for this find.',
  },
  da: {
    becomesPublic:
      'Alle kan se dit fund med præcist sted, tid, fotos, note og dit viste navn, medmindre du vælger Skjul sted, eller arten er følsom: så ser de kun art, fotos, måned og 10 km-kvadrat.',
    title: 'Følsomme arter',
    explanation:
      'Alle fund af disse arter skjules, både gamle og nye, og det samme gør fund, hvor en af dem foreslås. Listen følger synonymer, underarter og opsplitninger.',
    add: 'Tilføj en art',
    hide: 'Skjul artens fund',
    hideWarning: 'Fundene forbliver skjult, hvis du senere fjerner arten fra listen.',
    added: (name, finds) => `${name} står på listen. Nye skjulte fund: ${finds}.`,
    listed: (count) => `På listen (${count})`,
    ourChoice: 'Feltbogs valg',
    ourChoiceHint:
      'De sjældne orkidéer og forstyrrelsesfølsomme ynglefugle, der er mærket Feltbogs valg, er udvalgt af en sprogmodel. Det er ikke en myndigheds liste, så ret den, som du finder bedst.',
    notLoaded: 'Ingen enkelt art har dette navn nu',
    none: 'Ingen arter er følsomme',
    noneHint: 'Steder skjules kun, når ejeren vælger Skjul sted.',
    remove: 'Fjern',
    removeNamed: (name) => `Fjern ${name}`,
    removeText: 'Nye fund vil vise deres præcise sted for alle. Fund, der er skjult nu, forbliver skjult.',
    lift: 'Gør stedet offentligt',
    liftTitle: 'Vis stedet for alle?',
    liftText: 'Alle vil kunne se det præcise sted, tidspunktet, noten, alle kommentarer og observatøren.',
    ownersChoice: 'Ejeren har valgt Skjul sted for dette fund.',
  },
});
