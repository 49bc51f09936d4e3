import { Badge } from '../design/Badge.tsx';
import { Panel, Row } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { accountMessages } from './messages.ts';
import { SignInEndedNotice } from './SignInEndedNotice.tsx';
import { SignOutButton } from './SignOutButton.tsx';
import { useUser } from './session.ts';

export function AccountScreen() {
  const t = useMessages(accountMessages);
  const user = useUser();
  return (
    <Screen title={t.account} width="narrow">
      <SignInEndedNotice />
      <Panel>
        <Text variant="heading">{user?.displayName}</Text>
        <Text color="muted">{user?.email}</Text>
        <Row wrap>
          {user?.roles.map((role) => (
            <Badge key={role} label={t.roles[role]} />
          ))}
        </Row>
      </Panel>
      <SignOutButton />
    </Screen>
  );
}
