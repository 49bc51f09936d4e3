import { areasApi } from '@feltbog/core/areas/api';
import type { AreaOutline, AreasAt } from '@feltbog/core/areas/area';
import type { Point } from '@feltbog/core/observations/position';
import { useQueries } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column, Panel, Row } from '../design/layout.tsx';
import { designMessages } from '../design/messages.ts';
import { Notice } from '../design/Notice.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { boundsAround, toPoint } from '../maps/geometry.ts';
import { MapView } from '../maps/MapView.tsx';
import { AreaDescription } from './AreaRow.tsx';
import { areaMessages } from './messages.ts';

const NEAREST_DRAWN = 5;
const MARGIN_M = 400;
const OUTLINE_FRESH_MS = 60 * 60_000;

const cornersOf = ({ bbox }: AreaOutline) => [toPoint(bbox), toPoint(bbox.slice(2))];

interface Props {
  point: Point;
  areas: AreasAt;
  /** The area that the map is opened on. */
  openId: string | undefined;
  onClose(): void;
}

export function AreasMap({ point, areas, openId, onClose }: Props) {
  const t = useMessages(areaMessages);
  const { close } = useMessages(designMessages);
  const nearest = areas.nearby.slice(0, NEAREST_DRAWN);
  const ids = openId ? [openId] : [...areas.inside, ...nearest].map(({ id }) => id);
  const queries = useQueries({
    queries: ids.map((id) => ({
      ...routeQuery(areasApi.outline, { params: { id } }),
      staleTime: OUTLINE_FRESH_MS,
      meta: QUIET,
    })),
  });
  const outlines = queries.flatMap(({ data }) => data ?? []);
  const open = openId ? outlines[0] : undefined;
  const reach = nearest.at(-1)?.distanceM;
  const frame =
    open || reach === undefined
      ? boundsAround([point, ...outlines.flatMap(cornersOf)], ids.length > 0 ? MARGIN_M : 10 * MARGIN_M)
      : boundsAround([point], reach + MARGIN_M);
  const closeButton = <Button label={close} icon={X} iconOnly onPress={onClose} />;

  return (
    <Column gap="s">
      {open && (
        <Panel role="status">
          <Row style={{ justifyContent: 'space-between', alignItems: 'flex-start' }}>
            <AreaDescription area={open} explained />
            {closeButton}
          </Row>
        </Panel>
      )}
      {openId && queries[0]?.isError ? (
        <Notice tone="warning" text={t.areaGone}>
          {closeButton}
        </Notice>
      ) : null}
      <MapView
        label={t.map}
        size={useIsDesk() ? 'large' : 'small'}
        frame={frame}
        pin={point}
        shapes={outlines.map(({ polygon }) => polygon)}
      />
    </Column>
  );
}
