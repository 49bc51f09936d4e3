import { squareCentre, squareOutline } from '@feltbog/core/atlas/grid';
import type { FindsOverview } from '@feltbog/core/exports/api';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useMessages } from '../language/messages.ts';
import { ClusteredMap, type MapPoint } from '../maps/ClusteredMap.tsx';
import { boundsAround, squareShape, toPoint } from '../maps/geometry.ts';
import { findsMessages } from './messages.ts';
import { useAreaOutline } from './queries.ts';
import type { AddressFilter, FilterChange } from './use-address-filter.ts';

const AREA_MARGIN_M = 500;
const FINDS_MARGIN_M = 8000;

interface Place extends MapPoint {
  findId?: string;
  atlasSquare?: string;
}

interface Props {
  filter: AddressFilter;
  overview: FindsOverview | undefined;
  onChange: FilterChange;
}

export function FindsMap({ filter, overview, onChange }: Props) {
  const t = useMessages(findsMessages);
  const area = useAreaOutline(filter.areaId);
  const municipality = useAreaOutline(filter.municipalityId);
  const places = useMemo(
    (): Place[] => [
      ...(overview?.points ?? []),
      ...(overview?.squares ?? []).map((square) => ({
        ...square,
        ...squareCentre(square.atlasSquare),
        label: t.inSquare(square.atlasSquare),
      })),
    ],
    [overview, t],
  );
  const shapes = useMemo(() => {
    const squares = new Set(
      [filter.atlasSquare ?? [], overview?.squares.map(({ atlasSquare }) => atlasSquare) ?? []].flat(),
    );
    return [...[area, municipality].flatMap((outline) => outline?.polygon ?? []), ...[...squares].map(squareShape)];
  }, [area, municipality, filter.atlasSquare, overview]);

  const bbox = (area ?? municipality)?.bbox;
  const corners = bbox
    ? [bbox.slice(0, 2), bbox.slice(2)].map(toPoint)
    : filter.atlasSquare && squareOutline(filter.atlasSquare);

  function open([place]: Place[]) {
    if (place?.findId) router.push(`/observations/${place.findId}`);
    else onChange({ atlasSquare: place?.atlasSquare });
  }

  return (
    <ClusteredMap
      label={t.map}
      frame={corners ? boundsAround(corners, AREA_MARGIN_M) : boundsAround(places, FINDS_MARGIN_M)}
      points={places}
      shapes={shapes}
      onOpen={open}
    />
  );
}
