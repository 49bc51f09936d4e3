import { AREA_TYPES, type AreasAt, type NearbyArea } from '@feltbog/core/areas/area';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Column, Section } from '../design/layout.tsx';
import { designMessages } from '../design/messages.ts';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { AreaRow } from './AreaRow.tsx';
import { areaMessages } from './messages.ts';

const NEARBY_AT_A_TIME = 10;
const PROTECTIVE_TYPES = AREA_TYPES.filter((type) => type !== 'natureSite');

export const isProtected = ({ inside }: AreasAt) => inside.some(({ type }) => type !== 'natureSite');

interface VerdictProps {
  areas: AreasAt;
  isChosenPlace: boolean;
  onOpen(id: string): void;
}

/** Which areas hold the place, and how far the server can tell. */
export function AreaVerdict({ areas, isChosenPlace, onOpen }: VerdictProps) {
  const t = useMessages(areaMessages);
  const language = useLanguage();
  const missing = PROTECTIVE_TYPES.filter((type) => areas.missingTypes.includes(type));
  const knowsNothing = missing.length === PROTECTIVE_TYPES.length && !isProtected(areas);
  const missingNames = missing.map((type) => areaKindNames[type][language].toLowerCase()).join(', ');
  return (
    <Column>
      {areas.inside.length > 0 && (
        <Section title={isChosenPlace ? t.placeIsIn : t.youAreIn}>
          <Column gap="none">
            {areas.inside.map((area) => (
              <AreaRow key={area.id} area={area} onPress={() => onOpen(area.id)} />
            ))}
          </Column>
        </Section>
      )}
      {!isProtected(areas) && !knowsNothing && (
        <Text variant="strong" role="status">
          {missing.length > 0 ? t.outsideLoaded : t.outside}
        </Text>
      )}
      {missing.length > 0 && (
        <Notice tone="warning" text={knowsNothing ? t.nothingLoaded : t.notLoaded(missingNames)} />
      )}
    </Column>
  );
}

export function NearbyAreas({ nearby, onOpen }: { nearby: NearbyArea[]; onOpen(id: string): void }) {
  const t = useMessages(areaMessages);
  const { showMore } = useMessages(designMessages);
  const [shown, setShown] = useState(NEARBY_AT_A_TIME);
  return (
    <Section title={t.nearby}>
      {nearby.length === 0 && <Text color="muted">{t.noneNearby}</Text>}
      <Column gap="none">
        {nearby.slice(0, shown).map((area) => (
          <AreaRow key={area.id} area={area} onPress={() => onOpen(area.id)} />
        ))}
      </Column>
      {shown < nearby.length && <Button label={showMore} onPress={() => setShown(shown + NEARBY_AT_A_TIME)} />}
    </Section>
  );
}
