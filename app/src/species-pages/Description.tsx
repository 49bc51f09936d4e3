import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import { Section } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { CreditLine } from './CreditLine.tsx';
import { speciesMessages } from './messages.ts';

export function Description({ species: { description, descriptions, descriptionSource } }: { species: SpeciesPage }) {
  const t = useMessages(speciesMessages);
  const inOwnLanguage = descriptions[useLanguage()];
  if (!description || !descriptionSource) return null;
  const { name, link, license, modelWritten } = descriptionSource;
  const origin = modelWritten ? t.modelWritten : `${t.source}: ${[name, license].filter(Boolean).join(', ')}.`;
  return (
    <Section title={t.description}>
      <Text selectable>{inOwnLanguage ?? description}</Text>
      <CreditLine
        text={inOwnLanguage ? origin : `${t.otherLanguage} ${origin}`}
        link={link ? { label: t.readOn, href: link } : undefined}
      />
    </Section>
  );
}
