import type { Observation } from '@feltbog/core/observations/observation';
import { useMessages } from '../language/messages.ts';
import { boundsAround, circleShape, squareBounds, squareShape } from '../maps/geometry.ts';
import { MapView } from '../maps/MapView.tsx';
import { useStreetMarginM } from '../maps/use-street-margin.ts';
import { observationMessages } from './messages.ts';

export function FindMap({ find }: { find: Observation }) {
  const label = useMessages(observationMessages).map;
  const marginM = useStreetMarginM();
  if (find.view !== 'exact')
    return <MapView label={label} frame={squareBounds(find.atlasSquare)} shapes={[squareShape(find.atlasSquare)]} />;
  const accuracyM = find.accuracyM ?? 0;
  return (
    <MapView
      label={label}
      frame={boundsAround([find], marginM + accuracyM)}
      pin={find}
      shapes={[circleShape(find, accuracyM)]}
    />
  );
}
