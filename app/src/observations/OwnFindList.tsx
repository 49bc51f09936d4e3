import { Unreachable } from '@feltbog/core/api/client';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useIsOnline } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { MoreButton } from '../design/MoreButton.tsx';
import { Notice } from '../design/Notice.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { type SyncState, syncStateOf } from '../outbox/queued-find.ts';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { troubleText } from '../outbox/trouble.ts';
import { FindRow } from './FindRow.tsx';
import { observationMessages } from './messages.ts';
import type { OwnFinds } from './use-own-finds.ts';

interface RowProps {
  find: ExactObservation;
  state?: SyncState;
  /** Shown if the find has failed. */
  trouble?: string;
}

// Each step of sending reads the whole queue anew, which must not redraw every row.
const OwnFindRow = memo(
  ({ find, state, trouble }: RowProps) => (
    <FindRow find={find}>
      {state && <SyncBadge state={state} />}
      {state === 'failed' && (
        <Text variant="small" color="danger">
          {trouble}
        </Text>
      )}
    </FindRow>
  ),
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);

/** `onClearFilter` is given while a filter is set. */
export function OwnFindList({ finds, onClearFilter }: { finds: OwnFinds; onClearFilter?(): void }) {
  const t = useMessages(observationMessages);
  const language = useLanguage();
  const { unsent, sent, query, isFromDevice } = finds;
  const isOffline = !useIsOnline() || query.error instanceof Unreachable;

  const rows: RowProps[] = [
    ...unsent.map(({ queued, find }) => ({ find, state: syncStateOf(queued), trouble: troubleText(queued, language) })),
    ...sent.map((find) => ({ find })),
  ];

  if (rows.length === 0) {
    const nothing = onClearFilter ? (
      <EmptyState icon={Search} title={t.noMatch}>
        <Button label={t.clearFilter} onPress={onClearFilter} />
      </EmptyState>
    ) : (
      <EmptyState icon={Binoculars} title={t.none} text={t.noneHint}>
        <Button kind="main" label={t.report} icon={Plus} href="/report" />
      </EmptyState>
    );
    return <QueryView query={query}>{() => nothing}</QueryView>;
  }
  return (
    <Column>
      <Column gap="none">
        {rows.map((row) => (
          <OwnFindRow key={row.find.id} {...row} />
        ))}
      </Column>
      {isFromDevice && isOffline ? (
        <Notice icon={WifiOff} text={t.fromDevice} />
      ) : (
        <QueryView query={query}>{() => <MoreButton query={query} />}</QueryView>
      )}
    </Column>
  );
}
