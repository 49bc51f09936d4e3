import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { MaxTextScale, Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { mapColors, radius, space } from '../design/theme.ts';
import { outOfTabOrder } from '../device/focus';
import { useMessages } from '../language/messages.ts';
import type { MapMarker } from './map-types.ts';
import { mapMessages } from './messages.ts';

export const PIN_SIZE = 48;

/** Its tip is at the middle of its lower edge. */
export function PinMark() {
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 48 48">
      <Path
        d="M24 47C17 37 10 30 10 20a14 14 0 0 1 28 0c0 10-7 17-14 27z"
        fill={mapColors.pin}
        stroke={mapColors.marker}
        strokeWidth={2}
      />
      <Circle cx={24} cy={20} r={5} fill={mapColors.marker} />
    </Svg>
  );
}

export function DotMark({ text }: Pick<MapMarker, 'text'>) {
  const size = text ? 34 : 18;
  return (
    <View
      style={{
        minWidth: size,
        height: size,
        paddingHorizontal: text ? 6 : 0,
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: mapColors.onMarker,
        backgroundColor: mapColors.marker,
      }}
    >
      {text ? (
        <MaxTextScale value={1}>
          <Text variant="label" centred style={{ color: mapColors.onMarker }}>
            {text}
          </Text>
        </MaxTextScale>
      ) : null}
    </View>
  );
}

export const MARKER_TARGET = 44;

export function MarkerButton({ marker: { label, text, onPress } }: { marker: MapMarker }) {
  const style = {
    minWidth: MARKER_TARGET,
    minHeight: MARKER_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  if (!onPress)
    return (
      <View role="img" aria-label={label} style={style}>
        <DotMark text={text} />
      </View>
    );
  return (
    <Touchable aria-label={label} onPress={onPress} {...outOfTabOrder} style={style}>
      <DotMark text={text} />
    </Touchable>
  );
}

export function ZoomButtons({ onZoom }: { onZoom(steps: number): void }) {
  const t = useMessages(mapMessages);
  return (
    <Column gap="xs" style={{ position: 'absolute', top: space.s, right: space.s }}>
      <Button kind="onDeep" label={t.zoomIn} icon={Plus} iconOnly onPress={() => onZoom(1)} />
      <Button kind="onDeep" label={t.zoomOut} icon={Minus} iconOnly onPress={() => onZoom(-1)} />
    </Column>
  );
}
