import type { NearbySpecies } from '@feltbog/core/nearby/api';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Badge } from '../design/Badge.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatDate, formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { SpeciesRow } from '../species-pages/SpeciesRow.tsx';
import { nearbyMessages } from './messages.ts';

export function NearbyList({ items }: { items: NearbySpecies[] }) {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  return (
    <Column gap="none">
      {items.map(({ species, count, latestDate, isNewToYou }) => (
        <SpeciesRow key={species.id} species={species}>
          <Row wrap>
            <Text variant="small">
              {t.finds(formatNumber(count, language))}, {t.latest(formatDate(latestDate, language))}
            </Text>
            {isNewToYou && <Badge tone="good" icon={Sparkles} label={t.newToYou} />}
          </Row>
        </SpeciesRow>
      ))}
    </Column>
  );
}
