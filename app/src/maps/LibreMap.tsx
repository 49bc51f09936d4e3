import { toPoint } from './geometry.ts';
import { KeyboardAim } from './KeyboardAim.tsx';
import 'maplibre-gl/dist/maplibre-gl.css';
import * as maplibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../language/messages.ts';
import { LibreMarker } from './LibreMarker.tsx';
import { mapStyle, SHAPES_SOURCE } from './libre-style.ts';
import type { MapProps } from './map-types.ts';
import { MarkerButton, PinMark, ZoomButtons } from './marks.tsx';
import { mapMessages } from './messages.ts';
import { useBasemap } from './use-basemap.ts';

// Metro does not bundle workers, so the build copies this one.
maplibre.setWorkerUrl(`/maplibre/worker-${maplibre.getVersion()}.mjs`);

export default function LibreMap({
  label,
  frame,
  pin,
  onPinChange,
  shapes = [],
  markers = [],
  onViewportChange,
}: MapProps) {
  const t = useMessages(mapMessages);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<maplibre.Map>();
  const { south, north, west, east } = frame;

  const showShapes = (target: maplibre.Map) =>
    void target
      .getSource<maplibre.GeoJSONSource>(SHAPES_SOURCE)
      ?.setData({ type: 'GeometryCollection', geometries: shapes });
  const onStyleLoad = useEffectEvent(showShapes);
  const onClick = useEffectEvent(({ lngLat, originalEvent, target }: maplibre.MapMouseEvent) => {
    if (originalEvent.target === target.getCanvas()) onPinChange?.({ lat: lngLat.lat, lon: lngLat.lng });
  });
  const onMoveEnd = useEffectEvent((target: maplibre.Map) => {
    const bounds = target.getBounds();
    onViewportChange?.({
      bounds: { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() },
      zoom: target.getZoom(),
    });
  });
  const createMap = useEffectEvent(
    () =>
      new maplibre.Map({
        container: container.current as HTMLDivElement,
        style: mapStyle(),
        bounds: [west, south, east, north],
        maxZoom: 19,
        dragRotate: false,
        touchPitch: false,
        // A map inside a scrolling page must let the page scroll.
        cooperativeGestures: true,
        attributionControl: { compact: true },
        locale: {
          'Map.Title': label,
          'CooperativeGesturesHandler.MobileHelpText': t.twoFingers,
          'CooperativeGesturesHandler.WindowsHelpText': t.scrollWith('Ctrl'),
          'CooperativeGesturesHandler.MacHelpText': t.scrollWith('⌘'),
        },
      }),
  );

  useEffect(() => {
    const created = createMap();
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.getCanvas().tabIndex = -1;
    created.on('click', (event) => onClick(event));
    created.on('moveend', () => onMoveEnd(created));
    created.on('styledata', () => onStyleLoad(created));
    // Missing tiles are expected in the field, and leave the grey outline showing.
    created.on('error', () => {});
    setMap(created);
    return () => created.remove();
  }, []);

  useBasemap(map);

  useEffect(() => void map?.fitBounds([west, south, east, north], { animate: false }), [map, south, north, west, east]);

  useEffect(() => map && showShapes(map));

  return (
    <View style={{ flex: 1 }}>
      <div ref={container} style={{ flex: 1 }} />
      {map &&
        markers.map((marker) => (
          <LibreMarker key={marker.id} map={map} lat={marker.lat} lon={marker.lon}>
            <MarkerButton marker={marker} />
          </LibreMarker>
        ))}
      {map && pin && (
        <LibreMarker map={map} lat={pin.lat} lon={pin.lon} anchor="bottom" label={t.pin} onDragEnd={onPinChange}>
          <View>
            <PinMark />
          </View>
        </LibreMarker>
      )}
      {map && (
        <KeyboardAim
          markers={markers}
          onPinChange={onPinChange}
          centre={() => toPoint(map.getCenter().toArray())}
          onPan={(right, down) => map.panBy([right, down], { animate: false })}
          onZoom={(steps) => map.setZoom(map.getZoom() + steps)}
        />
      )}
      <ZoomButtons onZoom={(steps) => map?.zoomTo(map.getZoom() + steps)} />
    </View>
  );
}
