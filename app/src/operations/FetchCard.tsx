import type { LoadedData } from '@feltbog/core/operations/api';
import { Badge } from '../design/Badge.tsx';
import { Panel, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { operationsMessages } from './messages.ts';

const TONES = { never: 'neutral', running: 'warning', done: 'good', failed: 'danger' } as const;

export function FetchCard({ source, last }: LoadedData['fetches'][number]) {
  const t = useMessages(operationsMessages);
  const language = useLanguage();
  const state = last?.state ?? 'never';
  return (
    <Panel>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{t.sources[source] ?? source}</Text>
        <Badge label={t.states[state]} tone={TONES[state]} />
      </Row>
      {last && (
        <>
          <Text variant="small" selectable>
            {last.message}
          </Text>
          <Text variant="small" color="muted">
            {formatInstant(last.updatedAt, language)}
            {state === 'failed' && last.succeededAt && `. ${t.lastSuccess(formatInstant(last.succeededAt, language))}`}
          </Text>
        </>
      )}
    </Panel>
  );
}
