import { skipToken, useQuery } from '@tanstack/react-query';
import type { Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect } from 'react';
import { QUIET } from '../api/queries.ts';
import { useInstallation } from '../installation/installation.ts';
import { BASEMAP_LAND, mapStyle } from './libre-style.ts';

async function fetchStyle(url: string): Promise<StyleSpecification> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The map style answered ${response.status}`);
  return response.json();
}

/** Lays the server's basemap over the grey outline, which shows through for as long as tiles are missing. */
export function useBasemap(map: LibreMap | undefined) {
  const url = useInstallation(({ known }) => known?.mapStyleUrl);
  // As a query, the style is shared between maps, and tried again when the signal returns.
  const { data: basemap } = useQuery({
    queryKey: ['basemap', url],
    queryFn: url ? () => fetchStyle(url) : skipToken,
    staleTime: Number.POSITIVE_INFINITY,
    meta: QUIET,
  });

  useEffect(() => {
    if (!map || !basemap) return;
    let lacksTiles = false;
    const showLand = () =>
      map.getLayer(BASEMAP_LAND) && map.setLayoutProperty(BASEMAP_LAND, 'visibility', lacksTiles ? 'none' : 'visible');
    map.setStyle(mapStyle(basemap));
    const subscriptions = [
      map.on('movestart', () => {
        lacksTiles = false;
      }),
      map.on('sourcedata', ({ tile, sourceId }) => tile && sourceId in basemap.sources && showLand()),
      map.on('error', (event) => {
        if (!('tile' in event)) return;
        lacksTiles = true;
        showLand();
      }),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.unsubscribe();
    };
  }, [map, basemap]);
}
