import type { Point } from '@feltbog/core/observations/position';
import * as maplibre from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

interface Props extends Point {
  map: maplibre.Map;
  anchor?: 'bottom';
  /** Without one, the child must name itself. */
  label?: string;
  onDragEnd?(point: Point): void;
  children: ReactNode;
}

export function LibreMarker({ map, lat, lon, anchor, label, onDragEnd, children }: Props) {
  const [marker] = useState(() =>
    new maplibre.Marker({ element: document.createElement('div'), anchor }).setLngLat([lon, lat]),
  );
  const dropped = useEffectEvent(() => onDragEnd?.({ lat: marker.getLngLat().lat, lon: marker.getLngLat().lng }));
  const draggable = Boolean(onDragEnd);

  useEffect(() => {
    const subscription = marker
      .addTo(map)
      .setDraggable(draggable)
      .on('dragend', () => dropped());
    const element = marker.getElement();
    element.role = label ? 'img' : null;
    element.ariaLabel = label ?? null;
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map, draggable, label]);

  useEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);

  return createPortal(children, marker.getElement());
}
