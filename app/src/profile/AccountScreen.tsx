import { accountMessages } from '../accounts/messages.ts';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { ListRow } from '../design/ListRow.tsx';
import { Column, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { AccountCard } from './AccountCard.tsx';
import { DataSection } from './DataSection.tsx';
import { profileMessages } from './messages.ts';
import { ProfileForm } from './ProfileForm.tsx';
import { SignInList } from './SignInList.tsx';

export function AccountScreen() {
  const t = useMessages(accountMessages);
  const user = useUser();
  const links = {
    '/blocked': useMessages(profileMessages).blocked,
    '/terms': t.pages.terms,
    '/privacy': t.pages.privacy,
  };
  if (!user) return null;
  return (
    <Screen title={t.account} width="wide">
      <SignInEndedNotice />
      <SideBySide
        first={
          <>
            <AccountCard user={user} />
            <ProfileForm user={user} />
          </>
        }
        second={
          <>
            <SignInList />
            <DataSection />
            <Column gap="none">
              {Object.entries(links).map(([href, label]) => (
                <ListRow key={href} href={href}>
                  <Text variant="strong">{label}</Text>
                </ListRow>
              ))}
            </Column>
          </>
        }
      />
    </Screen>
  );
}
