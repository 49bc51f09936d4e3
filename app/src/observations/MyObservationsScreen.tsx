import type { OwnFindFilter } from '@feltbog/core/observations/own-finds';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Column, Row, SideBySide, StayInView } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { catchUpOutbox } from '../outbox/current-outbox.ts';
import { OutboxStatus } from '../outbox/OutboxStatus.tsx';
import { FilterFields } from './FilterFields.tsx';
import { LifeList } from './LifeList.tsx';
import { observationMessages } from './messages.ts';
import { OwnFindList } from './OwnFindList.tsx';
import { OwnFindMap } from './OwnFindMap.tsx';
import { refreshOwnFinds } from './queries.ts';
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
  const [filterOpened, setFilterOpened] = useState(false);
  const finds = useOwnFinds(filter);

  const views: View[] = isDesk ? ['list', 'species'] : ['list', 'map', 'species'];
  const view = views.includes(chosenView) ? chosenView : 'list';
  const isFiltered = Object.values(filter).some(Boolean);
  const hasFinds = isFiltered || finds.unsent.length + finds.sent.length > 0;
  const showsFilter = isDesk || filterOpened || isFiltered;

  const map = <OwnFindMap filter={filter} finds={finds} />;
  const content = (
    <>
      {hasFinds && (
        <Column>
          <Row wrap style={{ alignItems: 'flex-end', justifyContent: 'space-between' }}>
            <Choice
              label={t.views.label}
              options={views.map((value) => ({ value, label: t.views[value] }))}
              value={view}
              onChange={setView}
            />
            {!showsFilter && (
              <Button label={t.searchAndFilter} icon={Search} iconOnly onPress={() => setFilterOpened(true)} />
            )}
          </Row>
          {showsFilter && <FilterFields filter={filter} onChange={setFilter} hasStatus={view !== 'species'} />}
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
      {isDesk && hasFinds ? <SideBySide first={content} second={<StayInView>{map}</StayInView>} /> : content}
    </Screen>
  );
}
