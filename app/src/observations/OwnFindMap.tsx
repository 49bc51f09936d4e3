import { observationsApi } from '@feltbog/core/observations/api';
import type { OwnFindFilter, OwnFindPoint } from '@feltbog/core/observations/own-finds';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Column, Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { ClusteredMap } from '../maps/ClusteredMap.tsx';
import { boundsAround } from '../maps/geometry.ts';
import { useStreetMarginM } from '../maps/use-street-margin.ts';
import { FindRow } from './FindRow.tsx';
import { observationMessages } from './messages.ts';
import { useFind } from './use-find.ts';
import type { OwnFinds } from './use-own-finds.ts';

const MAX_LISTED = 10;

function FindRowById({ id }: { id: string }) {
  const { data } = useFind(id);
  return data ? <FindRow find={data} /> : null;
}

/** All the finds that match, or without the server those that the list has. */
export function OwnFindMap({ filter, finds: { unsent, sent, queuedIds } }: { filter: OwnFindFilter; finds: OwnFinds }) {
  const t = useMessages(observationMessages);
  const language = useLanguage();
  const marginM = useStreetMarginM();
  const [opened, setOpened] = useState<OwnFindPoint[]>([]);
  const { data } = useQuery({ ...routeQuery(observationsApi.minePoints, { query: filter }), meta: QUIET });
  const points = useMemo(
    () =>
      [...unsent.map(({ find }) => find), ...(data?.items.filter(({ id }) => !queuedIds.has(id)) ?? sent)].map(
        ({ id, lat, lon }) => ({ id, lat, lon }),
      ),
    [data, unsent, sent, queuedIds],
  );

  function open(here: OwnFindPoint[]) {
    if (here.length === 1) router.push(`/observations/${here[0]?.id}`);
    else setOpened(here);
  }

  return (
    <Column>
      <ClusteredMap label={t.ownMap} size="large" frame={boundsAround(points, marginM)} points={points} onOpen={open} />
      {data?.nextCursor ? <Notice text={t.latestOnMap(formatNumber(data.items.length, language))} /> : null}
      {opened.length > 0 && (
        <Section title={t.findsHere}>
          {opened.slice(0, MAX_LISTED).map(({ id }) => (
            <FindRowById key={id} id={id} />
          ))}
          {opened.length > MAX_LISTED && <Text color="muted">{t.moreHere(opened.length - MAX_LISTED)}</Text>}
        </Section>
      )}
    </Column>
  );
}
