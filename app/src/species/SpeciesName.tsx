import type { SpeciesSummary } from '@feltbog/core/species/species';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';

export const speciesLabel = ({ danishName, scientificName }: SpeciesSummary) => danishName ?? scientificName;

export function SpeciesName({ species, large }: { species: SpeciesSummary; large?: boolean }) {
  return (
    <Column gap="none" style={{ flexShrink: 1 }}>
      <Text variant={large ? 'title' : 'strong'} italic={!species.danishName}>
        {speciesLabel(species)}
      </Text>
      {species.danishName ? (
        <Text variant={large ? 'body' : 'small'} color="muted" italic>
          {species.scientificName}
        </Text>
      ) : null}
    </Column>
  );
}
