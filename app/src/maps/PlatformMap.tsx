import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Point } from '@feltbog/core/observations/position';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import NativeMap, { type LatLng, Marker, Polygon, type Region } from 'react-native-maps';
import { useIsOnline } from '../api/queries.ts';
import { mapColors } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { denmarkOutline } from './denmark.ts';
import { partsOf, toPoint, zoomOf } from './geometry.ts';
import type { MapProps } from './map-types.ts';
import { DotMark } from './marks.tsx';
import { mapMessages } from './messages.ts';
import { OutlineMap } from './OutlineMap.tsx';

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

const toRegion = ({ south, north, west, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

function polygons(shapes: NonNullable<MapProps['shapes']>, strokeColor: string, fillColor: string) {
  return shapes.flatMap(partsOf).map((rings) => {
    const [outer = [], ...holes] = rings.map((ring) => ring.map((position) => toLatLng(toPoint(position))));
    return (
      <Polygon
        key={String(rings[0]?.slice(0, 3))}
        coordinates={outer}
        holes={holes}
        strokeColor={strokeColor}
        strokeWidth={2}
        fillColor={fillColor}
      />
    );
  });
}

function PhoneMap({ label, frame, pin, onPinChange, shapes = [], markers = [], onViewportChange }: MapProps) {
  const t = useMessages(mapMessages);
  const map = useRef<NativeMap>(null);
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { south, north, west, east } = frame;
  // Android drops a move that comes before the map is ready, as the first GPS fix often does.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion({ south, north, west, east }));
  }, [isReady, south, north, west, east]);

  const placePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPinChange?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  const reportViewport = (bounds: Bounds) => onViewportChange?.({ bounds, zoom: zoomOf(bounds, width) });
  return (
    <NativeMap
      ref={map}
      style={{ flex: 1 }}
      accessibilityLabel={label}
      initialRegion={toRegion(frame)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && placePin(event)}
      onMapReady={() => {
        setIsReady(true);
        reportViewport(frame);
      }}
      onRegionChangeComplete={(region) => reportViewport(toBounds(region))}
    >
      {!isOnline && polygons([denmarkOutline], mapColors.coast, 'transparent')}
      {polygons(shapes, mapColors.shape, `${mapColors.shape}26`)}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          <DotMark text={marker.text} />
        </Marker>
      ))}
      {pin && (
        <Marker
          coordinate={toLatLng(pin)}
          accessibilityLabel={t.pin}
          pinColor={mapColors.pin}
          draggable={Boolean(onPinChange)}
          onDragEnd={placePin}
        />
      )}
    </NativeMap>
  );
}

// An Android build without a Google Maps key crashes when it draws the map. Expo Go brings its own key.
const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey && !Constants.expoVersion;

export const PlatformMap = lacksKey ? OutlineMap : PhoneMap;
