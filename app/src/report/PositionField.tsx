import { atlasSquare } from '@feltbog/core/atlas/grid';
import { GOOD_ACCURACY_M, isInDenmark, type Point, type Position } from '@feltbog/core/observations/position';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Field } from '../design/Field.tsx';
import { Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { CoordinateFields } from '../maps/CoordinateFields.tsx';
import { boundsAround, circleShape } from '../maps/geometry.ts';
import { MapView } from '../maps/MapView.tsx';
import { useLocation } from '../maps/use-location.ts';
import { useStreetMarginM } from '../maps/use-street-margin.ts';
import { observationMessages } from '../observations/messages.ts';
import { reportMessages } from './messages.ts';

const RADII_M = [10, 25, 100, 500, 1000];
const DEFAULT_RADIUS_M = 25;

interface Props {
  value: Position | null;
  onChange(position: Position | null): void;
  error?: string;
}

/** Follows the GPS if it starts without a position, until the member places the pin. */
export function PositionField({ value, onChange, error }: Props) {
  const t = useMessages(reportMessages);
  const labels = useMessages(observationMessages);
  const language = useLanguage();
  const [following, setFollowing] = useState(value === null);
  const [typing, setTyping] = useState(false);
  // Dragging the pin must not move the map under the finger, so the map has a centre of its own.
  const [centre, setCentre] = useState<Point | null>(value);
  const { fix, failure } = useLocation(following);

  const takeFix = useEffectEvent((position: Position) => {
    onChange(position);
    setCentre(position);
  });
  useEffect(() => {
    if (fix && following) takeFix({ lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, positionSource: 'gps' });
  }, [fix, following]);

  function place(point: Point | null) {
    setFollowing(false);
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

  const summary = value && [
    `± ${formatDistance(value.accuracyM, language)}`,
    labels.sources[value.positionSource],
    isInDenmark(value) && atlasSquare(value),
  ];
  return (
    <Field
      label={labels.position}
      hint={value ? t.dragHint : undefined}
      error={value && !isInDenmark(value) ? 'outside_denmark' : error}
    >
      <MapView
        label={t.map}
        frame={boundsAround(centre ? [centre] : [], useStreetMarginM())}
        pin={value}
        onPinChange={place}
        shapes={value ? [circleShape(value, value.accuracyM)] : []}
      />
      {summary && <Text variant="strong">{summary.filter(Boolean).join(' · ')}</Text>}
      {following && !fix && <Notice tone={failure ? 'warning' : 'neutral'} text={t[failure ?? 'locating']} />}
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
        {!following && <Button kind="plain" label={t.useGps} icon={LocateFixed} onPress={() => setFollowing(true)} />}
        {!typing && <Button kind="plain" label={t.typeCoordinates} icon={Keyboard} onPress={() => setTyping(true)} />}
      </Row>
    </Field>
  );
}
