import { reviewApi } from '@feltbog/core/review/api';
import type { HistoryEntry } from '@feltbog/core/review/history';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Column, Section } from '../design/layout.tsx';
import { Loading } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { type Color, useColors } from '../design/theme.ts';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Changes } from './Changes.tsx';
import { historyMessages } from './history-messages.ts';

const marks: Partial<Record<HistoryEntry['kind'], Color>> = { approved: 'good', rejected: 'danger' };

/** When and by whom, as far as the viewer is told. */
export function Byline({ at, by }: Pick<HistoryEntry, 'at' | 'by'>) {
  const language = useLanguage();
  if (!at) return null;
  return (
    <Text variant="small" color="muted">
      {[formatInstant(at, language), by?.displayName].filter(Boolean).join(' · ')}
    </Text>
  );
}

function Entry({ kind, reason, fields, values, ...byline }: HistoryEntry) {
  const t = useMessages(historyMessages);
  const borderColor = useColors()[marks[kind] ?? 'rule'];
  const detail = reason ?? (values ? '' : fields.map((field) => t.fields[field]).join(', '));
  return (
    <Column role="listitem" gap="none" style={{ borderLeftWidth: 3, borderColor, paddingLeft: 12 }}>
      <Text variant="label">{t.kinds[kind]}</Text>
      <Byline {...byline} />
      {detail ? <Text variant="small">{detail}</Text> : null}
      {values && <Changes {...values} />}
    </Column>
  );
}

export function History({ findId }: { findId: string }) {
  const t = useMessages(historyMessages);
  const { data, error } = useQuery({ ...routeQuery(reviewApi.history, { params: { id: findId } }), meta: QUIET });
  const entries = data?.items.map((entry, index) => ({ entry, number: data.items.length - index }));
  return (
    <Section title={t.history}>
      {entries && (
        <Column role="list" gap="s">
          {entries.map(({ entry, number }) => (
            <Entry key={number} {...entry} />
          ))}
        </Column>
      )}
      {!entries && (error ? <Text color="muted">{t.unavailable}</Text> : <Loading />)}
    </Section>
  );
}
