import { hasRole } from '@feltbog/core/accounts/user';
import type { FindsOverview } from '@feltbog/core/exports/api';
import type { Observation } from '@feltbog/core/observations/observation';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { useUser } from '../accounts/session.ts';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { EmptyState } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { FindsTable } from './FindsTable.tsx';
import { findsMessages } from './messages.ts';
import type { AddressFilter, FilterChange } from './use-address-filter.ts';

function Count({ overview: { count, hasMore } }: { overview: FindsOverview }) {
  const t = useMessages(findsMessages);
  const figure = formatNumber(count, useLanguage());
  return (
    <Column gap="none" role="status">
      <Text variant="heading" headingLevel={2}>
        {hasMore ? t.moreThan(figure) : t.count(figure)}
      </Text>
      {hasMore && (
        <Text variant="small" color="muted">
          {t.mapHasNewest(figure)}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  filter: AddressFilter;
  finds: Observation[];
  overview: FindsOverview | undefined;
  onChange: FilterChange;
}

export function FindsResults({ filter, finds, overview, onChange }: Props) {
  const t = useMessages(findsMessages);
  const isManager = hasRole(useUser(), 'manager');
  return (
    <Column gap="s">
      {finds.length > 0 && overview && <Count overview={overview} />}
      {(filter.areaId || filter.municipalityId) && <Notice text={isManager ? t.vagueLeftOut : t.hiddenLeftOut} />}
      {finds.length > 0 ? (
        <FindsTable finds={finds} />
      ) : (
        <EmptyState icon={Binoculars} title={t.none} text={t.noneHint}>
          {filter.status === 'approved' && (
            <Button label={t.showAllStatuses} onPress={() => onChange({ status: 'all' })} />
          )}
        </EmptyState>
      )}
    </Column>
  );
}
