import { isInDenmark, type Point } from '@feltbog/core/observations/position';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { FieldError } from '../design/Field.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { defineMessages, useMessages } from '../language/messages.ts';
import { CoordinateFields, formatPoint } from './CoordinateFields.tsx';
import { boundsAround } from './geometry.ts';
import { MapView } from './MapView.tsx';
import type { Place } from './use-place.ts';

const messages = defineMessages({
  en: {
    choose: 'Choose a place',
    use: 'Use this place',
    useMine: 'Use my position',
    here: 'Your position',
    map: 'Map for choosing a place',
    locating: 'Finding your position…',
    denied:
      'This screen needs a place, and Feltbog may not use your location. Allow it in the device’s settings, or choose a place.',
    unavailable: 'The device cannot find its position. Choose a place instead.',
    abroad: 'You are outside Denmark. Choose a place in Denmark.',
  },
  da: {
    choose: 'Vælg et sted',
    use: 'Brug dette sted',
    useMine: 'Brug min position',
    here: 'Din position',
    map: 'Kort til at vælge et sted',
    locating: 'Finder din position…',
    denied:
      'Siden skal bruge et sted, og Feltbog har ikke adgang til din position. Giv adgang i enhedens indstillinger, eller vælg et sted.',
    unavailable: 'Enheden kan ikke finde sin position. Vælg et sted i stedet.',
    abroad: 'Du er uden for Danmark. Vælg et sted i Danmark.',
  },
});

function PlaceSheet({ place, onClose }: { place: Place; onClose(): void }) {
  const t = useMessages(messages);
  const [point, setPoint] = useState<Point | null>(place.point ?? null);
  const [frame] = useState(() => boundsAround(place.point ? [place.point] : [], 40_000));

  function confirm() {
    place.choose(point);
    onClose();
  }

  return (
    <Sheet title={t.choose} onClose={onClose}>
      <MapView label={t.map} frame={frame} pin={point} onPinChange={setPoint} />
      <CoordinateFields value={point} onChange={setPoint} />
      <FieldError code={point && !isInDenmark(point) ? 'outside_denmark' : undefined} />
      <Button kind="main" label={t.use} disabled={!point || !isInDenmark(point)} onPress={confirm} />
    </Sheet>
  );
}

/** Says which place a screen is about, or why there is none, and lets the user choose another. */
export function PlaceChooser({ place }: { place: Place }) {
  const t = useMessages(messages);
  const [choosing, setChoosing] = useState(false);
  const { point, isChosen, trouble } = place;
  return (
    <Column gap="xs">
      {!point && <Notice tone={trouble ? 'warning' : 'neutral'} text={t[trouble ?? 'locating']} />}
      <Row wrap>
        {point && (
          <Text variant="label" color="muted">
            {isChosen ? formatPoint(point) : t.here}
          </Text>
        )}
        <Button kind={trouble ? 'main' : 'plain'} label={t.choose} icon={MapPin} onPress={() => setChoosing(true)} />
        {isChosen && <Button kind="plain" label={t.useMine} icon={LocateFixed} onPress={() => place.choose(null)} />}
      </Row>
      {choosing && <PlaceSheet place={place} onClose={() => setChoosing(false)} />}
    </Column>
  );
}
