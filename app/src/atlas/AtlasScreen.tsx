import { type SquareNames, squareNames, ZONE_33_LON } from '@feltbog/core/atlas/square-names';
import type { Point } from '@feltbog/core/observations/position';
import { Column, Fact, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { squareBounds, squareShape } from '../maps/geometry.ts';
import { MapView } from '../maps/MapView.tsx';
import { PlaceChooser } from '../maps/PlaceChooser.tsx';
import { usePlace } from '../maps/use-place.ts';
import { atlasMessages } from './messages.ts';
import { ProjectLinks } from './ProjectLinks.tsx';
import { SquareSpeciesList } from './SquareSpeciesList.tsx';

function Square({ point, names: { code, ddkn, mgrs } }: { point: Point; names: SquareNames }) {
  const t = useMessages(atlasMessages);
  return (
    <Column gap="s">
      <Column gap="none">
        <Text variant="label" color="muted">
          {t.square}
        </Text>
        <Text variant="hero" headingLevel={2} selectable>
          {code}
        </Text>
      </Column>
      <MapView label={t.map(code)} frame={squareBounds(code)} pin={point} shapes={[squareShape(code)]} />
      <Column gap="none">
        <Fact label={t.ddkn}>{ddkn}</Fact>
        <Fact label={t.mgrs}>{mgrs}</Fact>
      </Column>
      {point.lon >= ZONE_33_LON && (
        <Text variant="small" color="muted">
          {t.mgrsDiffers}
        </Text>
      )}
    </Column>
  );
}

export function AtlasScreen() {
  const t = useMessages(atlasMessages);
  const place = usePlace();
  const { point } = place;
  const names = point && squareNames(point);
  return (
    <Screen title={t.title} width="wide">
      <Column gap="s">
        <PlaceChooser place={place} />
        {point && names && (
          <SideBySide
            first={
              <>
                <Square point={point} names={names} />
                <ProjectLinks names={names} />
              </>
            }
            second={<SquareSpeciesList code={names.code} />}
          />
        )}
      </Column>
    </Screen>
  );
}
