import type { MultiPolygon, Polygon } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mapColors } from '../design/theme.ts';
import { hasKeys } from '../device/keys';
import { denmarkOutline } from './denmark.ts';
import { partsOf, toPoint, zoomOf } from './geometry.ts';
import { KeyboardAim } from './KeyboardAim.tsx';
import type { MapProps } from './map-types.ts';
import { MARKER_TARGET, MarkerButton, PIN_SIZE, PinMark, ZoomButtons } from './marks.tsx';
import { type Camera, cameraFor, fromScreen, toScreen, visibleBounds } from './outline-camera.ts';

const TAP_TOLERANCE = 6;

/** A grey map of Denmark's coast, for when no real map can be drawn. */
export function OutlineMap({ label, frame, pin, onPinChange, shapes = [], markers = [], onViewportChange }: MapProps) {
  const [size, setSize] = useState({ width: 320, height: 240 });
  const frameKey = JSON.stringify(frame);
  const [moved, setMoved] = useState<{ frameKey: string; camera: Camera }>();
  const camera = moved?.frameKey === frameKey ? moved.camera : cameraFor(frame, size);
  const moveTo = (camera: Camera) => setMoved({ frameKey, camera });
  const pan = (from: Camera, right: number, down: number) =>
    moveTo({ ...from, ...fromScreen(from, size, size.width / 2 + right, size.height / 2 + down) });
  const zoom = (steps: number) => moveTo({ ...camera, pointsPerDegree: camera.pointsPerDegree * 2 ** steps });
  const pinAt = pin && toScreen(camera, size, pin);
  const gesture = useRef({ pageX: 0, pageY: 0, x: 0, y: 0, camera, dragsPin: false, travelled: false });

  const reportViewport = useEffectEvent((bounds: ReturnType<typeof visibleBounds>) =>
    onViewportChange?.({ bounds, zoom: zoomOf(bounds, size.width) }),
  );
  const { south, north, west, east } = visibleBounds(camera, size);
  useEffect(() => {
    const settled = setTimeout(() => reportViewport({ south, north, west, east }), 150);
    return () => clearTimeout(settled);
  }, [south, north, west, east]);

  function start({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    const grabbed =
      onPinChange && pinAt && Math.hypot(pinAt.x - locationX, pinAt.y - PIN_SIZE / 2 - locationY) < PIN_SIZE / 2
        ? pinAt
        : undefined;
    gesture.current = {
      pageX,
      pageY,
      ...(grabbed ?? { x: locationX, y: locationY }),
      camera,
      dragsPin: Boolean(grabbed),
      travelled: false,
    };
    // Keeps Android's scroll view from taking the drag.
    return true;
  }

  function drag({ nativeEvent }: GestureResponderEvent) {
    const from = gesture.current;
    const dx = nativeEvent.pageX - from.pageX;
    const dy = nativeEvent.pageY - from.pageY;
    from.travelled ||= Math.hypot(dx, dy) > TAP_TOLERANCE;
    if (!from.travelled) return;
    if (from.dragsPin) onPinChange?.(fromScreen(camera, size, from.x + dx, from.y + dy));
    else pan(from.camera, -dx, -dy);
  }

  function release() {
    const { travelled, dragsPin, x, y } = gesture.current;
    if (!travelled && !dragsPin) onPinChange?.(fromScreen(camera, size, x, y));
  }

  const pathOf = (shape: Polygon | MultiPolygon) =>
    partsOf(shape)
      .flat()
      .map(
        (ring) =>
          `M${ring
            .map((position) => toScreen(camera, size, toPoint(position)))
            .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
            .join('L')}Z`,
      )
      .join('');

  return (
    <View
      style={{ flex: 1, backgroundColor: mapColors.sea }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Svg width={size.width} height={size.height}>
        <Path d={pathOf(denmarkOutline)} fill={mapColors.land} stroke={mapColors.coast} />
        <Path
          d={shapes.map(pathOf).join('')}
          fillRule="evenodd"
          fill={mapColors.shape}
          fillOpacity={0.15}
          stroke={mapColors.shape}
          strokeWidth={2}
        />
      </Svg>
      {pinAt && (
        <View style={{ position: 'absolute', left: pinAt.x - PIN_SIZE / 2, top: pinAt.y - PIN_SIZE }}>
          <PinMark />
        </View>
      )}
      <View
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={start}
        onResponderMove={drag}
        onResponderRelease={release}
      />
      {markers.map((marker) => {
        const { x, y } = toScreen(camera, size, marker);
        return (
          <View
            key={marker.id}
            style={{ position: 'absolute', left: x - MARKER_TARGET / 2, top: y - MARKER_TARGET / 2 }}
          >
            <MarkerButton marker={marker} />
          </View>
        );
      })}
      {hasKeys && (
        <KeyboardAim
          markers={markers}
          onPinChange={onPinChange}
          centre={() => ({ lat: camera.lat, lon: camera.lon })}
          onPan={(right, down) => pan(camera, right, down)}
          onZoom={zoom}
        />
      )}
      <ZoomButtons onZoom={zoom} />
    </View>
  );
}
