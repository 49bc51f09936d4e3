import type { ListedSpecies } from '@feltbog/core/species/api';
import { View } from 'react-native';
import { useIsDesk } from '../design/theme.ts';
import { SpeciesRow } from './SpeciesRow.tsx';

/** One column on a phone, and two on a desk. */
export function SpeciesGrid({ items }: { items: ListedSpecies[] }) {
  const width = useIsDesk() ? '48%' : '100%';
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'flex-end' }}>
      {items.map((species) => (
        <View key={species.id} style={{ width }}>
          <SpeciesRow species={species} />
        </View>
      ))}
    </View>
  );
}
