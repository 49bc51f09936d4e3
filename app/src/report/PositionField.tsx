import { atlasSquare } from '@feltbog/core/atlas/grid';
import { GOOD_ACCURACY_M, isInDenmark, type Point, type Position } from '@feltbog/core/observations/position';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Field } from '../design/Field.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import type { Fix } from '../device/location-types.ts';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { CoordinateFields } from '../maps/CoordinateFields.tsx';
import { boundsAround, circleShape } from '../maps/geometry.ts';
import { MapView } from '../maps/MapView.tsx';
import { useStreetMarginM } from '../maps/use-street-margin.ts';
import { observationMessages } from '../observations/messages.ts';
import { reportMessages } from './messages.ts';
import type { GpsPosition } from './use-gps-position.ts';

const RADII_M = [10, 25, 100, 500, 1000];
const DEFAULT_RADIUS_M = 25;

interface Props {
  value: Position | null;
  onChange(position: Position | null): void;
  error?: string;
  gps: GpsPosition;
}

export function PositionField({ value, onChange, error, gps }: Props) {
  const t = useMessages(reportMessages);
  const labels = useMessages(observationMessages);
  const language = useLanguage();
  const [typing, setTyping] = useState(false);
  // Dragging the pin must not move the map under the finger, so the map has a centre of its own.
  const [centre, setCentre] = useState<Point | null>(value);
  if (value && value.positionSource !== 'hand' && (value.lat !== centre?.lat || value.lon !== centre.lon))
    setCentre(value);

  function place(point: Point | null) {
    gps.stop();
    onChange(
      point && {
        ...point,
        accuracyM: value?.positionSource === 'hand' ? value.accuracyM : DEFAULT_RADIUS_M,
        positionSource: 'hand',
      },
    );
  }

  function enter(point: Point | null) {
    place(point);
    if (point && isInDenmark(point)) setCentre(point);
  }

  const { oldFix } = gps;
  function takeOldFix({ lat, lon, accuracyM }: Fix) {
    gps.stop();
    onChange({ lat, lon, accuracyM, positionSource: 'gps' });
  }

  const summary = value && [
    `± ${formatDistance(value.accuracyM, language)}`,
    labels.sources[value.positionSource],
    isInDenmark(value) && atlasSquare(value),
  ];
  return (
    <Field label={labels.position} error={value && !isInDenmark(value) ? 'outside_denmark' : error}>
      <MapView
        label={t.map}
        frame={boundsAround(centre ? [centre] : [], useStreetMarginM())}
        pin={value}
        onPinChange={place}
        shapes={value ? [circleShape(value, value.accuracyM)] : []}
      />
      {summary && (
        <Column gap="none">
          <Text variant="strong">{summary.filter(Boolean).join(' · ')}</Text>
          <Text variant="small" color="muted">
            {t.dragHint}
          </Text>
        </Column>
      )}
      {gps.status && (
        <Notice tone={gps.status === 'locating' ? 'neutral' : 'warning'} text={t[gps.status]}>
          {oldFix && <Button label={t.useOldFix} onPress={() => takeOldFix(oldFix)} />}
        </Notice>
      )}
      {value?.positionSource === 'gps' && value.accuracyM > GOOD_ACCURACY_M && (
        <Notice tone="warning" text={t.poorAccuracy} />
      )}
      {value?.positionSource === 'hand' && (
        <Choice
          label={t.radius}
          options={RADII_M.map((radius) => ({ value: radius, label: formatDistance(radius, language) }))}
          value={value.accuracyM}
          onChange={(accuracyM) => onChange({ ...value, accuracyM })}
        />
      )}
      {typing && <CoordinateFields value={value} onChange={enter} />}
      <Row wrap>
        {!gps.isLive && <Button kind="plain" label={t.useGps} icon={LocateFixed} onPress={gps.follow} />}
        {!typing && <Button kind="plain" label={t.typeCoordinates} icon={Keyboard} onPress={() => setTyping(true)} />}
      </Row>
    </Field>
  );
}
