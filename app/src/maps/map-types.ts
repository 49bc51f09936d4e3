import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Point } from '@feltbog/core/observations/position';
import type { MultiPolygon, Polygon } from 'geojson';

export interface MapMarker extends Point {
  id: string;
  /** For screen readers. */
  label: string;
  /** Drawn inside the marker, such as the size of a cluster. */
  text?: string;
  onPress?(): void;
}

export interface MapViewport {
  bounds: Bounds;
  /** Web Mercator zoom, where the world is 512 points wide at 0. */
  zoom: number;
}

export interface MapProps {
  label: string;
  /** What to show. The map moves only when these numbers change, so the user can pan in between. */
  frame: Bounds;
  pin?: Point | null;
  /** Lets the user drag the pin, or tap to place it. */
  onPinChange?(point: Point): void;
  shapes?: (Polygon | MultiPolygon)[];
  markers?: MapMarker[];
  onViewportChange?(viewport: MapViewport): void;
}
