import { moderationApi } from '@feltbog/core/moderation/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { pagedQuery } from '../api/queries.ts';
import { PagedList } from '../design/PagedList.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { adminMessages } from './admin-messages.ts';
import { FlagCard } from './FlagCard.tsx';

export function FlagsScreen() {
  const t = useMessages(adminMessages);
  const query = useInfiniteQuery(pagedQuery(moderationApi.flags, { query: {} }));
  return (
    <Screen title={t.flags} onRefresh={query.refetch}>
      <PagedList query={query} empty={<EmptyState icon={Flag} title={t.noFlags} text={t.noFlagsHint} />}>
        {(flags) => flags.map((flag) => <FlagCard key={flag.id} flag={flag} />)}
      </PagedList>
    </Screen>
  );
}
