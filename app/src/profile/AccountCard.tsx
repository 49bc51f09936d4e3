import type { User } from '@feltbog/core/accounts/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { accountMessages } from '../accounts/messages.ts';
import { SignOutButton } from '../accounts/SignOutButton.tsx';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { Column, Panel, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { EmailSheet } from './EmailSheet.tsx';
import { profileMessages } from './messages.ts';
import { PasswordSheet } from './PasswordSheet.tsx';

export function AccountCard({ user }: { user: User }) {
  const t = useMessages(profileMessages);
  const roleNames = useMessages(accountMessages).roles;
  const [changing, setChanging] = useState<'email' | 'password'>();
  const close = () => setChanging(undefined);
  return (
    <Panel gap="m">
      <Column gap="xs">
        <Text variant="heading">{user.displayName}</Text>
        <Text color="muted">{user.email}</Text>
        <Row wrap>
          {user.roles.map((role) => (
            <Badge key={role} label={roleNames[role]} />
          ))}
        </Row>
      </Column>
      <Column gap="s">
        <Row wrap>
          <Button grow label={t.changeEmail} icon={Mail} onPress={() => setChanging('email')} />
          <Button grow label={t.changePassword} icon={KeyRound} onPress={() => setChanging('password')} />
        </Row>
        <SignOutButton />
      </Column>
      {changing === 'email' && <EmailSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </Panel>
  );
}
