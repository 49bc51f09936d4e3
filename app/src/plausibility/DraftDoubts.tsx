import { DraftQuery, plausibilityApi } from '@feltbog/core/plausibility/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { QUIET, routeQuery, useIsOnline } from '../api/queries.ts';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { parseNumber } from '../language/format.ts';
import { useMessages } from '../language/messages.ts';
import type { Draft } from '../report/draft.ts';
import { DoubtList } from './DoubtList.tsx';
import { plausibilityMessages } from './messages.ts';

const SETTLE_MS = 400;

/** About 10 m, so that a wandering GPS fix seldom asks again. */
const rounded = (degrees?: number) => degrees && Number(degrees.toFixed(4));

// The accuracy is left out, since the position field warns of it already.
function questionOf(findId: string, { species, position, observedAt, count, lifeStage, photoIds }: Draft) {
  const { success, output } = v.safeParse(DraftQuery, {
    findId,
    speciesId: species?.id,
    observedAt,
    lat: rounded(position?.lat),
    lon: rounded(position?.lon),
    count: parseNumber(count) || undefined,
    lifeStage: lifeStage ?? undefined,
    photoCount: photoIds.length,
  });
  return success ? output : undefined;
}

function Answer({ query }: { query: v.InferOutput<typeof DraftQuery> }) {
  const t = useMessages(plausibilityMessages);
  const question = JSON.stringify(query);
  const [asked, setAsked] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(setAsked, SETTLE_MS, question);
    return () => clearTimeout(timer);
  }, [question]);
  const { data } = useQuery({
    ...routeQuery(plausibilityApi.ofDraft, { query }),
    enabled: asked === question,
    placeholderData: keepPreviousData,
    meta: QUIET,
  });
  if (!data?.items.length) return null;
  return (
    <Column gap="s">
      <DoubtList doubts={data.items} />
      <Text variant="small" color="muted">
        {t.canStillSave}
      </Text>
    </Column>
  );
}

/** Advice on the Report form. It is silent offline and on any failure, and Save never waits for it. */
export function DraftDoubts({ findId, draft }: { findId: string; draft: Draft }) {
  const query = questionOf(findId, draft);
  return useIsOnline() && query ? <Answer key={query.speciesId} query={query} /> : null;
}
