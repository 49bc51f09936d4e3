import type { OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { MAX_SEARCH_LENGTH } from '@feltbog/core/species/api';
import { useState } from 'react';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { Choice } from '../design/Choice.tsx';
import { Column, Row, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { TextField } from '../design/TextField.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { catchUpOutbox } from '../outbox/current-outbox.ts';
import { OutboxStatus } from '../outbox/OutboxStatus.tsx';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { LifeList } from './LifeList.tsx';
import { observationMessages } from './messages.ts';
import { OwnFindList } from './OwnFindList.tsx';
import { OwnFindMap } from './OwnFindMap.tsx';
import { refreshOwnFinds } from './queries.ts';
import { StatusChoice } from './StatusChoice.tsx';
import { useOwnFinds } from './use-own-finds.ts';

type View = 'list' | 'map' | 'species';

function refresh() {
  // The queue reports its own troubles, and may take long.
  catchUpOutbox().catch(() => {});
  return refreshOwnFinds();
}

export function MyObservationsScreen() {
  const t = useMessages(observationMessages);
  const isDesk = useIsDesk();
  const [chosenView, setView] = useState<View>('list');
  const [filter, setFilter] = useState<OwnFindFilter>({});
  const finds = useOwnFinds(filter);

  const views: View[] = isDesk ? ['list', 'species'] : ['list', 'map', 'species'];
  const view = views.includes(chosenView) ? chosenView : 'list';
  const isFiltered = Object.values(filter).some(Boolean);
  const hasFinds = isFiltered || finds.unsent.length + finds.sent.length > 0;
  const narrow = (change: OwnFindFilter) => setFilter({ ...filter, ...change });

  const map = <OwnFindMap filter={filter} finds={finds} />;
  const content = (
    <>
      {hasFinds && (
        <Column gap="s">
          <Choice
            label={t.views.label}
            options={views.map((value) => ({ value, label: t.views[value] }))}
            value={view}
            onChange={setView}
          />
          <TextField
            label={t.search}
            placeholder={t.searchHint}
            value={filter.q ?? ''}
            onChangeText={(q) => narrow({ q: q || undefined })}
            maxLength={MAX_SEARCH_LENGTH}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Row wrap>
            <GroupChoice value={filter.groupId} onChange={(groupId) => narrow({ groupId })} />
            {view !== 'species' && <StatusChoice value={filter.status} onChange={(status) => narrow({ status })} />}
          </Row>
        </Column>
      )}
      {view === 'list' && <OwnFindList finds={finds} onClearFilter={isFiltered ? () => setFilter({}) : undefined} />}
      {view === 'map' && map}
      {view === 'species' && <LifeList filter={filter} />}
    </>
  );

  return (
    <Screen title={t.mine} width={isDesk ? 'wide' : 'medium'} onRefresh={refresh}>
      <SignInEndedNotice />
      <OutboxStatus aboveList />
      {isDesk && hasFinds ? <SideBySide first={content} second={map} /> : content}
    </Screen>
  );
}
