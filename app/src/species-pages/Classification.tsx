import type { Localized } from '@feltbog/core/language';
import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import { Column, Fact, Section } from '../design/layout.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { speciesMessages } from './messages.ts';

/** The ranks in between are of use to few. */
const mainRanks: Record<string, Localized> = {
  kingdom: { en: 'Kingdom', da: 'Rige' },
  phylum: { en: 'Phylum', da: 'Række' },
  class: { en: 'Class', da: 'Klasse' },
  order: { en: 'Order', da: 'Orden' },
  family: { en: 'Family', da: 'Familie' },
  genus: { en: 'Genus', da: 'Slægt' },
};

export function Classification({ species: { classification, synonyms } }: { species: SpeciesPage }) {
  const t = useMessages(speciesMessages);
  const language = useLanguage();
  const facts = Object.entries(mainRanks)
    .map(([rank, names]) => ({
      label: names[language],
      value: classification.find((taxon) => taxon.rank === rank)?.name,
    }))
    .concat({ label: t.synonyms, value: synonyms.join(', ') })
    .filter(({ value }) => value);
  if (facts.length === 0) return null;
  return (
    <Section title={t.classification}>
      <Column gap="none">
        {facts.map(({ label, value }) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
      </Column>
    </Section>
  );
}
