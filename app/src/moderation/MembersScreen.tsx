import { ROLES, type Role } from '@feltbog/core/accounts/user';
import { MAX_MEMBER_SEARCH_LENGTH, moderationApi } from '@feltbog/core/moderation/api';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { pagedQuery } from '../api/queries.ts';
import { Choice } from '../design/Choice.tsx';
import { Column } from '../design/layout.tsx';
import { PagedList } from '../design/PagedList.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { TextField } from '../design/TextField.tsx';
import { useMessages } from '../language/messages.ts';
import { adminMessages } from './admin-messages.ts';
import { MemberRow } from './MemberRow.tsx';

export function MembersScreen() {
  const t = useMessages(adminMessages);
  const [q, setQ] = useState(useLocalSearchParams<{ id?: string }>().id ?? '');
  const [only, setOnly] = useState<Role | 'suspended'>();
  const query = useInfiniteQuery({
    ...pagedQuery(moderationApi.members, { query: { q, only } }),
    placeholderData: keepPreviousData,
  });
  const filters = [
    { value: undefined, label: t.all },
    ...ROLES.map((value) => ({ value, label: t.roles[value] })),
    { value: 'suspended' as const, label: t.suspended },
  ];
  return (
    <Screen title={t.members} onRefresh={query.refetch}>
      <TextField
        label={t.search}
        value={q}
        onChangeText={setQ}
        maxLength={MAX_MEMBER_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Choice label={t.show} options={filters} value={only} onChange={setOnly} />
      <PagedList query={query} empty={<EmptyState icon={Users} title={t.noMembers} text={t.noMembersHint} />}>
        {(members) => (
          <Column gap="none">
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </Column>
        )}
      </PagedList>
    </Screen>
  );
}
