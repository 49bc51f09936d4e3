import { areaKindNames } from '@feltbog/core/areas/kinds';
import type { Language } from '@feltbog/core/language';
import { type LoadedData, operationsApi } from '@feltbog/core/operations/api';
import { useQuery } from '@tanstack/react-query';
import { routeQuery } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { Column, Fact, Section, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatInstant, formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { FetchCard } from './FetchCard.tsx';
import { operationsMessages } from './messages.ts';

const ENGINES = { sqlite: 'SQLite', postgres: 'PostgreSQL' };

/** The first count of many millions of finds takes longer than other calls. */
const COUNTING_TIMEOUT_MS = 60_000;

const formatBytes = (bytes: number, language: Language) =>
  bytes < 1e9 ? `${formatNumber(bytes / 1e6, language, 1)} MB` : `${formatNumber(bytes / 1e9, language, 1)} GB`;

function Facts({ title, facts }: { title: string; facts: [label: string, value: string][] }) {
  const t = useMessages(operationsMessages);
  return (
    <Section title={title}>
      <Column gap="none">
        {facts.length === 0 && <Text color="muted">{t.none}</Text>}
        {facts.map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
      </Column>
    </Section>
  );
}

function Contents({ members, species, ownFinds, photos, importedFinds, areas }: LoadedData) {
  const t = useMessages(operationsMessages);
  const language = useLanguage();
  const number = (value: number) => formatNumber(value, language);
  return (
    <>
      <Facts
        title={t.contents}
        facts={[
          [t.members, number(members)],
          [t.species, number(species.count) + (species.starterOnly ? ` (${t.starterOnly})` : '')],
          [t.ownFinds, number(ownFinds)],
          [t.photos, `${number(photos.count)} (${formatBytes(photos.bytes, language)})`],
        ]}
      />
      <Facts title={t.importedFinds} facts={importedFinds.map(({ source, count }) => [source, number(count)])} />
      <Facts title={t.areas} facts={areas.map(({ kind, count }) => [areaKindNames[kind][language], number(count)])} />
    </>
  );
}

function Health({ fetches, server }: LoadedData) {
  const t = useMessages(operationsMessages);
  const language = useLanguage();
  return (
    <>
      <Section title={t.fetches}>
        {fetches.map((fetch) => (
          <FetchCard key={fetch.source} {...fetch} />
        ))}
        <Notice text={server.offline ? t.offline : t.howToFetch} />
      </Section>
      <Facts
        title={t.server}
        facts={[
          [t.lastBackup, server.lastBackupAt ? formatInstant(server.lastBackupAt, language) : t.never],
          [t.freeDisk, formatBytes(server.freeBytes, language)],
          [t.database, ENGINES[server.database]],
          [t.photoStore, t.stores[server.photoStore]],
          [t.mail, server.sendsMail ? t.setUp : t.notSetUp],
          [t.version, server.version],
        ]}
      />
    </>
  );
}

export function LoadedDataScreen() {
  const query = useQuery({ ...routeQuery(operationsApi.loadedData, { timeoutMs: COUNTING_TIMEOUT_MS }), ...useLive() });
  return (
    <Screen title={useMessages(operationsMessages).title} width="wide" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(data) => <SideBySide first={<Contents {...data} />} second={<Health {...data} />} />}
      </QueryView>
    </Screen>
  );
}
