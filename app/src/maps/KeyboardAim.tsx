import type { Point } from '@feltbog/core/observations/position';
import { distanceM } from '@feltbog/core/observations/position';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxTextScale, Text } from '../design/Text.tsx';
import { MAX_BAR_TEXT_SCALE, mapColors, radius, space } from '../design/theme.ts';
import { ARROW_DIRECTIONS } from '../device/keys-types.ts';
import { useMessages } from '../language/messages.ts';
import type { MapProps } from './map-types.ts';
import { mapMessages } from './messages.ts';

const STEP = { usual: 48, withShift: 6 };
const ZOOM_STEPS: Record<string, number> = { '+': 1, '=': 1, '-': -1 };

interface Props extends Pick<MapProps, 'markers' | 'onPinChange'> {
  centre(): Point;
  /** In points of the screen. */
  onPan(right: number, down: number): void;
  onZoom(steps: number): void;
}

/** A map's one stop for Tab, however many markers it has. Keys move the map under a cross, and Enter taps there. */
export function KeyboardAim({ markers = [], onPinChange, centre, onPan, onZoom }: Props) {
  const t = useMessages(mapMessages);
  const [hasFocus, setHasFocus] = useState(false);
  const enterHint = onPinChange ? t.enterPlaces : markers.length > 0 && t.enterOpens;
  const hint = [t.keys, enterHint].filter(Boolean).join(' ');

  function tap() {
    const aim = centre();
    if (onPinChange) return onPinChange(aim);
    markers.toSorted((a, b) => distanceM(a, aim) - distanceM(b, aim))[0]?.onPress?.();
  }

  function onKeyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const [arrow, zoom] = [ARROW_DIRECTIONS[event.key], ZOOM_STEPS[event.key]];
    const step = event.shiftKey ? STEP.withShift : STEP.usual;
    if (arrow) onPan(arrow[0] * step, arrow[1] * step);
    else if (zoom) onZoom(zoom);
    else if (event.key === 'Enter') tap();
    else return;
    event.preventDefault();
  }

  return (
    <View
      role="application"
      aria-label={hint}
      tabIndex={0}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onKeyDown={onKeyDown as never}
      style={styles.aim}
    >
      {hasFocus && (
        <MaxTextScale value={MAX_BAR_TEXT_SCALE}>
          <Crosshair color={mapColors.marker} size={32} />
          <Text variant="small" style={styles.hint}>
            {hint}
          </Text>
        </MaxTextScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    bottom: space.s,
    marginHorizontal: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: space.s,
    color: mapColors.onMarker,
    backgroundColor: mapColors.marker,
  },
});
