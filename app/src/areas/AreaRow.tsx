import type { AreaKind, AreaSummary, NatureArea } from '@feltbog/core/areas/area';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import Bird from 'lucide-react-native/icons/bird';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shield from 'lucide-react-native/icons/shield';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import { type Glyph, Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { areaMessages } from './messages.ts';

const glyphs: Record<AreaKind, Glyph> = {
  nationalPark: Mountain,
  birdProtection: Bird,
  habitat: Leaf,
  protected: Shield,
  reserve: PawPrint,
  natureSite: Trees,
  ramsar: Droplets,
  paragraph3: Sprout,
  municipality: Landmark,
};

export function AreaDescription({ area: { name, kind }, explained }: { area: AreaSummary; explained: boolean }) {
  const t = useMessages(areaMessages);
  return (
    <Column gap="none" style={{ flexShrink: 1 }}>
      <Text variant="strong">{name}</Text>
      <Text variant={explained ? 'label' : 'small'} color="muted">
        {areaKindNames[kind][useLanguage()]}
      </Text>
      {explained && kind !== 'municipality' && <Text variant="small">{t.explanations[kind]}</Text>}
    </Column>
  );
}

/** An area nearby shows its distance; one that holds the place, what its protection means. */
export function AreaRow({ area, onPress }: { area: NatureArea & { distanceM?: number }; onPress(): void }) {
  const language = useLanguage();
  const { distanceM } = area;
  return (
    <ListRow
      onPress={onPress}
      leading={<Icon glyph={glyphs[area.kind]} color={distanceM === undefined ? 'good' : 'muted'} size={28} />}
      trailing={
        distanceM !== undefined && (
          <Text variant="label" style={{ flexShrink: 0 }}>
            {formatDistance(distanceM, language)}
          </Text>
        )
      }
    >
      <AreaDescription area={area} explained={distanceM === undefined} />
    </ListRow>
  );
}
