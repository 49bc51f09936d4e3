import { accountMessages } from '../accounts/messages.ts';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { hasServerSetting, serverAddress } from '../api/server-address.ts';
import { Button } from '../design/Button.tsx';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Panel, Row, Section, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useIsDesk } from '../design/theme.ts';
import { NewsButton } from '../inbox/NewsButton.tsx';
import { NewVersionNotice } from '../installation/NewVersionNotice.tsx';
import { defineMessages, useLanguage, useMessages } from '../language/messages.ts';
import { destinationsFor } from '../navigation/destinations.ts';
import { OutboxStatus } from '../outbox/OutboxStatus.tsx';
import { DraftOffers } from '../report/DraftOffers.tsx';
import { usePreferences } from '../settings/preferences.ts';
import { ServerSetting } from '../settings/ServerSetting.tsx';
import { DestinationPill, DestinationTile } from './DestinationTile.tsx';
import { OftenReported } from './OftenReported.tsx';

const messages = defineMessages({
  en: { tagline: 'Denmark’s wild nature, find by find', explore: 'Explore' },
  da: { tagline: 'Danmarks vilde natur, fund for fund', explore: 'Gå på opdagelse' },
});

export function HomeScreen() {
  const t = useMessages(messages);
  const { signIn } = useMessages(accountMessages);
  const language = useLanguage();
  const user = useUser();
  // A desk has its side navigation for the rest of the way.
  const isDesk = useIsDesk();
  const needsServer = usePreferences(() => hasServerSetting && !serverAddress());
  const inSection = (name: string) => destinationsFor(user).filter(({ section }) => section === name);
  const pills = (look: 'main' | 'record') =>
    inSection(look).map((destination) => (
      <DestinationPill key={destination.href} destination={destination} look={look} />
    ));
  const more = (
    <Column gap="none">
      {inSection('more').map(({ href, icon, Badge, ...labels }) => (
        <ListRow key={href} href={href} leading={<Icon glyph={icon} />} trailing={Badge && <Badge />}>
          <Text variant="strong">{labels[language]}</Text>
        </ListRow>
      ))}
    </Column>
  );

  return (
    <Screen
      title="Feltbog"
      tagline={t.tagline}
      width="wide"
      headerAction={user ? <NewsButton /> : <Button kind="onDeep" label={signIn} href="/sign-in" />}
    >
      <SideBySide
        first={
          <>
            {needsServer && (
              <Panel>
                <ServerSetting />
              </Panel>
            )}
            <SignInEndedNotice />
            <Row wrap>
              {pills('main')}
              {pills('record')}
            </Row>
            <OutboxStatus />
            <DraftOffers />
            <NewVersionNotice />
            <Section title={t.explore}>
              <Row wrap style={{ alignItems: 'stretch' }}>
                {inSection('explore').map((destination) => (
                  <DestinationTile key={destination.href} destination={destination} />
                ))}
              </Row>
            </Section>
          </>
        }
        second={isDesk ? <OftenReported otherwise={more} /> : more}
      />
    </Screen>
  );
}
