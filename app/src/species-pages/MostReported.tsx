import { speciesApi } from '@feltbog/core/species/api';
import type { GroupId } from '@feltbog/core/species/groups';
import { useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Section } from '../design/layout.tsx';
import { StaleNotice } from '../design/StaleNotice.tsx';
import { EmptyState, Loading } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { searchMessages } from './messages.ts';
import { SpeciesGrid } from './SpeciesGrid.tsx';

/** What Search shows before anything is typed. */
export function MostReported({ groupId }: { groupId?: GroupId }) {
  const t = useMessages(searchMessages);
  const query = useQuery({ ...routeQuery(speciesApi.mostReported, { query: { groupId } }), meta: QUIET });
  if (query.isPending) return <Loading />;
  return (
    <>
      <StaleNotice query={query} />
      {query.data?.items.length ? (
        <Section title={t.mostReported}>
          <SpeciesGrid items={query.data.items} />
        </Section>
      ) : (
        <EmptyState icon={Search} title={t.prompt} text={t.promptHint} />
      )}
    </>
  );
}
