import { ROLES, type Role } from '@feltbog/core/accounts/user';
import { type ManagedMember, moderationApi } from '@feltbog/core/moderation/api';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useUser } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Checkbox } from '../design/Checkbox.tsx';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Panel, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { ResetLinkButton } from '../profile/ResetLinkButton.tsx';
import { adminMessages } from './admin-messages.ts';
import { SuspendButton } from './SuspendButton.tsx';

function MemberControls({ member }: { member: ManagedMember }) {
  const t = useMessages(adminMessages);
  const isMe = useUser()?.id === member.id;
  const setRole = useMutation({
    mutationFn: ({ role, granted }: { role: Role; granted: boolean }) =>
      api(moderationApi.setRole, { params: { id: member.id, role }, body: { granted } }),
    onSettled: () => refreshRoutes(moderationApi.members),
  });
  return (
    <Panel>
      <Text variant="small" color="muted">
        {t.joined(formatInstant(member.createdAt, useLanguage()))}
      </Text>
      {ROLES.map((role) => (
        <Checkbox
          key={role}
          label={t.roles[role]}
          hint={t.roleHints[role]}
          value={member.roles.includes(role)}
          onChange={(granted) => setRole.mutate({ role, granted })}
        />
      ))}
      <Row wrap>
        <ResetLinkButton member={member} />
        {!isMe && <SuspendButton member={member} suspended={member.suspended} />}
      </Row>
    </Panel>
  );
}

export function MemberRow({ member }: { member: ManagedMember }) {
  const t = useMessages(adminMessages);
  const [open, setOpen] = useState(false);
  return (
    <Column gap="s">
      <ListRow
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} color="muted" />}
      >
        <Row wrap>
          <Text variant="strong">{member.displayName}</Text>
          {member.roles.map((role) => (
            <Badge key={role} label={t.roles[role]} />
          ))}
          {member.suspended && <Badge tone="danger" label={t.suspended} />}
        </Row>
        <Text variant="small" color="muted">
          {member.email}
        </Text>
      </ListRow>
      {open && <MemberControls member={member} />}
    </Column>
  );
}
