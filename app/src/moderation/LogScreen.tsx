import { moderationApi } from '@feltbog/core/moderation/api';
import type { LogEntry } from '@feltbog/core/moderation/log';
import { useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { pagedQuery } from '../api/queries.ts';
import { Column } from '../design/layout.tsx';
import { PagedList } from '../design/PagedList.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { space, useColors } from '../design/theme.ts';
import { identificationMessages } from '../identification/messages.ts';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { adminMessages } from './admin-messages.ts';
import { moderationMessages } from './messages.ts';

function LogRow({ entry: { action, actor, byCommandLine, member, detail, createdAt } }: { entry: LogEntry }) {
  const t = useMessages(adminMessages);
  const { formerMember } = useMessages(identificationMessages);
  const translations = new Map(Object.entries({ ...t.roles, ...useMessages(moderationMessages).reasons }));
  const subject = [member?.displayName, detail && (translations.get(detail) ?? detail)].filter(Boolean).join(' · ');
  const who = byCommandLine ? t.commandLine : (actor?.displayName ?? formerMember);
  return (
    <Column gap="none" style={{ paddingVertical: space.s, borderBottomWidth: 1, borderColor: useColors().rule }}>
      <Text variant="strong">{t.actions[action]}</Text>
      {subject ? <Text selectable>{subject}</Text> : null}
      <Text variant="small" color="muted">
        {who} · {formatInstant(createdAt, useLanguage())}
      </Text>
    </Column>
  );
}

export function LogScreen() {
  const t = useMessages(adminMessages);
  const query = useInfiniteQuery(pagedQuery(moderationApi.log, { query: {} }));
  return (
    <Screen title={t.log} onRefresh={query.refetch}>
      <PagedList query={query} empty={<EmptyState icon={ScrollText} title={t.emptyLog} text={t.emptyLogHint} />}>
        {(entries) => (
          <Column gap="none">
            {entries.map((entry) => (
              <LogRow key={entry.id} entry={entry} />
            ))}
          </Column>
        )}
      </PagedList>
    </Screen>
  );
}
