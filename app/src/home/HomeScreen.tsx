import { accountMessages } from '../accounts/messages.ts';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { hasServerSetting, serverAddress } from '../api/server-address.ts';
import { Button } from '../design/Button.tsx';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Panel, Row, Section } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { NewVersionNotice } from '../installation/NewVersionNotice.tsx';
import { defineMessages, useLanguage, useMessages } from '../language/messages.ts';
import { destinationsFor } from '../navigation/destinations.ts';
import { OutboxStatus } from '../outbox/OutboxStatus.tsx';
import { DraftOffers } from '../report/DraftOffers.tsx';
import { usePreferences } from '../settings/preferences.ts';
import { ServerSetting } from '../settings/ServerSetting.tsx';
import { DestinationTile } from './DestinationTile.tsx';

const messages = defineMessages({
  en: { tagline: 'Denmark’s wild nature, find by find', explore: 'Explore' },
  da: { tagline: 'Danmarks vilde natur, fund for fund', explore: 'Gå på opdagelse' },
});

export function HomeScreen() {
  const t = useMessages(messages);
  const { signIn } = useMessages(accountMessages);
  const language = useLanguage();
  const user = useUser();
  const needsServer = usePreferences(() => hasServerSetting && !serverAddress());
  const inSection = (name: string) => destinationsFor(user).filter(({ section }) => section === name);
  const tiles = (look: 'main' | 'record' | 'explore') =>
    inSection(look).map((destination) => (
      <DestinationTile key={destination.href} destination={destination} look={look} />
    ));

  return (
    <Screen
      title="Feltbog"
      tagline={t.tagline}
      headerAction={!user && <Button kind="onDeep" label={signIn} href="/sign-in" />}
    >
      {needsServer && (
        <Panel>
          <ServerSetting />
        </Panel>
      )}
      <SignInEndedNotice />
      <Row wrap>
        {tiles('main')}
        {tiles('record')}
      </Row>
      <OutboxStatus />
      <DraftOffers />
      <NewVersionNotice />
      {inSection('explore').length > 0 && (
        <Section title={t.explore}>
          <Row wrap>{tiles('explore')}</Row>
        </Section>
      )}
      <Column gap="none">
        {inSection('more').map(({ href, icon, Badge, ...labels }) => (
          <ListRow key={href} href={href} leading={<Icon glyph={icon} />} trailing={Badge && <Badge />}>
            <Text variant="strong">{labels[language]}</Text>
          </ListRow>
        ))}
      </Column>
    </Screen>
  );
}
