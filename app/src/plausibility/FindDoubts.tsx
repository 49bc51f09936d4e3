import type { ExactObservation } from '@feltbog/core/observations/observation';
import { plausibilityApi } from '@feltbog/core/plausibility/api';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Section } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { DoubtList } from './DoubtList.tsx';
import { plausibilityMessages } from './messages.ts';

/** For the owner and reviewers. */
export function FindDoubts({ find: { id } }: { find: ExactObservation }) {
  const t = useMessages(plausibilityMessages);
  const { data } = useQuery({ ...routeQuery(plausibilityApi.ofFind, { params: { id } }), meta: QUIET });
  if (!data?.items.length) return null;
  return (
    <Section title={t.title}>
      <DoubtList doubts={data.items} />
    </Section>
  );
}
