import type { Language } from '@feltbog/core/language';
import type { Doubt } from '@feltbog/core/plausibility/doubt';
import { formatDistance, formatNumber } from '../language/format.ts';
import { defineMessages } from '../language/messages.ts';

export const plausibilityMessages = defineMessages({
  en: {
    title: 'Reasons for doubt',
    canStillSave: 'Have a second look. If it is right, just save: unusual finds are valuable.',
    openOther: 'Open the other find',
    labels: {
      season: 'Season',
      range: 'Range',
      count: 'Count',
      accuracy: 'Accuracy',
      duplicate: 'Duplicate?',
      redListed: 'Red-listed',
      rare: 'Rare',
      recognition: 'Uncertain match',
      disputed: 'Disputed',
    },
    season: 'The species is seldom seen at this time of year.',
    range: (distance: string) => `The nearest square where the species is known is ${distance} away.`,
    count: (usual: string) => `The count is unusually high. Nearly all finds are of ${usual} or fewer.`,
    accuracy: (distance: string) => `The position may be off by ${distance}.`,
    duplicate: 'Likely a duplicate: the same observer has reported this species here on the same day.',
    redListed: (category: string) => `The species is red-listed (${category}), and there is no photo.`,
    rare: 'The species is rarely reported, and there is no photo.',
    recognition: 'The species is an uncertain automatic suggestion, which no member has backed.',
    disputed: (name: string) => `A member suggests another species: ${name}.`,
  },
  da: {
    title: 'Grunde til tvivl',
    canStillSave: 'Se efter en ekstra gang. Er det rigtigt, så gem bare: usædvanlige fund er værdifulde.',
    openOther: 'Åbn det andet fund',
    labels: {
      season: 'Årstid',
      range: 'Udbredelse',
      count: 'Antal',
      accuracy: 'Nøjagtighed',
      duplicate: 'Dublet?',
      redListed: 'Rødlistet',
      rare: 'Sjælden',
      recognition: 'Usikker genkendelse',
      disputed: 'Uenighed',
    },
    season: 'Arten ses sjældent på denne tid af året.',
    range: (distance) => `Det nærmeste kvadrat, hvor arten er kendt, ligger ${distance} væk.`,
    count: (usual) => `Antallet er usædvanligt højt. Næsten alle fund er på ${usual} eller færre.`,
    accuracy: (distance) => `Positionen kan være ${distance} forkert.`,
    duplicate: 'Sandsynligvis en dublet: samme observatør har indberettet arten her samme dag.',
    redListed: (category) => `Arten er rødlistet (${category}), og der er intet foto.`,
    rare: 'Arten indberettes sjældent, og der er intet foto.',
    recognition: 'Arten er et usikkert automatisk forslag, som ingen medlemmer har bakket op.',
    disputed: (name) => `Et medlem foreslår en anden art: ${name}.`,
  },
});

export function doubtText(doubt: Doubt, language: Language): string {
  const t = plausibilityMessages[language];
  switch (doubt.kind) {
    case 'range':
      return t.range(formatDistance(doubt.distanceKm * 1000, language));
    case 'count':
      return t.count(formatNumber(doubt.usualMax, language));
    case 'accuracy':
      return t.accuracy(formatDistance(doubt.accuracyM, language));
    case 'redListed':
      return t.redListed(doubt.category);
    case 'disputed':
      return t.disputed(doubt.suggestedName);
    default:
      return t[doubt.kind];
  }
}
