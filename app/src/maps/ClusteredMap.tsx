import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Point } from '@feltbog/core/observations/position';
import { useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import { formatNumber } from '../language/format.ts';
import { defineMessages, useLanguage, useMessages } from '../language/messages.ts';
import { boundsAround, toPoint, widened } from './geometry.ts';
import { MapView, type MapViewProps } from './MapView.tsx';
import type { MapMarker, MapViewport } from './map-types.ts';

const messages = defineMessages({
  en: { finds: (count: string) => (count === '1' ? '1 find' : `${count} finds`) },
  da: { finds: (count) => `${count} fund` },
});

const MAX_ZOOM = 20;
/** Keeps the markers at the frame's edge whole. */
const MARKER_ROOM = 0.05;
const SAME_PLACE_DEGREES = 0.0003;

export interface MapPoint extends Point {
  /** How many finds it stands for. One by default. */
  count?: number;
  label?: string;
}

interface Props<Item> extends Omit<MapViewProps, 'markers'> {
  /** Keep the same array between renders. */
  points: Item[];
  /** Called with a single point, or with those of a cluster that zooming cannot part. */
  onOpen?(points: Item[]): void;
}

export function ClusteredMap<Item extends MapPoint>({ points, onOpen, frame, onViewportChange, ...map }: Props<Item>) {
  const t = useMessages(messages);
  const language = useLanguage();
  const [viewport, setViewport] = useState<MapViewport>();
  const [zoomed, setZoomed] = useState<{ from: string; to: Bounds }>();
  const frameKey = JSON.stringify(frame);

  const index = useMemo(
    () =>
      new Supercluster<{ item: Item }, { count: number }>({
        radius: 56,
        maxZoom: MAX_ZOOM,
        map: ({ item }) => ({ count: item.count ?? 1 }),
        reduce(sum, { count }) {
          sum.count += count;
        },
      }).load(
        points.map((item) => ({
          type: 'Feature',
          properties: { item },
          geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
        })),
      ),
    [points],
  );

  function open(items: Item[]) {
    const { south, north, west, east } = boundsAround(items, 0);
    const spread = Math.max(north - south, east - west);
    if (onOpen && spread < SAME_PLACE_DEGREES) return onOpen(items);
    // With nothing to part, a tap still zooms in, since the server may then send finer points.
    const shownSpread = (viewport?.bounds ?? frame).north - (viewport?.bounds ?? frame).south;
    setZoomed({ from: frameKey, to: boundsAround(items, Math.max(spread, shownSpread / 4) * 20_000) });
  }

  const { bounds, zoom } = viewport ?? { bounds: frame, zoom: 5 };
  const markers = index
    .getClusters([bounds.west, bounds.south, bounds.east, bounds.north], Math.min(MAX_ZOOM, Math.floor(zoom)))
    .map(({ geometry, properties }): MapMarker => {
      const single = 'item' in properties ? properties.item : undefined;
      const count = 'item' in properties ? (properties.item.count ?? 1) : properties.count;
      const text =
        count < 2
          ? undefined
          : count < 1000
            ? String(count)
            : `${formatNumber(count / 1000, language, count < 10_000 ? 1 : 0)}k`;
      return {
        ...toPoint(geometry.coordinates),
        id: `${geometry.coordinates}:${count}`,
        label: single?.label ?? t.finds(text ?? '1'),
        text,
        onPress: () =>
          open(
            'item' in properties
              ? [properties.item]
              : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
          ),
      };
    });

  function follow(changed: MapViewport) {
    setViewport(changed);
    onViewportChange?.(changed);
  }

  return (
    <MapView
      {...map}
      frame={zoomed?.from === frameKey ? zoomed.to : widened(frame, MARKER_ROOM)}
      markers={markers}
      onViewportChange={follow}
    />
  );
}
